import type { ReactElement } from 'react';
import { AiDiagnosis } from '../components/ai/AiDiagnosis';
import { MissingKeyNotice } from '../components/ai/MissingKeyNotice';
import { useAiResults } from '../components/ai/useAiResults';
import { UnreadableScan } from '../components/history/UnreadableScan';
import { LockedState } from '../components/pro/LockedState';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { ListSkeleton } from '../components/ui/ListSkeleton';
import { useAppStore } from '../hooks/useAppStore';
import { useGoBack } from '../hooks/useGoBack';
import { useScanAnalysis } from '../hooks/useScanAnalysis';
import type { RootScreenProps } from '../navigation/routes';

export function AiDiagnoseScreen({ route }: RootScreenProps<'AiDiagnose'>): ReactElement {
  const { scanId } = route.params;
  const goBack = useGoBack();
  const proUnlocked = useAppStore('pro', (state) => state.proUnlocked);
  const provider = useAppStore('ai', (state) => state.savedKey?.provider);
  const { status, analysis } = useScanAnalysis(scanId);
  const snapshot = analysis?.snapshot;
  const results = useAiResults(snapshot?.scan.id);

  if (!proUnlocked) {
    return (
      <LockedState
        title="AI Diagnose is part of Pro"
        message="Unlock Pro to ask an AI model about your mesh. Saved answers are kept."
      />
    );
  }
  if (status === 'unavailable') {
    if (scanId) return <UnreadableScan scanId={scanId} />;
    return (
      <EmptyState
        icon="creation"
        title="No scan to analyze"
        message="Scan your home first. AI Diagnose then explains what the scan found."
      >
        <Button label="Go back" onPress={goBack} />
      </EmptyState>
    );
  }
  if (!snapshot || !results) return <ListSkeleton />;
  if (!provider) return <MissingKeyNotice snapshot={snapshot} results={results} />;
  // The key resets the chosen model and "Include names" for another provider.
  return <AiDiagnosis key={provider} snapshot={snapshot} results={results} provider={provider} />;
}
