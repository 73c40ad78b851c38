import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Snapshot } from '../../mesh/model';
import { type AiResultSummary, findLastAnswer } from '../../services/llm/AiResult';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { EmptyState } from '../ui/EmptyState';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { AnswerCard } from './AnswerCard';

const NOTICE = {
  icon: 'key-outline',
  title: 'Add your API key',
  message:
    'AI Diagnose uses your own key from OpenAI, Anthropic or Gemini. You see what is sent before anything leaves this phone.',
} as const;

interface MissingKeyNoticeProps {
  snapshot: Snapshot;
  results: AiResultSummary[];
}

/** Links to Settings. A saved answer stays readable without a key. */
export function MissingKeyNotice({ snapshot, results }: MissingKeyNoticeProps): ReactElement {
  const navigation = useRootNavigation();
  const action = { label: 'Open Settings', onPress: () => navigation.navigate('Settings') };
  const lastAnswer = findLastAnswer(results);
  if (!lastAnswer) {
    return (
      <EmptyState {...NOTICE}>
        <Button {...action} />
      </EmptyState>
    );
  }
  return (
    <ScreenScrollView>
      <Callout {...NOTICE} tone="primary" action={action} style={styles.callout} />
      <AnswerCard title="Answer" result={lastAnswer} snapshot={snapshot} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  callout: { marginTop: SCREEN_MARGIN },
});
