import { groupBy } from 'es-toolkit/array';
import { Fragment, type ReactElement, useState } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { joinDetails } from '../../../format/joinText';
import type { Setting } from '../../../matter/settings/Setting';
import { Card } from '../../ui/Card';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { SectionHeading } from '../../ui/SectionHeading';
import { ApplyBar } from './ApplyBar';
import { DiscardPrompt } from './DiscardPrompt';
import { SettingField } from './SettingField';
import { useSettingsForm } from './useSettingsForm';

interface SettingsFormProps {
  accessoryId: string;
  initialSettings: Setting[];
  heading: ReactElement;
}

export function SettingsForm({
  accessoryId,
  initialSettings,
  heading,
}: SettingsFormProps): ReactElement {
  const form = useSettingsForm(accessoryId, initialSettings);
  const windowHeight = useSafeAreaFrame().height;
  const [formHeight, setFormHeight] = useState(windowHeight);
  const pendingCount = form.plan.changes.length + form.plan.errors.size;
  const settingsByTitle = groupBy(form.settings, ({ endpointLabel, group }) =>
    joinDetails([endpointLabel, group]),
  );
  return (
    // On iOS the scroll view insets itself. An edge-to-edge Android window is not resized.
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      keyboardVerticalOffset={windowHeight - formHeight}
      onLayout={({ nativeEvent }) => setFormHeight(nativeEvent.layout.height)}
      style={styles.fill}
    >
      <ScreenScrollView header={heading}>
        {Object.entries(settingsByTitle).map(([title, settings]) => (
          <Fragment key={title}>
            <SectionHeading title={title} />
            <Card>
              {settings.map((setting) => (
                <SettingField key={setting.attribute} setting={setting} form={form} />
              ))}
            </Card>
          </Fragment>
        ))}
      </ScreenScrollView>
      <ApplyBar form={form} />
      {pendingCount > 0 && (
        <DiscardPrompt pendingCount={pendingCount} isApplying={form.isApplying} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
