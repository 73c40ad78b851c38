import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN_STYLE, SCREEN_MARGIN } from '../../constants/layout';

/** Holds a search field or a filter that stays above a scrolling list. */
export function ListToolbar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: {
    ...CONTENT_COLUMN_STYLE,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    paddingBottom: 4,
  },
});
