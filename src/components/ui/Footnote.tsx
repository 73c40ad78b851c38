import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

/** Secondary text under a card. */
export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="secondary" style={styles.footnote}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: 4, paddingTop: 10 },
});
