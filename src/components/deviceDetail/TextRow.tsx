import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../ui/AppText';

export function TextRow({ children }: { children: string }): ReactElement {
  return <AppText style={styles.row}>{children}</AppText>;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, paddingVertical: 14, fontSize: 14, lineHeight: 20 },
});
