import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_RADIUS } from '../../../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../../../constants/typography';
import { useTheme } from '../../../hooks/useTheme';
import { isDriftExcessive } from '../../../matter/time/decodeClock';
import { AppText } from '../../ui/AppText';
import { describeDrift, formatDrift } from './formatClock';

/** `driftSec` is null for a clock that is not set. */
export function DriftSummary({ driftSec }: { driftSec: number | null }): ReactElement {
  const tone = driftSec === null || isDriftExcessive(driftSec) ? 'warning' : 'success';
  const backgroundColor = useTheme().tones[tone].container;
  return (
    <View accessible style={[styles.summary, { backgroundColor }]}>
      <AppText
        variant="display"
        tone={tone}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {driftSec === null ? 'Clock not set' : formatDrift(driftSec)}
      </AppText>
      <AppText tone={tone} style={styles.text}>
        {driftSec === null ? 'This is common after a power cut' : describeDrift(driftSec)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { padding: 14, borderRadius: CARD_RADIUS },
  text: { textAlign: 'center' },
});
