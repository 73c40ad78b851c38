import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { ValueRow } from '../ui/ValueRow';

const MAX_INITIALLY_EXPANDED_ROW_COUNT = 3;

interface CollapsibleListProps {
  label: string;
  rows: ReactElement[];
  /** Shown instead of the count when there is no row. */
  emptyText?: string;
  /** Shown while collapsed. */
  summary?: string;
  /** Shown while expanded. */
  explanation?: string;
}

/** A counted row of a card that expands into a list. A long list starts collapsed. */
export function CollapsibleList(props: CollapsibleListProps): ReactElement {
  const { label, rows, emptyText = 'None', summary, explanation } = props;
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(rows.length <= MAX_INITIALLY_EXPANDED_ROW_COUNT);
  if (rows.length === 0) return <ValueRow label={label} value={emptyText} />;

  const note = isExpanded ? explanation : summary;
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.line}>
          <AppText style={styles.label}>{label}</AppText>
          <AppText variant="bodyStrong">{rows.length}</AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.outline} />
        </View>
        {note ? <AppText variant="secondary">{note}</AppText> : null}
      </Touchable>
      {isExpanded && (
        <Card isInset style={styles.list}>
          {rows}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingLeft: 16, paddingRight: 10, paddingVertical: 13 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
  list: { marginHorizontal: 8, marginBottom: 8 },
});
