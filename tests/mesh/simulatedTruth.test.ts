import {
  readGroundTruth,
  scanSimulatedCapture,
  SIMULATED_CAPTURE_NAMES,
} from '../support/simulatedCaptures';

/** Returns the true node of a device: by address, or by locator where no table has the address. */
function findTrueNode(truth, device) {
  return truth.nodes.find((node) =>
    device.extAddress === null
      ? node.partitionId === device.partitionId && node.rloc16 === device.rloc16
      : node.extAddress === device.extAddress,
  );
}

function formatLink(kind, firstAddress, secondAddress) {
  const addresses = [firstAddress, secondAddress];
  return [kind, ...(kind === 'routerRouter' ? addresses.sort() : addresses)].join(' ');
}

test('the truth files hold 415 observable nodes, 663 observable links and 16 leaders', () => {
  const truths = SIMULATED_CAPTURE_NAMES.map(readGroundTruth);
  const countObservable = (field) =>
    truths.flatMap((truth) => truth[field]).filter(({ observable }) => observable).length;

  expect({
    nodeCount: countObservable('nodes'),
    linkCount: countObservable('links'),
    leaderCount: truths.flatMap(({ partitions }) => partitions).length,
  }).toEqual({ nodeCount: 415, linkCount: 663, leaderCount: 16 });
});

describe.each(SIMULATED_CAPTURE_NAMES)('%s', (name) => {
  const truth = readGroundTruth(name);
  const trueLinks = truth.links.filter(({ observable }) => observable);
  let snapshot;
  let meshDevices;

  beforeAll(async () => {
    snapshot = await scanSimulatedCapture(name);
    meshDevices = snapshot.devices.filter(({ category }) => category !== 'unknown');
  });

  function getTrueAddress(deviceKey) {
    const device = snapshot.devices.find((candidate) => candidate.deviceKey === deviceKey);
    return findTrueNode(truth, device).extAddress;
  }

  function listTrueAddresses(devices) {
    return devices.map(({ deviceKey }) => getTrueAddress(deviceKey)).sort();
  }

  function listAddresses(nodes) {
    return nodes.map(({ extAddress }) => extAddress).sort();
  }

  function formatFoundLink({ kind, fromKey, toKey }) {
    return formatLink(kind, getTrueAddress(fromKey), getTrueAddress(toKey));
  }

  test('has each observable node exactly once', () => {
    expect(listTrueAddresses(meshDevices)).toEqual(
      listAddresses(truth.nodes.filter(({ observable }) => observable)),
    );
  });

  test.each(['accessoryId', 'rloc16', 'role', 'partitionId'])('has no wrong %s', (field) => {
    const devices = meshDevices.filter((device) => ![null, 'unknown'].includes(device[field]));

    expect(devices.map((device) => device[field])).toEqual(
      devices.map((device) => findTrueNode(truth, device)[field]),
    );
  });

  test('has each observable link and no other', () => {
    expect(snapshot.links.map(formatFoundLink).sort()).toEqual(
      trueLinks.map(({ kind, a, b }) => formatLink(kind, a, b)).sort(),
    );
  });

  test('has each link quality that a neighbor table reports', () => {
    const qualities = Object.fromEntries(
      snapshot.links.flatMap(({ fromKey, toKey, lqiIn, lqiOut }) => [
        [`${getTrueAddress(fromKey)} hears ${getTrueAddress(toKey)}`, lqiIn],
        [`${getTrueAddress(toKey)} hears ${getTrueAddress(fromKey)}`, lqiOut],
      ]),
    );
    const expectedQualities = Object.fromEntries(
      trueLinks.flatMap(({ a, b, lqiAtA, lqiAtB, evidence }) => [
        ...(evidence.includes('tableAtA') ? [[`${a} hears ${b}`, lqiAtA]] : []),
        ...(evidence.includes('tableAtB') ? [[`${b} hears ${a}`, lqiAtB]] : []),
      ]),
    );

    expect(qualities).toMatchObject(expectedQualities);
  });

  test('has exactly the leader of each partition', () => {
    expect(listTrueAddresses(meshDevices.filter(({ role }) => role === 'leader'))).toEqual(
      truth.partitions.map(({ leaderExtAddress }) => leaderExtAddress).sort(),
    );
  });

  test('has exactly the border routers', () => {
    expect(listTrueAddresses(meshDevices.filter(({ isBorderRouter }) => isBorderRouter))).toEqual(
      listAddresses(truth.nodes.filter(({ isBorderRouter }) => isBorderRouter)),
    );
  });
});
