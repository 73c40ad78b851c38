import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'secondaryText',
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, style]}>
      <Icon name={icon} color={colors[color]} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
