import { screen } from '@testing-library/react-native';
import { mergeCaptures } from '../../dev/homes/Capture';
import { createCapture } from '../../dev/homes/createCapture';
import { readSimulatedCapture } from '../../dev/replay/readCaptureFile';
import { Cluster } from '../../src/matter/clusters';
import { HomeError } from '../../src/services/home/HomeError';
import { renderApp, renderScannedApp } from '../support/renderApp';
import { openTab, pressControl, pressScan } from '../support/userEvents';

function createHome({ sensor = {}, linkQuality = 3, extraNodes = [] } = {}) {
  return createCapture({
    nodes: [
      { name: 'Hub', rloc16: 0x3800, type: 'borderRouter' },
      { name: 'Plug', room: 'Garage', rloc16: 0x0000 },
      { name: 'Sensor', room: 'Shed', rloc16: 0x0001, ...sensor },
      ...extraNodes,
    ],
    routerLinks: [[0x3800, 0x0000, linkQuality]],
  });
}

function createHomeWithAccessory(fields) {
  const accessories = [{ id: 'other', name: 'Other', status: 'ok', attributes: {}, ...fields }];
  return mergeCaptures(createHome(), { accessories, borderRouters: [] });
}

async function openDevice(name) {
  await openTab('Devices');
  await pressControl(name);
}

async function renderDevice(name, capture = createHome()) {
  const app = await renderScannedApp({ capture });
  await openDevice(name);
  return app;
}

const getRow = (name) => screen.getByRole('button', { name });

test('the header shows the room, role, an RLOC16 of 0, reachability and read time', async () => {
  await renderDevice('Plug');

  expect(screen.getByText('Garage · Router · 0x0000')).toBeVisible();
  expect(screen.getByText('Online')).toBeVisible();
  expect(screen.getByText(/^Read at \d/)).toBeVisible();
});

test('a value of 0 reads differently from an absent one', async () => {
  await renderDevice('Sensor', createHome({ sensor: { attributes: { '0/51/2': 0 } } }));

  expect(getRow('Uptime')).toHaveTextContent(/0 s$/);
  expect(getRow('Reboot count')).toHaveTextContent(/Not supported$/);
});

test('a device without fault lists is not shown as free of faults', async () => {
  await renderDevice('Sensor');

  expect(screen.getByText('Does not report faults')).toBeVisible();
});

test('a partly read device keeps what arrived and shows the rest as no response', async () => {
  const { transport } = await renderApp({ capture: createHome() });
  const { readAttributes } = transport;
  transport.readAttributes = (accessoryId, path) =>
    path.clusterId === Cluster.threadDiagnostics
      ? readAttributes(accessoryId, path)
      : Promise.reject(new HomeError('timeout', `Scripted timeout: clusterId=${path.clusterId}`));
  await pressScan();

  await openDevice('Plug');

  expect(screen.getByText('Partly read')).toBeVisible();
  expect(getRow('Link quality (LQI)')).toHaveTextContent(/3 of 3$/);
  expect(getRow('Uptime')).toHaveTextContent(/No response$/);
});

test('a tap on a term explains it', async () => {
  await renderDevice('Sensor');

  await pressControl('RLOC16');

  expect(screen.getByText(/^Its short address in the mesh/)).toBeVisible();
});

test('a weak hop is explained', async () => {
  await renderDevice('Sensor', createHome({ linkQuality: 1 }));

  expect(screen.getByText(/^Plug barely reaches Hub/)).toBeVisible();
});

test('the action of a weak hop opens the router at the hop', async () => {
  await renderDevice('Sensor', createHome({ linkQuality: 1 }));

  await pressControl('Open Plug');

  expect(screen.getByRole('heading', { name: 'Plug' })).toBeVisible();
});

test('"Show on graph" highlights the path on the Graph tab', async () => {
  await renderDevice('Sensor');

  await pressControl('Show on graph');

  expect(screen.getByLabelText('Graph')).toBeSelected();
  expect(screen.getByText('Likely path: 2 hops')).toBeVisible();
});

test('"Show on graph" returns to the saved scan that the device was opened from', async () => {
  await renderScannedApp({ capture: createHome(), tier: 'pro' });
  await pressControl('History');
  await pressControl(/^Today, /);
  await pressControl(/is the leader/);
  await pressControl('Garage');

  await pressControl('Show on graph');

  expect(screen.queryByLabelText('Devices')).toBeNull();
  expect(screen.getByText('Likely path: 1 hop')).toBeVisible();
});

describe('a long neighbor list', () => {
  const extraNodes = [
    { name: 'Blind', rloc16: 0x0002 },
    { name: 'Lock', rloc16: 0x0003 },
  ];

  test('starts collapsed', async () => {
    await renderDevice('Plug', createHome({ extraNodes }));

    expect(getRow('Neighbors')).toBeCollapsed();
    expect(screen.queryByText('Child · 0x0003')).toBeNull();
  });

  test('has rows that open the named device', async () => {
    await renderDevice('Plug', createHome({ extraNodes }));

    await pressControl('Neighbors');
    await pressControl('Child · 0x0003');

    expect(screen.getByRole('heading', { name: 'Lock' })).toBeVisible();
  });
});

test('a router names the devices that its outage would cut off', async () => {
  await renderDevice('Hub');

  await pressControl('Others left with no known path');

  expect(screen.getByText('Plug and Sensor')).toBeVisible();
});

test('the leader card gives its evidence', async () => {
  await renderDevice('Hub');

  expect(screen.getByText('2 accessories name router 14 as leader')).toBeVisible();
});

test.each([
  {
    variant: 'a non-accessory child',
    name: 'Child 0x0001',
    capture: createHome({ sensor: { type: 'foreign' } }),
    expected: ['Likely path to a border router', 'Radio', 'Power', 'Network and addresses'],
  },
  {
    variant: 'a Wi-Fi accessory',
    name: 'Other',
    capture: createHomeWithAccessory({ attributes: { '0/51/0': [{ 1: true, 7: 1 }] } }),
    expected: ['Radio', 'Power', 'Health', 'Active faults'],
  },
])('shows only the sections that apply to $variant', async ({ name, capture, expected }) => {
  await renderDevice(name, capture);

  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);

  expect(headings).toEqual([name, ...expected]);
});

test('a former leader shows that role only as last known, with the date', async () => {
  const { changeSettings } = await renderScannedApp({
    capture: readSimulatedCapture('leader-change-before'),
  });
  await changeSettings({ capture: readSimulatedCapture('leader-change-after') });
  await pressScan();

  await openDevice('Kitchen wall switch');

  expect(screen.getByRole('heading', { name: /^Last known · Today, \d/ })).toBeVisible();
  expect(screen.getByText('Leader')).toBeVisible();
  expect(screen.queryByText('Thread leader')).toBeNull();
});

test('a device that a new scan does not find says so', async () => {
  const { changeSettings } = await renderDevice(
    'Other',
    createHomeWithAccessory({ status: 'timeout' }),
  );
  await changeSettings({ capture: createHome() });

  await pressControl('Scan again');

  expect(screen.getByText('No longer in this scan')).toBeVisible();
});
