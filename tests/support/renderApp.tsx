import { act, render } from '@testing-library/react-native';
import { App } from '../../App';
import { createDemoHome } from '../../dev/homes/createDemoHome';
import { createTestServices } from './createTestServices';
import { advanceTime, pressScan } from './userEvents';

/**
 * Renders the whole app on the fakes, with fake timers. `fakeSettings` overrides the defaults,
 * which serve the demo home. To relaunch, pass the `storedEntries` of an earlier render.
 */
export async function renderApp(fakeSettings = {}, storedEntries = new Map()) {
  jest.useFakeTimers();
  const { settings, transport, services } = createTestServices(
    { capture: createDemoHome(), ...fakeSettings },
    storedEntries,
  );
  render(<App services={services} />);
  await advanceTime();
  await advanceTime();

  async function changeSettings(changes) {
    await act(async () => settings.setState(changes));
    await advanceTime();
  }

  const enterAppState = (state) => act(async () => services.phone.emitAppState(state));
  return { services, transport, storedEntries, changeSettings, enterAppState };
}

export async function renderScannedApp(fakeSettings = {}) {
  const app = await renderApp(fakeSettings);
  await pressScan();
  return app;
}
