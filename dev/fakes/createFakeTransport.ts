import { Cluster } from '../../src/matter/clusters';
import { MatterStatus, TIME_NOT_ACCEPTED_STATUS } from '../../src/matter/statusCodes';
import { ACCESSORY_TIMEOUT_MS } from '../../src/services/home/applyTimeout';
import { HomeError } from '../../src/services/home/HomeError';
import type { HomeTransport } from '../../src/services/home/HomeTransport';
import type { Capture } from '../homes/Capture';
import type { FakeSettingsStore } from './createFakeSettingsStore';
import { createRefusal } from './createRefusal';
import { FakeAccessory } from './FakeAccessory';
import { simulateLatency } from './simulateLatency';

/** A scan's first read of an accessory includes waking it. */
const WAKE_LATENCY_MS = 700;
const CALL_LATENCY_MS = 60;
const WRITE_LATENCY_MS = 400;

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

  /** Rejects as `writeOutcome` scripts it, with `refusal` for the outcome `refused`. */
  async function connectForWrite(accessoryId: string, refusal: HomeError): Promise<FakeAccessory> {
    const accessory = await connectAccessory(accessoryId, WRITE_LATENCY_MS);
    const { writeOutcome } = settings.getState();
    if (writeOutcome === 'success') return accessory;
    if (writeOutcome === 'refused') throw refusal;
    throw new HomeError(writeOutcome, `Scripted failure: writeOutcome=${writeOutcome}`);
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
    writeAttribute: async (accessoryId, path, value) => {
      const refusal = createRefusal(MatterStatus.constraintError);
      (await connectForWrite(accessoryId, refusal)).writeAttribute(path, value);
    },
    invokeCommand: async (accessoryId, path, fields) => {
      const refusal =
        path.clusterId === Cluster.timeSynchronization
          ? createRefusal(MatterStatus.failure, TIME_NOT_ACCEPTED_STATUS)
          : createRefusal(MatterStatus.busy);
      (await connectForWrite(accessoryId, refusal)).invokeCommand(path, fields);
    },
    identifyAccessory: async (accessoryId) => {
      await connectForWrite(accessoryId, createRefusal(MatterStatus.busy));
    },
    hasWifiInterface: () => Promise.resolve(settings.getState().network !== 'cellular'),
    browseBorderRouters: async (durationMs) => {
      await simulateLatency(settings, durationMs);
      const { discovery, capture } = settings.getState();
      if (discovery === 'granted') return capture.borderRouters;
      throw new HomeError(discovery, `Scripted failure: discovery=${discovery}`);
    },
  };
}
