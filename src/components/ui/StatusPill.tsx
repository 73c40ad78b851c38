import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

interface StatusPillProps {
  label: string;
  tone: Tone;
}

export function StatusPill({ label, tone }: StatusPillProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].container }]}>
      <AppText variant="caption" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 3, borderRadius: 20 },
});
