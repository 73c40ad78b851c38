import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN_STYLE, SCREEN_MARGIN } from '../../../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../../../constants/typography';
import { useTheme } from '../../../hooks/useTheme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { useAnnouncement } from '../useAnnouncement';
import { describeFormStatus } from './describeFormStatus';
import type { SettingsFormState } from './useSettingsForm';

const BAR_PADDING = 12;

export function ApplyBar({ form }: { form: SettingsFormState }): ReactElement {
  const { plan, results, isApplying, applyChanges } = form;
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, BAR_PADDING);
  const { title, detail } = describeFormStatus(form);
  useAnnouncement(results.length > 0 ? title : null);
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
      <View role="toolbar" style={[styles.row, { paddingBottom }]}>
        <View accessible aria-live="polite" style={styles.summary}>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {title}
          </AppText>
          {detail ? (
            <AppText variant="secondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {detail}
            </AppText>
          ) : null}
        </View>
        <Button
          label="Apply"
          isDisabled={plan.changes.length === 0 || plan.errors.size > 0}
          isBusy={isApplying}
          onPress={applyChanges}
          style={styles.button}
        />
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
    gap: 12,
    paddingTop: BAR_PADDING,
    paddingHorizontal: SCREEN_MARGIN,
  },
  summary: { flex: 1 },
  button: { minWidth: 120 },
});
