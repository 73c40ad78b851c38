import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_RADIUS, FLOATING_BAR_STYLE } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import { formatCount } from '../../format/formatCount';
import { useTheme } from '../../hooks/useTheme';
import { MAX_LINK_QUALITY } from '../../matter/threadTables';
import { getDisplayName } from '../../mesh/devices';
import { findWeakestHop, type LikelyPath } from '../../mesh/diagnosis/findLikelyPath';
import { AppText } from '../ui/AppText';
import { IconBadge } from '../ui/IconBadge';
import { IconButton } from '../ui/IconButton';

function describePath({ hops, reachesBorderRouter }: LikelyPath): {
  title: string;
  detail: string;
} {
  if (hops.length === 0) return { title: 'Highlighted device', detail: 'No path to show' };
  if (!reachesBorderRouter)
    return { title: 'Link to its parent', detail: 'The rest of the path is unknown' };
  const title = `Likely path: ${formatCount(hops.length, 'hop')}`;
  const hop = findWeakestHop(hops);
  if (!hop) return { title, detail: 'Link quality is unknown' };
  if (hop.quality === MAX_LINK_QUALITY) return { title, detail: 'Every measured hop is good' };
  return {
    title,
    detail: `Weakest: ${getDisplayName(hop.source)} to ${getDisplayName(hop.target)}`,
  };
}

/** Replaces the floating controls while a path is highlighted. */
export function PathBar({
  path,
  onClose,
}: {
  path: LikelyPath;
  onClose: () => void;
}): ReactElement {
  const { colors, shadows } = useTheme();
  const { title, detail } = describePath(path);
  return (
    <View
      role="toolbar"
      style={[styles.bar, { backgroundColor: colors.surface, boxShadow: shadows.floating }]}
    >
      <IconBadge icon="map-marker-path" />
      <View accessible style={styles.text}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {title}
        </AppText>
        <AppText variant="secondary" numberOfLines={2} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {detail}
        </AppText>
      </View>
      <IconButton icon="close" label="Hide path" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...FLOATING_BAR_STYLE,
    bottom: 12,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    paddingRight: 2,
    paddingVertical: 8,
    borderRadius: CARD_RADIUS,
    pointerEvents: 'auto',
  },
  text: { flex: 1, marginLeft: 10 },
});
