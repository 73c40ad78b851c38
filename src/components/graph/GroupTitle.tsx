import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../format/joinText';
import { getBoxSize } from '../../mesh/layout/geometry';
import type { LayoutGroup } from '../../mesh/layout/GraphLayout';
import { AppText } from '../ui/AppText';

function formatGroupTitle(group: LayoutGroup, groups: LayoutGroup[]): string {
  if (!group.partition) return 'Position in the mesh unknown';
  const { extPanId, networkName, channel } = group.partition;
  const parts = groups.filter(({ partition }) => partition?.extPanId === extPanId);
  const detail =
    parts.length > 1
      ? `Part ${parts.indexOf(group) + 1} of ${parts.length}`
      : channel !== null && `Channel ${channel}`;
  return joinDetails([networkName ?? 'Thread network', detail]);
}

export function GroupTitle({
  group,
  groups,
}: {
  group: LayoutGroup;
  groups: LayoutGroup[];
}): ReactElement {
  const { box } = group;
  return (
    <AppText
      allowFontScaling={false}
      numberOfLines={1}
      variant="caption"
      color="secondaryText"
      style={[styles.title, { left: box.minX, top: box.minY, width: getBoxSize(box).width }]}
    >
      {formatGroupTitle(group, groups)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { position: 'absolute', paddingTop: 6, paddingLeft: 12, fontSize: 11 },
});
