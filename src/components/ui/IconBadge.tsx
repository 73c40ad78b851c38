import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  /** `leader` gives the gold of the crown. */
  tone?: Tone | 'leader';
  size?: number;
}

export function IconBadge({ icon, tone = 'primary', size = 38 }: IconBadgeProps): ReactElement {
  const { colors, tones } = useTheme();
  const { container, text } =
    tone === 'leader' ? { container: colors.leaderBadge, text: colors.onLeaderBadge } : tones[tone];
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[styles.badge, shape, { backgroundColor: container }]}>
      <Icon name={icon} color={text} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
