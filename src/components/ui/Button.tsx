import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { Theme } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'tonal' | 'text' | 'destructive';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  { colors, tones }: Theme,
  variant: ButtonVariant,
  isDisabled: boolean,
): { color: string; backgroundColor?: string } {
  const enabledColors = {
    filled: { color: colors.onPrimary, backgroundColor: colors.primary },
    tonal: { color: colors.primary, backgroundColor: colors.primaryContainer },
    text: { color: colors.primary, backgroundColor: undefined },
    destructive: { color: tones.error.text, backgroundColor: undefined },
  }[variant];
  if (!isDisabled) return enabledColors;
  return {
    color: colors.secondaryText,
    backgroundColor: enabledColors.backgroundColor && colors.divider,
  };
}

/** Unlike Paper's button, its label wraps instead of truncating at large text sizes. */
export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { color, backgroundColor } = getButtonColors(useTheme(), variant, isDisabled);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, backgroundColor ? [styles.solid, { backgroundColor }] : null, style]}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {icon && !isBusy && <Icon name={icon} color={color} size={22} />}
      <AppText variant="bodyStrong" style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  solid: { minHeight: 52, paddingHorizontal: 24, borderRadius: 26 },
  label: { flexShrink: 1, fontSize: 16, textAlign: 'center' },
});
