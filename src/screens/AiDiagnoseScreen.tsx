import type { ReactElement } from 'react';
import { AiDiagnosis } from '../components/ai/AiDiagnosis';
import { MissingKeyNotice } from '../components/ai/MissingKeyNotice';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { ListSkeleton } from '../components/ui/ListSkeleton';
import { useAiResults } from '../hooks/useAiResults';
import { useAppStore } from '../hooks/useAppStore';
import { useScanAnalysis } from '../hooks/useScanAnalysis';
import type { RootScreenProps } from '../navigation/routes';

const NO_SCAN_STATE = {
  icon: 'creation',
  title: 'No scan to analyze',
  message: 'Scan your home first. AI Diagnose then explains what the scan found.',
} as const;

const UNREADABLE_SCAN_STATE = {
  icon: 'file-alert-outline',
  tone: 'warning',
  title: 'This scan could not be opened',
  message: 'It is damaged or was deleted. Choose another scan to analyze.',
} as const;

export function AiDiagnoseScreen({
  navigation,
  route,
}: RootScreenProps<'AiDiagnose'>): ReactElement {
  const { scanId } = route.params;
  const proUnlocked = useAppStore('pro', (state) => state.proUnlocked);
  const provider = useAppStore('ai', (state) => state.savedKey?.provider);
  const { status, analysis } = useScanAnalysis(scanId);
  const snapshot = analysis?.snapshot;
  const results = useAiResults(snapshot?.scan.id);

  if (!proUnlocked) {
    return (
      <EmptyState
        icon="lock-outline"
        title="AI Diagnose is part of Pro"
        message="Unlock Pro to ask an AI model about your mesh. Saved answers are kept."
      >
        <Button label="Unlock Pro" onPress={() => navigation.navigate('Unlock', {})} />
      </EmptyState>
    );
  }
  if (status === 'unavailable') {
    return (
      <EmptyState {...(scanId ? UNREADABLE_SCAN_STATE : NO_SCAN_STATE)}>
        <Button label="Go back" onPress={() => navigation.goBack()} />
      </EmptyState>
    );
  }
  if (!snapshot || !results) return <ListSkeleton />;
  if (!provider) return <MissingKeyNotice snapshot={snapshot} results={results} />;
  // The key resets the chosen model and "Include names" for another provider.
  return <AiDiagnosis key={provider} snapshot={snapshot} results={results} provider={provider} />;
}
