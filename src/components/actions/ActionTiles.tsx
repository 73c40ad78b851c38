import { type ReactElement, useEffect, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { AppText } from '../ui/AppText';
import { ActionTile, type ActionTileProps } from './ActionTile';
import { Tooltip } from './Tooltip';

const TOOLTIP_DURATION_MS = 5000;

interface ActionTilesProps {
  tiles: ActionTileProps[];
  /** Rendered beside a single tile, in the space of the others. */
  note?: string;
}

/** A row of tiles. A tap on a disabled one shows its reason in a tooltip. */
export function ActionTiles({ tiles, note }: ActionTilesProps): ReactElement {
  const [tooltipLabel, setTooltipLabel] = useState<string | null>(null);
  const [hasTwoColumns, setHasTwoColumns] = useState(false);

  useEffect(() => {
    if (tooltipLabel === null) return;
    const timer = setTimeout(() => setTooltipLabel(null), TOOLTIP_DURATION_MS);
    return () => clearTimeout(timer);
  }, [tooltipLabel]);

  function handlePress({ label, disabledReason, onPress }: ActionTileProps): void {
    setTooltipLabel(disabledReason ? label : null);
    if (!disabledReason) onPress();
  }

  // Large text would otherwise wrap one tile onto a row of its own.
  function detectWrap({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.y > 0) setHasTwoColumns(true);
  }

  return (
    <View style={styles.row}>
      {note ? (
        <AppText variant="secondary" style={styles.note}>
          {note}
        </AppText>
      ) : null}
      {tiles.map((tile, index) => (
        <View
          key={tile.label}
          onLayout={detectWrap}
          style={[styles.cell, hasTwoColumns && styles.halfWidth]}
        >
          <ActionTile {...tile} onPress={() => handlePress(tile)} />
          {tile.disabledReason && tile.label === tooltipLabel ? (
            <Tooltip
              text={tile.disabledReason}
              alignment={note || index % 2 === 1 ? 'right' : 'left'}
            />
          ) : null}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
  cell: { flexGrow: 1, maxWidth: '50%' },
  halfWidth: { flexBasis: '45%' },
  note: { flexBasis: '72%', flexGrow: 3, alignSelf: 'center' },
});
