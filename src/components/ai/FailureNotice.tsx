import type { ReactElement } from 'react';
import { describeAiFailure } from '../../format/describeAiFailure';
import { formatTimePhrase } from '../../format/formatDate';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { AiFailure, AiResultSummary } from '../../services/llm/AiResult';
import { Callout } from '../ui/Callout';
import { SectionHeading } from '../ui/SectionHeading';

interface FailureNoticeProps {
  failure: AiFailure;
  result: AiResultSummary;
}

export function FailureNotice({ failure, result }: FailureNoticeProps): ReactElement {
  const navigation = useRootNavigation();
  const description = describeAiFailure(failure, result);
  const isKeyFailure = failure === 'keyRejected' || failure === 'keyUnreadable';
  const settingsAction = { label: 'Open Settings', onPress: () => navigation.navigate('Settings') };
  useAnnouncement(description.title);
  return (
    <>
      <SectionHeading title={`Last tried ${formatTimePhrase(result.createdAt)}`} />
      <Callout {...description} action={isKeyFailure ? settingsAction : undefined} />
    </>
  );
}
