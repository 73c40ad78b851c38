import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '../../format/formatDate';
import { joinDetails } from '../../format/joinText';
import { parseAnswer } from '../../format/parseAnswer';
import { AliasIndex } from '../../mesh/aiPayload/AliasIndex';
import type { Snapshot } from '../../mesh/model';
import type { AiResultSummary } from '../../services/llm/AiResult';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { SectionHeading } from '../ui/SectionHeading';
import { AnswerBlocks } from './AnswerBlocks';

interface AnswerCardProps {
  title: string;
  result: AiResultSummary;
  snapshot: Snapshot;
}

/** Drops the last word of a truncated answer: `node-17` cut to `node-1` would name another device. */
function getMarkdown({ responseText, failure }: AiResultSummary): string {
  if (failure !== 'truncated') return responseText;
  return `${responseText.slice(0, responseText.lastIndexOf(' ') + 1)}…`;
}

export function AnswerCard({ title, result, snapshot }: AnswerCardProps): ReactElement {
  const { model, createdAt } = result;
  const markdown = getMarkdown(result);
  const blocks = useMemo(() => {
    const aliases = new AliasIndex(snapshot);
    return parseAnswer(markdown, (text) => aliases.restoreNames(text));
  }, [markdown, snapshot]);

  return (
    <>
      <SectionHeading title={title} />
      <Card>
        <View style={styles.answer}>
          <AnswerBlocks blocks={blocks} />
        </View>
        <View style={styles.footer}>
          <AppText variant="label" color="secondaryText">
            {joinDetails([model, formatDateTime(createdAt)])}
          </AppText>
          <AppText variant="secondary">AI can be wrong. Check it against the graph.</AppText>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  answer: { gap: 10, padding: 16 },
  footer: { paddingHorizontal: 16, paddingVertical: 12 },
});
