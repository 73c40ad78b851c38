import pLimit from 'p-limit';
import type { BorderRouterRecord } from '../../matter/decodeBorderRouter';
import { collectLastKnownStates } from '../../mesh/collectLastKnownStates';
import { createSnapshot } from '../../mesh/createSnapshot';
import type { Scan, Snapshot } from '../../mesh/model';
import { type Accessory, type AccessoryReading, isMatterNode } from '../../mesh/readings';
import type { HomeGateway } from '../home/createHomeGateway';
import { getHomeErrorCode } from '../home/HomeError';
import type { DiagnosticsResult } from '../home/readDiagnostics';
import { type Home, listHomes } from './listHomes';

const CONCURRENT_READ_COUNT = 8;

export interface ScanProgress {
  readCount: number;
  totalCount: number;
}

export interface Discovery {
  borderRouters: BorderRouterRecord[];
  discoveryError: Scan['discoveryError'];
}

export type ScanFailure =
  | { reason: 'permissionDenied' }
  | { reason: 'homeUnavailable' | 'platformUnsupported'; discovery: Discovery };

type ScanOutcome =
  | { status: 'finished'; snapshot: Snapshot; homes: Home[] }
  | { status: 'failed'; failure: ScanFailure }
  | { status: 'stopped' };

interface ScanOptions {
  gateway: HomeGateway;
  createId: () => string;
  /** Falls back to the home with the most accessories. */
  homeId?: string | null;
  /** Supplies the last known state of accessories that do not answer. */
  previous?: Snapshot | null;
  signal?: AbortSignal;
  onProgress?: (progress: ScanProgress) => void;
}

async function discoverBorderRouters(gateway: HomeGateway): Promise<Discovery> {
  try {
    return { borderRouters: await gateway.discoverBorderRouters(), discoveryError: null };
  } catch (error) {
    const isDenied = getHomeErrorCode(error) === 'permissionDenied';
    return { borderRouters: [], discoveryError: isDenied ? 'permissionDenied' : 'failed' };
  }
}

async function createScanFailure(error: unknown, gateway: HomeGateway): Promise<ScanFailure> {
  const code = getHomeErrorCode(error);
  if (code === 'permissionDenied') return { reason: code };
  return {
    reason: code === 'platformUnsupported' ? code : 'homeUnavailable',
    discovery: await discoverBorderRouters(gateway),
  };
}

async function readAccessory(
  accessory: Accessory,
  gateway: HomeGateway,
): Promise<DiagnosticsResult> {
  // For an unreachable accessory, the home system could only answer from its cache.
  if (!accessory.isReachable) return { diagnostics: null, readError: 'unreachable' };
  if (!isMatterNode(accessory)) return { diagnostics: null, readError: null };
  return gateway.readDiagnostics(accessory.id);
}

async function readAccessories(
  accessories: Accessory[],
  { gateway, signal, onProgress }: ScanOptions,
): Promise<AccessoryReading[]> {
  const readings: AccessoryReading[] = [];
  const reportProgress = (): void => {
    if (signal?.aborted) return;
    onProgress?.({ readCount: readings.length, totalCount: accessories.length });
  };
  reportProgress();
  await pLimit(CONCURRENT_READ_COUNT).map(accessories, async (accessory) => {
    if (signal?.aborted) return;
    const startTimeMs = Date.now();
    const result = await readAccessory(accessory, gateway);
    const readAt = new Date().toISOString();
    readings.push({ accessory, ...result, readAt, readDurationMs: Date.now() - startTimeMs });
    reportProgress();
  });
  return readings;
}

/** Reads every accessory of one home while browsing for border routers. Never writes. */
export async function runScan(options: ScanOptions): Promise<ScanOutcome> {
  const { gateway, createId, homeId, previous = null, signal } = options;
  let allAccessories: Accessory[];
  try {
    allAccessories = await gateway.listAccessories();
  } catch (error) {
    return { status: 'failed', failure: await createScanFailure(error, gateway) };
  }

  // The clock starts after the listing, which can wait on the permission prompt.
  const startedAt = new Date().toISOString();
  const homes = listHomes(allAccessories);
  const home = homes.find(({ id }) => id === homeId) ?? homes[0];
  const accessories = allAccessories.filter((accessory) => accessory.homeId === home?.id);
  const [readings, { borderRouters, discoveryError }] = await Promise.all([
    readAccessories(accessories, options),
    discoverBorderRouters(gateway),
  ]);
  if (signal?.aborted) return { status: 'stopped' };

  const lastKnownStates = collectLastKnownStates(previous);
  const snapshot = createSnapshot(
    { scanId: createId(), readings, borderRouters, lastKnownStates, createId },
    {
      homeId: home?.id ?? null,
      homeName: home?.name ?? null,
      startedAt,
      finishedAt: new Date().toISOString(),
      discoveryError,
    },
  );
  return { status: 'finished', snapshot, homes };
}
