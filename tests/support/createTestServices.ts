import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createFakeSettingsStore } from '../../dev/fakes/createFakeSettingsStore';
import { createFakeTransport } from '../../dev/fakes/createFakeTransport';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';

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
    emitAppState(state) {
      for (const listener of [...listeners[state]]) listener();
    },
  };
}

/** Creates the fake services, with storage backed by `storedEntries`. */
export function createTestServices(fakeSettings, storedEntries) {
  const settings = createFakeSettingsStore(fakeSettings);
  const transport = createFakeTransport(settings);
  const services = createFakeServices(settings, transport, {
    storage: createMemoryStorage(storedEntries),
    phone: createTestPhone(),
    shareJsonFile: async () => undefined,
  });
  return { settings, transport, services };
}
