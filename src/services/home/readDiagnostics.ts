import type { AttributeMap } from '../../matter/attributes';
import {
  decodeDiagnostics,
  DIAGNOSTIC_CLUSTER_IDS,
  type Diagnostics,
} from '../../matter/decodeDiagnostics';
import { applyTimeout } from './applyTimeout';
import { getHomeErrorCode, type HomeErrorCode } from './HomeError';
import type { HomeTransport } from './HomeTransport';

export interface DiagnosticsResult {
  /** What arrived before any error; null if nothing did. */
  diagnostics: Diagnostics | null;
  readError: HomeErrorCode | null;
}

/** After these errors, the accessory may still answer for another cluster. */
const CLUSTER_ERROR_CODES: HomeErrorCode[] = ['refused', 'failed'];

export async function readDiagnostics(
  transport: HomeTransport,
  accessoryId: string,
): Promise<DiagnosticsResult> {
  const attributes: AttributeMap = {};
  const errorCodes: HomeErrorCode[] = [];

  // Clusters are read in sequence, because a node need serve only one read per fabric at a time.
  async function readClusters(): Promise<void> {
    for (const clusterId of DIAGNOSTIC_CLUSTER_IDS) {
      if (errorCodes.some((code) => !CLUSTER_ERROR_CODES.includes(code))) return;
      try {
        Object.assign(attributes, await transport.readAttributes(accessoryId, { clusterId }));
      } catch (error) {
        errorCodes.push(getHomeErrorCode(error));
      }
    }
  }

  try {
    await applyTimeout(readClusters(), 'readDiagnostics', accessoryId);
  } catch (error) {
    errorCodes.push(getHomeErrorCode(error));
  }
  const readError = errorCodes.at(-1) ?? null;
  const hasAnswered = readError === null || Object.keys(attributes).length > 0;
  return { diagnostics: hasAnswered ? decodeDiagnostics(attributes) : null, readError };
}
