import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CARD_RADIUS } from '../../../constants/layout';
import { useTheme } from '../../../hooks/useTheme';
import { AppText } from '../../ui/AppText';

/** Has the shape of `TimeSyncForm`, so that the sheet keeps its height when the clock arrives. */
export function ClockSkeleton(): ReactElement {
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.background };
  return (
    <>
      <View accessible role="progressbar" aria-label="Loading" style={[styles.summary, fill]}>
        <ActivityIndicator color={colors.primary} />
        <AppText color="secondaryText">Reading its clock…</AppText>
      </View>
      <View style={[styles.details, fill]} />
      <View style={[styles.button, fill]} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 91,
    borderRadius: CARD_RADIUS,
  },
  details: { height: 146, borderRadius: CARD_RADIUS },
  button: { height: 52, borderRadius: 26 },
});
