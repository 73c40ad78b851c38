import { useEffect, useState } from 'react';
import { analyzeSnapshot, type ScanAnalysis } from '../mesh/diagnosis/analyzeSnapshot';
import type { Snapshot } from '../mesh/model';
import { applyNicknames, type Nicknames } from '../mesh/nicknames';
import { useAppStore } from './useAppStore';

type ScanAnalysisResult =
  | { status: 'loading' | 'unavailable'; analysis: null }
  | { status: 'ready'; analysis: ScanAnalysis };

/** Lets every mounted screen share one analysis of a snapshot. */
const analysisCache = new WeakMap<Snapshot, { nicknames: Nicknames; analysis: ScanAnalysis }>();

function getAnalysis(snapshot: Snapshot, nicknames: Nicknames): ScanAnalysis {
  const cached = analysisCache.get(snapshot);
  if (cached?.nicknames === nicknames) return cached.analysis;
  const analysis = analyzeSnapshot(applyNicknames(snapshot, nicknames));
  analysisCache.set(snapshot, { nicknames, analysis });
  return analysis;
}

/** Opens the scan with `scanId`, or without it the latest, with nicknames applied. */
export function useScanAnalysis(scanId?: string): ScanAnalysisResult {
  const isLoaded = useAppStore('snapshots', (state) => state.isLoaded);
  const latest = useAppStore('snapshots', (state) => state.latest);
  const openSnapshot = useAppStore('snapshots', (state) => state.openSnapshot);
  const nicknames = useAppStore('nicknames', (state) => state.nicknames);
  const [openedScan, setOpenedScan] = useState<{ scanId: string; snapshot: Snapshot | null }>();
  const isLatest = scanId === undefined || scanId === latest?.scan.id;

  useEffect(() => {
    if (isLatest) return;
    let isCurrent = true;
    void openSnapshot(scanId)
      .catch(() => null)
      .then((snapshot) => {
        if (isCurrent) setOpenedScan({ scanId, snapshot });
      });
    return () => {
      isCurrent = false;
    };
  }, [isLatest, openSnapshot, scanId]);

  const isLoading = isLatest ? !isLoaded : openedScan?.scanId !== scanId;
  if (isLoading) return { status: 'loading', analysis: null };
  const snapshot = isLatest ? latest : openedScan?.snapshot;
  return snapshot
    ? { status: 'ready', analysis: getAnalysis(snapshot, nicknames) }
    : { status: 'unavailable', analysis: null };
}
