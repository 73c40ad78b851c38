import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { Touchable } from '../../ui/Touchable';

interface ToggleInputProps {
  label: string;
  isOn: boolean;
  onChange: (value: 0 | 1) => void;
  isDisabled: boolean;
}

/** A switch inside a full-size touch target. */
export function ToggleInput({ label, isOn, onChange, isDisabled }: ToggleInputProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(isOn ? 0 : 1)}
      style={styles.target}
    >
      <View aria-hidden style={styles.switch}>
        <Switch value={isOn} disabled={isDisabled} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', marginVertical: -8 },
  switch: { pointerEvents: 'none' },
});
