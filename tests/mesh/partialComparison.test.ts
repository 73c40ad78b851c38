import { compareSnapshots } from '../../src/mesh/comparison/compareSnapshots';
import { scanScript } from '../support/scanScript';

const PLUG = { name: 'Plug', rloc16: 0x1000 };
const UNANSWERED_PLUG = { ...PLUG, status: 'timeout' };

test('a leader that answers for the first time is the unnamed router of the older scan', async () => {
  const button = { name: 'Button', rloc16: 0x1001 };
  const older = await scanScript({ nodes: [UNANSWERED_PLUG, button] });
  const newer = await scanScript({ nodes: [PLUG, button] }, older);

  expect(compareSnapshots(older, newer).changes).toEqual([
    { kind: 'startedAnswering', deviceKey: 'Plug' },
  ]);
});

test('a leader that is known only by router ID once it stops answering is still the leader', async () => {
  const lamp = { name: 'Lamp', rloc16: 0x2000 };
  const older = await scanScript({ nodes: [PLUG, lamp] });
  const newer = await scanScript({ nodes: [UNANSWERED_PLUG, lamp] }, older);

  expect(compareSnapshots(older, newer).changes).toEqual([
    { kind: 'stoppedAnswering', deviceKey: 'Plug' },
  ]);
});

test('a child that only an unanswered router could list is not removed', async () => {
  const child = { name: 'Other', rloc16: 0x1001, type: 'foreign' };
  const older = await scanScript({ nodes: [PLUG, child] });
  const newer = await scanScript({ nodes: [UNANSWERED_PLUG, child] }, older);

  expect(compareSnapshots(older, newer).changes).toEqual([
    { kind: 'stoppedAnswering', deviceKey: 'Plug' },
  ]);
});

test('the weak point of an accessory that did not answer in the older scan is not new', async () => {
  const older = await scanScript({ nodes: [UNANSWERED_PLUG] });
  const newer = await scanScript(
    { nodes: [{ ...PLUG, attributes: { '0/53/25': 1000, '0/53/26': 500 } }] },
    older,
  );

  expect(compareSnapshots(older, newer).changes).toEqual([
    { kind: 'startedAnswering', deviceKey: 'Plug' },
  ]);
});
