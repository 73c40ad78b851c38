import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FLOATING_BAR_STYLE } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { ScanButton } from './ScanButton';

export function FloatingScanButton(): ReactElement {
  const { shadows } = useTheme();
  return (
    <View style={styles.bar}>
      <ScanButton style={{ boxShadow: shadows.floating }} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...FLOATING_BAR_STYLE, alignItems: 'flex-end' },
});
