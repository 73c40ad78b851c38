import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SwitchControl } from '../../ui/SwitchControl';

interface ToggleInputProps {
  label: string;
  isOn: boolean;
  onChange: (value: 0 | 1) => void;
  isDisabled: boolean;
}

export function ToggleInput({ onChange, ...switchProps }: ToggleInputProps): ReactElement {
  return (
    <SwitchControl
      {...switchProps}
      onChange={(isOn) => onChange(isOn ? 1 : 0)}
      style={styles.target}
    />
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', marginVertical: -8 },
});
