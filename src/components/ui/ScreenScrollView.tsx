import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN_STYLE, SCREEN_MARGIN } from '../../constants/layout';

interface ScreenScrollViewProps {
  /** Spans the full width above the content column. */
  header?: ReactNode;
  children: ReactNode;
}

/** The body of a stack screen: margins, a readable width, the home bar and the keyboard. */
export function ScreenScrollView({ header, children }: ScreenScrollViewProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + SCREEN_MARGIN;
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
    >
      {header}
      <View style={[styles.column, { paddingBottom }]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN_STYLE, paddingHorizontal: SCREEN_MARGIN },
});
