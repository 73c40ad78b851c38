import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName, Tone } from '../../constants/theme';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
}

export function AppText({
  variant = 'body',
  color = variant === 'secondary' ? 'secondaryText' : 'text',
  tone,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: tone ? tones[tone].text : colors[color] }, style]}
      {...textProps}
    />
  );
}
