import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '../../hooks/useGoBack';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const MAX_HEIGHT_FRACTION = 0.86;
const SHEET_PADDING = 20;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Dialogs and snackbars render behind a native sheet, so show results inline. */
  children: ReactNode;
}

/** The content of a sheet route. It takes the height of its children and scrolls past a limit. */
export function Sheet({ title, subtitle, children }: SheetProps): ReactElement {
  const goBack = useGoBack();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SHEET_PADDING);
  return (
    <View style={{ maxHeight }}>
      <ScrollView
        nestedScrollEnabled
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
          </View>
          <IconButton icon="close" label="Close" onPress={goBack} style={styles.close} />
        </View>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, padding: SHEET_PADDING, paddingTop: 24 },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  titles: { flex: 1 },
  close: { marginTop: -8, marginRight: -10, marginBottom: -8 },
});
