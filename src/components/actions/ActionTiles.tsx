import { chunk } from 'es-toolkit/array';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/AppText';
import { ActionTile, type ActionTileProps } from './ActionTile';
import { Tooltip, TooltipArrow } from './Tooltip';

const TOOLTIP_DURATION_MS = 5000;

/** Tiles wrap in pairs, so that large text gives two even rows. */
const TILES_PER_GROUP = 2;

interface ActionTilesProps {
  tiles: ActionTileProps[];
  /** Stands beside a single tile, in the space of the others. */
  note?: string;
}

/** A row of tiles. A tap on a disabled one shows its reason in a tooltip. */
export function ActionTiles({ tiles, note }: ActionTilesProps): ReactElement {
  const [tooltipLabel, setTooltipLabel] = useState<string | null>(null);

  useEffect(() => {
    if (tooltipLabel === null) return;
    const timer = setTimeout(() => setTooltipLabel(null), TOOLTIP_DURATION_MS);
    return () => clearTimeout(timer);
  }, [tooltipLabel]);

  function handlePress({ label, disabledReason, onPress }: ActionTileProps): void {
    setTooltipLabel(disabledReason ? label : null);
    if (!disabledReason) onPress();
  }

  function renderGroup(group: ActionTileProps[], groupIndex: number): ReactElement {
    const tooltipText = group.find(({ label }) => label === tooltipLabel)?.disabledReason;
    return (
      <View key={groupIndex} style={styles.group}>
        {note ? (
          <AppText variant="secondary" style={styles.note}>
            {note}
          </AppText>
        ) : null}
        {group.map((tile) => (
          <View key={tile.label} style={styles.cell}>
            <ActionTile {...tile} onPress={() => handlePress(tile)} />
            {tooltipText && tile.label === tooltipLabel ? <TooltipArrow /> : null}
          </View>
        ))}
        {tooltipText ? <Tooltip text={tooltipText} /> : null}
      </View>
    );
  }

  return <View style={styles.row}>{chunk(tiles, TILES_PER_GROUP).map(renderGroup)}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  group: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: 8 },
  cell: { flexGrow: 1 },
  note: { flex: 24, alignSelf: 'center' },
});
