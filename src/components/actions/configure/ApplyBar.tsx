import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { describeFormStatus } from './describeFormStatus';
import type { SettingsFormState } from './useSettingsForm';

export function ApplyBar({ form }: { form: SettingsFormState }): ReactElement {
  const { plan, results, isApplying, applyChanges } = form;
  const status = describeFormStatus(form);
  useAnnouncement(results.length > 0 ? status.title : null);
  return (
    <BottomBar summary={status}>
      <Button
        label="Apply"
        isDisabled={plan.changes.length === 0 || plan.errors.size > 0}
        isBusy={isApplying}
        onPress={applyChanges}
        style={styles.button}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 120 },
});
