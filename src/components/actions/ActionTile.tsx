import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { IconName } from '../../constants/icons';
import { CONTROL_RADIUS } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export interface ActionTileProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** Makes the tile look disabled. It still takes presses, so that it can show this reason. */
  disabledReason: string | null;
  isBusy?: boolean;
  /** Replaces the visible label and highlights the tile. */
  activeLabel?: ReactNode;
}

const COLOR_NAMES = {
  enabled: { content: 'primary', background: 'primaryContainer' },
  active: { content: 'onPrimary', background: 'primary' },
  disabled: { content: 'secondaryText', background: 'background' },
} as const;

export function ActionTile(props: ActionTileProps): ReactElement {
  const { label, icon, onPress, disabledReason, isBusy = false, activeLabel = null } = props;
  const { colors } = useTheme();
  const enabledState = activeLabel === null ? 'enabled' : 'active';
  const { content, background } = COLOR_NAMES[disabledReason ? 'disabled' : enabledState];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      aria-disabled={disabledReason !== null}
      accessibilityHint={disabledReason ?? undefined}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor: colors[background] }]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[content]} style={styles.spinner} />
      ) : (
        <Icon name={icon} color={disabledReason ? colors.outline : colors[content]} size={24} />
      )}
      <AppText variant="caption" color={content} style={styles.label}>
        {activeLabel ?? label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    // Wider than any label at the default text size, which makes the tiles equally wide.
    minWidth: 74,
    paddingHorizontal: 4,
    paddingVertical: 9,
    borderRadius: CONTROL_RADIUS,
  },
  spinner: { height: 24 },
  label: { fontVariant: ['tabular-nums'] },
});
