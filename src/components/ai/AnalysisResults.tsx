import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Snapshot } from '../../mesh/model';
import { type AiResultSummary, findLastAnswer } from '../../services/llm/AiResult';
import { AnalysisProgress } from './AnalysisProgress';
import { AnswerCard } from './AnswerCard';
import { FailureNotice } from './FailureNotice';

interface AnalysisResultsProps {
  results: AiResultSummary[];
  snapshot: Snapshot;
  isAnalyzing: boolean;
}

/** The state of the latest attempt, followed by the last good answer. */
export function AnalysisResults({
  results,
  snapshot,
  isAnalyzing,
}: AnalysisResultsProps): ReactElement {
  const lastAttempt = isAnalyzing ? undefined : results[0];
  const lastAnswer = findLastAnswer(results);
  useAnnouncement(lastAttempt?.status === 'done' ? 'The answer is ready' : null);

  return (
    <>
      {isAnalyzing && <AnalysisProgress />}
      {lastAttempt?.failure && (
        <>
          <FailureNotice failure={lastAttempt.failure} result={lastAttempt} />
          {lastAttempt.responseText !== '' && (
            <AnswerCard title="Incomplete answer" result={lastAttempt} snapshot={snapshot} />
          )}
        </>
      )}
      {lastAnswer && (
        <AnswerCard
          title={lastAnswer === lastAttempt ? 'Answer' : 'Earlier answer'}
          result={lastAnswer}
          snapshot={snapshot}
        />
      )}
    </>
  );
}
