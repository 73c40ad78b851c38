import { useEffect } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import type { AiResultSummary } from '../../services/llm/AiResult';

/** Returns a scan's results, newest first, or undefined until they are loaded. */
export function useAiResults(scanId: string | undefined): AiResultSummary[] | undefined {
  const loadResults = useAppStore('ai', (state) => state.loadResults);
  useEffect(() => {
    if (scanId) void loadResults(scanId);
  }, [loadResults, scanId]);
  return useAppStore('ai', (state) => (scanId ? state.resultsByScanId[scanId] : undefined));
}
