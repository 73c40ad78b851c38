import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createFakeSettingsStore } from '../../dev/fakes/createFakeSettingsStore';
import { createFakeTransport } from '../../dev/fakes/createFakeTransport';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { createDemoHome } from '../../dev/homes/createDemoHome';

/** Runs pending promises and the timers due within `durationMs`, then gives any graph its size. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (const viewport of screen.queryAllByTestId('graph-viewport')) {
    fireEvent(viewport, 'layout', { nativeEvent: { layout: { width: 390, height: 580 } } });
  }
}

function createTestPhone() {
  const listeners = { active: new Set(), background: new Set() };
  return {
    releaseWakeLock: jest.fn(),
    keepScreenAwake() {
      return this.releaseWakeLock;
    },
    playHaptic: jest.fn(),
    openSystemSettings: jest.fn(),
    onAppState(state, listener) {
      listeners[state].add(listener);
      return () => listeners[state].delete(listener);
    },
    async enterAppState(state) {
      await act(async () => [...listeners[state]].forEach((listener) => listener()));
    },
  };
}

/**
 * Renders the whole app on the fakes, with fake timers. `fakeSettings` overrides the defaults,
 * which serve the demo home. To relaunch, pass the `storedEntries` of an earlier render.
 */
export async function renderApp(fakeSettings = {}, storedEntries = new Map()) {
  jest.useFakeTimers();
  const settings = createFakeSettingsStore({ capture: createDemoHome(), ...fakeSettings });
  const transport = createFakeTransport(settings);
  const services = createFakeServices(settings, transport, {
    storage: createMemoryStorage(storedEntries),
    phone: createTestPhone(),
    shareJsonFile: async () => undefined,
  });
  render(<App services={services} />);
  await advanceTime();
  await advanceTime();

  async function changeSettings(changes) {
    await act(async () => settings.setState(changes));
    await advanceTime();
  }

  return { services, transport, storedEntries, changeSettings };
}

/** Presses the control with this accessible name, and lets the work that it starts finish. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Delivers both presses before React renders, as happens when the JavaScript thread is busy. */
export async function pressControlTwice(name) {
  const control = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await advanceTime();
}

export function pressScan() {
  return pressControl('Scan');
}

export async function renderScannedApp(fakeSettings = {}) {
  const app = await renderApp(fakeSettings);
  await pressScan();
  return app;
}

export async function openTab(name) {
  fireEvent.press(screen.getByLabelText(new RegExp(`^${name}($|,)`)));
  await advanceTime();
}

export async function openMenuItem(name) {
  await pressControl('More');
  await pressControl(name, 'menuitem');
}

/** A graph node's accessible name is its device's name, a comma, and its role. */
export async function pressGraphNode(deviceName) {
  const node = screen.getByRole('button', { name: new RegExp(`^${deviceName},`) });
  fireEvent(node, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  await advanceTime();
}

/** Dismisses the top screen as the native back button or swipe does. */
export async function pressBack() {
  const topScreen = screen.UNSAFE_root.findAll(({ props }) => 'onDismissed' in props).at(-1);
  act(() => topScreen.props.onDismissed({ nativeEvent: { dismissCount: 1 } }));
  await advanceTime();
}
