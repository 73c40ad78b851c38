import type { ReactElement } from 'react';
import { describeAiFailure } from '../../format/describeAiFailure';
import { formatTimePhrase } from '../../format/formatDate';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Snapshot } from '../../mesh/model';
import { type AiResultSummary, findLastAnswer } from '../../services/llm/AiResult';
import { Callout } from '../ui/Callout';
import { SectionHeading } from '../ui/SectionHeading';
import { AnalysisProgress } from './AnalysisProgress';
import { AnswerCard } from './AnswerCard';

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
  const navigation = useRootNavigation();
  const lastAttempt = isAnalyzing ? undefined : results[0];
  const lastAnswer = findLastAnswer(results);
  const isKeyFailure =
    lastAttempt?.failure === 'keyRejected' || lastAttempt?.failure === 'keyUnreadable';
  const settingsAction = { label: 'Open Settings', onPress: () => navigation.navigate('Settings') };

  return (
    <>
      {isAnalyzing && <AnalysisProgress />}
      {lastAttempt?.failure && (
        <>
          <SectionHeading title={`Last tried ${formatTimePhrase(lastAttempt.createdAt)}`} />
          <Callout
            {...describeAiFailure(lastAttempt.failure, lastAttempt)}
            action={isKeyFailure ? settingsAction : undefined}
          />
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
