import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SectionHeadingProps {
  title: string;
  count?: number;
  action?: { label: string; onPress: () => void };
}

export function SectionHeading({ title, count, action }: SectionHeadingProps): ReactElement {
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
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-end', gap: 12, paddingHorizontal: 4 },
  cell: { paddingTop: 18, paddingBottom: 8 },
  title: { flex: 1 },
  action: { maxWidth: '45%' },
});
