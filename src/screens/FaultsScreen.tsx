import type { ReactElement } from 'react';
import { FindingList } from '../components/faults/FindingList';
import { HomeTab } from '../components/home/HomeTab';
import { formatCount } from '../format/formatCount';
import type { ScanAnalysis } from '../mesh/diagnosis/analyzeSnapshot';
import { countFindings } from '../mesh/diagnosis/Findings';

function formatSubtitle({ findings }: ScanAnalysis): string {
  const findingCount = countFindings(findings);
  return findingCount === 0 ? 'Nothing to check' : `${formatCount(findingCount, 'thing')} to check`;
}

export function FaultsScreen(): ReactElement {
  return (
    <HomeTab
      title="Faults"
      getSubtitle={formatSubtitle}
      introduction="Scan to find possible weak points, the faults that accessories report, and where one more router would help."
    >
      {(analysis) => <FindingList analysis={analysis} />}
    </HomeTab>
  );
}
