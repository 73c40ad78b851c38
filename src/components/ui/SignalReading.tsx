import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeLinkQuality } from '../../format/describeLinkQuality';
import { formatRssi } from '../../format/formatMeasurement';
import { AppText } from './AppText';
import { SignalBars } from './SignalBars';

interface SignalReadingProps {
  quality: number | null;
  rssi?: number | null;
}

/** Signal bars beside the strength in dBm, or without one beside the quality in a word. */
export function SignalReading({ quality, rssi = null }: SignalReadingProps): ReactElement {
  return (
    <View style={styles.reading}>
      <SignalBars quality={quality} />
      {rssi === null ? (
        <AppText aria-hidden variant="secondary" style={styles.word}>
          {describeLinkQuality(quality).label}
        </AppText>
      ) : (
        <AppText variant="mono" color="secondaryText">
          {formatRssi(rssi)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  word: { minWidth: 36 },
});
