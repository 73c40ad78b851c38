import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Switch } from 'react-native-paper';
import { useTheme } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

interface SwitchControlProps {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Places the switch in larger content, all of which toggles it. */
  renderContent?: (switchElement: ReactElement) => ReactNode;
}

/** A switch inside a touch target, because a switch alone is under the minimum touch size. */
export function SwitchControl(props: SwitchControlProps): ReactElement {
  const { label, hint, isOn, onChange, isDisabled = false, style, renderContent } = props;
  const { colors } = useTheme();
  const switchElement = (
    <Switch
      value={isOn}
      disabled={isDisabled}
      trackColor={{ false: colors.outline, true: colors.primary }}
      color={colors.switchThumb}
      thumbColor={colors.switchThumb}
    />
  );
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={style}
    >
      <View aria-hidden style={styles.content}>
        {renderContent ? renderContent(switchElement) : switchElement}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { pointerEvents: 'none' },
});
