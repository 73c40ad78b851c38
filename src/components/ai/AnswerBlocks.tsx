import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { FontFamily } from '../../constants/typography';
import type { AnswerBlock } from '../../format/parseAnswer';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';

const TEXT_VARIANTS = { heading: 'heading', paragraph: 'body', code: 'mono' } as const;

function ListMarker({ ordinal }: { ordinal: number | null }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.marker, ordinal !== null && { backgroundColor: colors.primaryContainer }]}>
      <AppText aria-hidden={ordinal === null} variant="caption" color="primary">
        {ordinal ?? '•'}
      </AppText>
    </View>
  );
}

export function AnswerBlocks({ blocks }: { blocks: AnswerBlock[] }): ReactElement[] {
  return blocks.map((block, index) => {
    if (block.kind === 'listItem') {
      return (
        <View key={index} style={styles.listItem}>
          <ListMarker ordinal={block.ordinal} />
          <View style={styles.listItemBody}>
            <AnswerBlocks blocks={block.blocks} />
          </View>
        </View>
      );
    }
    const isHeading = block.kind === 'heading';
    return (
      <AppText
        key={index}
        selectable
        role={isHeading ? 'heading' : undefined}
        variant={TEXT_VARIANTS[block.kind]}
        style={isHeading && index > 0 && styles.heading}
      >
        {block.spans.map(({ text, isStrong }, spanIndex) => (
          <Text key={spanIndex} style={isStrong && styles.strong}>
            {text}
          </Text>
        ))}
      </AppText>
    );
  });
}

const styles = StyleSheet.create({
  heading: { marginTop: 10 },
  strong: { fontFamily: FontFamily.semiBold },
  listItem: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  listItemBody: { flex: 1, gap: 4 },
  marker: {
    alignItems: 'center',
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: 11,
  },
});
