import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN_STYLE, SCREEN_MARGIN } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

const BAR_PADDING = 12;

interface BottomBarProps {
  summary: { title: string; detail?: string | null } | null;
  /** The buttons. */
  children: ReactNode;
}

/** Holds a screen's main action under its scrolling content, clear of the home bar. */
export function BottomBar({ summary, children }: BottomBarProps): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, BAR_PADDING);
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
      <View role="toolbar" style={[styles.row, { paddingBottom }]}>
        {summary && (
          <View accessible aria-live="polite" style={styles.summary}>
            <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {summary.title}
            </AppText>
            {summary.detail ? (
              <AppText variant="secondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {summary.detail}
              </AppText>
            ) : null}
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  row: {
    ...CONTENT_COLUMN_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: BAR_PADDING,
  },
  summary: { flex: 1 },
});
