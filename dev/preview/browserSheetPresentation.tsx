import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN_STYLE } from '../../src/constants/layout';
import { useRootNavigation } from '../../src/hooks/useRootNavigation';
import { useTheme } from '../../src/hooks/useTheme';
import type { SheetPresentation } from '../../src/navigation/sheetPresentation';

function BrowserSheet({ children }: { children: ReactElement }): ReactElement {
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  return (
    <View style={[styles.fill, { backgroundColor: colors.scrim }]}>
      <Pressable style={styles.fill} onPress={() => navigation.goBack()} />
      <View role="dialog" style={[styles.sheet, { backgroundColor: colors.surface }]}>
        {children}
        <View style={[styles.grabber, { backgroundColor: colors.divider }]} />
      </View>
    </View>
  );
}

/** Stands in for the native sheet, which a browser would show as a full screen. */
export const BROWSER_SHEET_PRESENTATION: SheetPresentation = {
  options: { presentation: 'transparentModal', contentStyle: { backgroundColor: 'transparent' } },
  layout: ({ children }) => <BrowserSheet>{children}</BrowserSheet>,
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    ...CONTENT_COLUMN_STYLE,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    overflow: 'hidden',
  },
  grabber: {
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: 3,
  },
});
