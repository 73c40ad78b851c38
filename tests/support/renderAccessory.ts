import { createCapture } from '../../dev/homes/createCapture';
import { spyOnWrites } from './createTestGateway';
import { readStoredRows } from './readStoredRows';
import { renderApp } from './renderApp';
import { pressGraphNode, pressScan } from './userEvents';

/** Scans a home of one accessory and opens its Device screen. Writes are recorded from launch. */
export async function renderAccessory(attributes, { id = 'a1', ...fakeSettings } = {}) {
  const nodes = [{ id, name: 'Lamp', rloc16: 0x0400, attributes }];
  const app = await renderApp({ capture: createCapture({ nodes }), ...fakeSettings });
  const writes = spyOnWrites(app.transport);
  await pressScan();
  await pressGraphNode('Lamp');
  return { ...app, ...writes, readRows: (key) => readStoredRows(app.services.storage, key) };
}
