import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { getDraft } from '../../../matter/settings/planChanges';
import { type Draft, isSpecialValue } from '../../../matter/settings/resolveDraft';
import type { Setting } from '../../../matter/settings/Setting';
import { AppText } from '../../ui/AppText';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { StatusPill } from '../../ui/StatusPill';
import { describeFieldStatus, FIELD_STATUS_PILLS } from './describeFieldStatus';
import { formatRange } from './formatQuantity';
import { NumberInput } from './NumberInput';
import { ToggleInput } from './ToggleInput';
import type { SettingsFormState } from './useSettingsForm';

interface SettingFieldProps {
  setting: Setting;
  form: SettingsFormState;
}

function getRangeText({ control }: Setting, draft: Draft): string | null {
  return control.type === 'number' && !isSpecialValue(control, draft) ? formatRange(control) : null;
}

export function SettingField({ setting, form }: SettingFieldProps): ReactElement {
  const { attribute, control, endpointLabel, hint } = setting;
  const draft = getDraft(setting, form.drafts);
  const status = describeFieldStatus(setting, form);
  const helperText = status?.message ?? getRangeText(setting, draft);
  const messageTone = status?.type === 'notKept' ? 'warning' : 'error';
  useAnnouncement(status?.type === 'invalid' ? status.message : null);
  const inputProps = {
    label: endpointLabel ? `${setting.label}, ${endpointLabel}` : setting.label,
    onChange: (nextDraft: Draft) => form.editSetting(attribute, nextDraft),
    isDisabled: form.isApplying,
  };
  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText variant="bodyStrong" style={styles.label}>
            {setting.label}
          </AppText>
          {status && <StatusPill {...FIELD_STATUS_PILLS[status.type]} />}
        </View>
        {control.type === 'toggle' && <ToggleInput {...inputProps} isOn={draft === 1} />}
      </View>
      {hint ? (
        <AppText variant="secondary" style={styles.hint}>
          {hint}
        </AppText>
      ) : null}
      {control.type === 'choice' && (
        <SegmentedControl {...inputProps} options={control.options} value={draft} />
      )}
      {control.type === 'number' && (
        <NumberInput
          {...inputProps}
          control={control}
          currentValue={setting.value}
          draft={draft}
          isInvalid={status?.type === 'invalid'}
        />
      )}
      {helperText ? (
        <AppText
          aria-live="polite"
          variant="secondary"
          tone={status?.message ? messageTone : undefined}
        >
          {helperText}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8, paddingHorizontal: 16, paddingVertical: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 4,
  },
  // As tall as a pill, so that the control stays put when one appears.
  label: { flexShrink: 1, paddingVertical: 1 },
  hint: { marginTop: -8 },
});
