import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage';
import { createScenario, SCENARIOS } from '../../../dev/homes/scenarios';
import { scanCapture } from '../../../dev/replay/scanCapture';
import { ScanRepository } from './ScanRepository';

// createSnapshotStore.test.ts covers storage failures, together with the messages that they cause.

test.each(Object.keys(SCENARIOS))('loads a stored scan of %s unchanged', async (name) => {
  const storage = createMemoryStorage();
  const snapshot = await scanCapture(createScenario(name));

  await new ScanRepository(storage).saveSnapshot(snapshot);

  expect(await new ScanRepository(storage).load()).toEqual({
    latest: snapshot,
    unreadableCount: 0,
    recoveredCount: 0,
  });
});
