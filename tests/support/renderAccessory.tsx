import { fireEvent, screen } from '@testing-library/react-native';
import { createCapture } from '../../dev/homes/createCapture';
import { spyOnWrites } from './createTestGateway';
import { readStoredRows } from './readStoredRows';
import { advanceTime, pressGraphNode, pressScan, renderApp } from './renderApp';

/** Scans a home of one accessory and opens its Device screen. Writes are recorded from launch. */
export async function renderAccessory(attributes, { id = 'a1', ...fakeSettings } = {}) {
  const nodes = [{ id, name: 'Lamp', rloc16: 0x0400, attributes }];
  const app = await renderApp({ capture: createCapture({ nodes }), ...fakeSettings });
  const writes = spyOnWrites(app.transport);
  await pressScan();
  await pressGraphNode('Lamp');
  return { ...app, ...writes, readRows: (key) => readStoredRows(app.services.storage, key) };
}

export function typeSetting(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Sends what iOS sends for a swipe back on the screen that shows `text`. */
export async function swipeBack(text) {
  const event = { nativeEvent: { dismissCount: 1 } };
  fireEvent(screen.getByText(text), 'nativeDismissCancelled', event);
  await advanceTime();
}
