import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FLOATING_BAR_STYLE, MIN_TOUCH_SIZE } from '../../constants/layout';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTheme } from '../../hooks/useTheme';
import { IconButton } from '../ui/IconButton';

interface GraphControlsProps {
  onFit: () => void;
  onZoomIn: () => void;
}

export function GraphControls({ onFit, onZoomIn }: GraphControlsProps): ReactElement {
  const { colors, shadows } = useTheme();
  const navigation = useRootNavigation();
  const buttonProps = {
    color: 'text' as const,
    style: [styles.button, { backgroundColor: colors.surface, boxShadow: shadows.card }],
  };
  return (
    <View style={styles.bar}>
      <IconButton
        {...buttonProps}
        icon="fit-to-screen-outline"
        label="Fit to screen"
        onPress={onFit}
      />
      <IconButton {...buttonProps} icon="magnify-plus-outline" label="Zoom in" onPress={onZoomIn} />
      <IconButton
        {...buttonProps}
        icon="information-outline"
        label="Legend"
        onPress={() => navigation.navigate('Legend')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...FLOATING_BAR_STYLE, flexDirection: 'row', gap: 8, paddingBottom: 4 },
  button: { borderRadius: MIN_TOUCH_SIZE / 2 },
});
