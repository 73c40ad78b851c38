import { z } from 'zod';
import {
  type AiResult,
  aiResultSchema,
  type AiResultSummary,
  findLastAnswer,
  getResultStatus,
  pruneResults,
  summarizeResult,
} from '../services/llm/AiResult';
import { createStoredValue, type StoredValue } from '../services/storage/createStoredValue';
import { getAiResultsKey } from '../services/storage/storageKeys';
import type { AiSliceContext } from './createAiStore';

type AnalysisRequest = Pick<AiResult, 'scanId' | 'provider' | 'model' | 'payloadJson'>;

export interface AiResultsSlice {
  /** Newest first, including results that could not be stored. Absent until loaded. */
  resultsByScanId: Record<string, AiResultSummary[]>;
  analyzingScanIds: string[];
  loadResults: (scanId: string) => Promise<void>;
  /** Outlives the screen that calls it. Does nothing while the same scan is being analyzed. */
  analyzeScan: (request: AnalysisRequest) => Promise<void>;
  cancelAnalysis: (scanId: string) => void;
}

export function createAiResultsSlice(context: AiSliceContext): AiResultsSlice {
  const { services, secrets, snapshots, showMessage, set, get } = context;
  const { storage, phone, createId } = services;
  const controllersByScanId = new Map<string, AbortController>();

  function getStoredResults(scanId: string): StoredValue<AiResult[]> {
    return createStoredValue(storage, getAiResultsKey(scanId), z.array(aiResultSchema));
  }

  function setResults(scanId: string, results: AiResultSummary[]): void {
    set({ resultsByScanId: { ...get().resultsByScanId, [scanId]: results } });
  }

  async function requestResult(request: AnalysisRequest, signal: AbortSignal): Promise<AiResult> {
    const { provider, model, payloadJson } = request;
    const secret = await secrets.readSecret().catch(() => null);
    // The payload goes only to the provider that was named beside Analyze.
    const { text, failure } =
      secret?.provider === provider
        ? await services.llmClient.requestAnalysis({ ...secret, model, payloadJson }, signal)
        : { text: '', failure: 'keyUnreadable' as const };
    return {
      id: createId(),
      ...request,
      responseText: text,
      createdAt: new Date().toISOString(),
      status: getResultStatus(failure),
      failure,
    };
  }

  async function saveResult(result: AiResult): Promise<void> {
    const { id, scanId } = result;
    try {
      const results = await getStoredResults(scanId).update((current) =>
        pruneResults([result, ...(current ?? [])]),
      );
      const aiResultId = findLastAnswer(results)?.id ?? id;
      await snapshots.getState().updateScan(scanId, { aiResultId });
    } catch {
      if (snapshots.getState().scans.some((scan) => scan.id === scanId)) {
        showMessage('Saving this analysis failed. Free up space on your phone.');
        return;
      }
      // Results are otherwise deleted only together with their scan.
      await storage.removeItem(getAiResultsKey(scanId)).catch(() => undefined);
      showMessage('The analysis was not saved, because its scan is not stored on this phone.');
    }
  }

  return {
    resultsByScanId: {},
    analyzingScanIds: [],

    loadResults: async (scanId) => {
      if (get().resultsByScanId[scanId]) return;
      const results = await getStoredResults(scanId)
        .read()
        .catch(() => {
          showMessage('The saved analysis of this scan could not be opened.');
          return null;
        });
      setResults(scanId, get().resultsByScanId[scanId] ?? (results ?? []).map(summarizeResult));
    },

    analyzeScan: async (request) => {
      const { scanId } = request;
      if (controllersByScanId.has(scanId)) return;
      const controller = new AbortController();
      controllersByScanId.set(scanId, controller);
      set({ analyzingScanIds: [...controllersByScanId.keys()] });
      // iOS suspends the app when the screen locks, which would drop the connection.
      const releaseWakeLock = phone.keepScreenAwake();

      await get().loadResults(scanId);
      const result = await requestResult(request, controller.signal);
      await saveResult(result);

      releaseWakeLock();
      controllersByScanId.delete(scanId);
      const earlierResults = get().resultsByScanId[scanId] ?? [];
      setResults(scanId, pruneResults([summarizeResult(result), ...earlierResults]));
      set({ analyzingScanIds: [...controllersByScanId.keys()] });
      if (result.status !== 'cancelled') phone.playHaptic(result.failure ? 'error' : 'success');
    },

    cancelAnalysis: (scanId) => controllersByScanId.get(scanId)?.abort(),
  };
}
