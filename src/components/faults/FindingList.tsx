import { memo, type ReactElement } from 'react';
import { formatFaultCoverage } from '../../format/formatFaultCoverage';
import { useStartScan } from '../../hooks/useStartScan';
import type { ScanAnalysis } from '../../mesh/diagnosis/analyzeSnapshot';
import {
  countFindings,
  type Finding,
  type Findings,
  getFindingKey,
} from '../../mesh/diagnosis/Findings';
import { EmptyState } from '../ui/EmptyState';
import { Footnote } from '../ui/Footnote';
import { GroupedList, type ListGroup } from '../ui/GroupedList';
import { FindingItem } from './FindingItem';
import { NetworkCallouts } from './NetworkCallouts';

function createGroups(findings: Findings): ListGroup<Finding>[] {
  return [
    { key: 'unanswered', title: 'Not responding', items: findings.unanswered },
    {
      key: 'weakPoints',
      title: 'Possible weak points',
      items: findings.weakPoints,
      hasSeparateCards: true,
    },
    { key: 'faults', title: 'Reported by accessories', items: findings.faults },
    { key: 'unreliable', title: 'May be unreliable', items: findings.unreliable },
    {
      key: 'redundantWeakPoints',
      title: 'Has a better path',
      description: 'Messages can go around these possible weak points.',
      items: findings.redundantWeakPoints,
    },
  ];
}

export const FindingList = memo(function FindingList({
  analysis,
}: {
  analysis: ScanAnalysis;
}): ReactElement {
  const { findings, snapshot } = analysis;
  const startScan = useStartScan();
  const coverage = formatFaultCoverage(snapshot.devices);

  if (countFindings(findings) === 0 && findings.redundantWeakPoints.length === 0) {
    return (
      <EmptyState
        icon="check-circle-outline"
        tone="success"
        title="No faults or weak points found"
        message={coverage}
      />
    );
  }
  return (
    <GroupedList
      header={<NetworkCallouts findings={findings} />}
      groups={createGroups(findings)}
      getItemKey={getFindingKey}
      renderItem={(finding) => <FindingItem finding={finding} />}
      footer={<Footnote>{coverage}</Footnote>}
      onRefresh={startScan}
    />
  );
});
