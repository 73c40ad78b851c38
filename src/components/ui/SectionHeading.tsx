import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SectionHeadingProps {
  title: string;
  description?: string;
  count?: number;
  action?: { label: string; onPress: () => void };
}

export function SectionHeading(props: SectionHeadingProps): ReactElement {
  const { title, description, count, action } = props;
  return (
    <View style={styles.heading}>
      <AppText
        role="heading"
        variant="label"
        color="secondaryText"
        style={[styles.cell, styles.title]}
      >
        {title}
      </AppText>
      {count !== undefined && (
        <AppText variant="label" color="secondaryText" style={styles.cell}>
          {count}
        </AppText>
      )}
      {action && (
        <Touchable onPress={action.onPress} style={[styles.cell, styles.action]}>
          <AppText variant="label" color="primary">
            {action.label}
          </AppText>
        </Touchable>
      )}
      {description ? (
        <AppText variant="secondary" style={styles.description}>
          {description}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: 12,
    paddingHorizontal: 4,
  },
  cell: { paddingTop: 18, paddingBottom: 8 },
  title: { flex: 1 },
  description: { width: '100%', marginTop: -6, paddingBottom: 8 },
  action: { maxWidth: '45%' },
});
