import { Cluster } from '../../src/matter/clusters';
import { HomeError } from '../../src/services/home/HomeError';
import type { HomeTransport } from '../../src/services/home/HomeTransport';
import { ACCESSORY_TIMEOUT_MS } from '../../src/services/home/limitDuration';
import type { Capture } from '../homes/Capture';
import type { FakeSettingsStore } from './createFakeSettingsStore';
import { FakeAccessory } from './FakeAccessory';
import { simulateLatency } from './simulateLatency';

/** A scan's first read of an accessory includes waking it. */
const WAKE_LATENCY_MS = 700;
const CALL_LATENCY_MS = 60;

function createAccessories({ accessories }: Capture): Map<string, FakeAccessory> {
  return new Map(accessories.map((accessory) => [accessory.id, new FakeAccessory(accessory)]));
}

/** Serves the capture in `settings` as a home. */
export function createFakeTransport(settings: FakeSettingsStore): HomeTransport {
  let accessoriesById = createAccessories(settings.getState().capture);
  settings.subscribe(({ capture }, previous) => {
    if (capture !== previous.capture) accessoriesById = createAccessories(capture);
  });

  async function connectAccessory(accessoryId: string, latencyMs: number): Promise<FakeAccessory> {
    const accessory = accessoriesById.get(accessoryId);
    if (!accessory) {
      throw new HomeError('accessoryNotFound', `Accessory not found: accessoryId=${accessoryId}`);
    }
    const { status } = accessory;
    await simulateLatency(settings, status === 'timeout' ? ACCESSORY_TIMEOUT_MS : latencyMs);
    if (status !== 'ok') throw new HomeError(status, `No answer: accessoryId=${accessoryId}`);
    return accessory;
  }

  async function sendRequest(accessoryId: string): Promise<void> {
    await connectAccessory(accessoryId, WAKE_LATENCY_MS);
    const { writeOutcome } = settings.getState();
    if (writeOutcome !== 'success') {
      throw new HomeError(writeOutcome, `Scripted failure: writeOutcome=${writeOutcome}`);
    }
  }

  return {
    listAccessories: () => {
      const { homeAccess } = settings.getState();
      return homeAccess === 'granted'
        ? Promise.resolve([...accessoriesById.values()].map(({ listing }) => listing))
        : Promise.reject(new HomeError(homeAccess, `Scripted failure: homeAccess=${homeAccess}`));
    },
    readAttributes: async (accessoryId, path) => {
      const isFirstRead = path.clusterId === Cluster.threadDiagnostics;
      const latencyMs = isFirstRead ? WAKE_LATENCY_MS : CALL_LATENCY_MS;
      return (await connectAccessory(accessoryId, latencyMs)).readAttributes(path);
    },
    writeAttribute: sendRequest,
    invokeCommand: sendRequest,
    identifyAccessory: sendRequest,
    hasWifiInterface: () => Promise.resolve(settings.getState().network !== 'cellular'),
    browseBorderRouters: async (durationMs) => {
      await simulateLatency(settings, durationMs);
      const { discovery, capture } = settings.getState();
      if (discovery === 'granted') return capture.borderRouters;
      throw new HomeError(discovery, `Scripted failure: discovery=${discovery}`);
    },
  };
}
