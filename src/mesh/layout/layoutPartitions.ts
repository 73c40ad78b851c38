import { hierarchy, treemap, treemapBinary } from 'd3-hierarchy';
import { sumBy } from 'es-toolkit/math';
import type { Partition } from '../model';
import { type Box, getBoxArea, getBoxSize } from './geometry';
import type { LayoutGroup } from './GraphLayout';
import { layoutPartition, type PartitionContent, type RouterSubtree } from './layoutPartition';
import { getClusterRadius, getGroupContentBox, MAX_NODE_SCALE } from './nodeMetrics';

export const GROUP_GAP = 6;
const MIN_TABLET_WIDTH = 600;

/** The share of the view that nodes and required labels take up at the first attempt. */
const FILL_FRACTION = 0.46;
const LABEL_AREA = 1500;

/** Added to each partition's weight, so that a lone router still gets space for its title and label. */
const BASE_WEIGHT_FRACTION = 0.45;

const SHRINK_FACTOR = 0.85;
const MAX_ATTEMPT_COUNT = 24;

/** From this attempt on, labels that have no space are shortened, and failing that left out. */
const LABEL_ATTEMPT_COUNT = 4;
const SHORTENED_LABEL_WIDTHS = [56, 40];

export interface PartitionGroup extends PartitionContent {
  partition: Partition;
}

interface Tile {
  group?: PartitionGroup;
  children?: Tile[];
}

function getClusterArea(subtrees: RouterSubtree[]): number {
  return sumBy(subtrees, ({ children }) => Math.PI * getClusterRadius(children.length) ** 2);
}

function tileGroups(groups: PartitionGroup[], region: Box): (PartitionGroup & LayoutGroup)[] {
  const baseWeight =
    BASE_WEIGHT_FRACTION * sumBy(groups, ({ subtrees }) => getClusterArea(subtrees));
  const root = hierarchy<Tile>({ children: groups.map((group) => ({ group })) }).sum(({ group }) =>
    group ? baseWeight + getClusterArea(group.subtrees) : 0,
  );
  const { width, height } = getBoxSize(region);
  // Tiling a region of half the width favors wide tiles, in which titles and labels fit.
  const tiles = treemap<Tile>()
    .tile(treemapBinary)
    .size([(width + GROUP_GAP) / 2, height + GROUP_GAP])(root);
  return tiles.leaves().flatMap(({ data: { group }, x0, y0, x1, y1 }) => {
    const box = {
      minX: region.minX + 2 * x0,
      minY: region.minY + y0,
      maxX: region.minX + 2 * x1 - GROUP_GAP,
      maxY: region.minY + y1 - GROUP_GAP,
    };
    return group ? { ...group, box } : [];
  });
}

function estimateNodeScale(subtrees: RouterSubtree[], view: Box): number {
  const filledArea = FILL_FRACTION * getBoxArea(view);
  const labelArea = LABEL_AREA * subtrees.filter(({ isLabelRequired }) => isLabelRequired).length;
  const nodeArea = Math.max(filledArea - labelArea, filledArea / 2);
  const maxScale = getBoxSize(view).width >= MIN_TABLET_WIDTH ? MAX_NODE_SCALE : 1;
  return Math.min(Math.sqrt(nodeArea / getClusterArea(subtrees)), maxScale);
}

function hasRequiredLabels(subtrees: RouterSubtree[]): boolean {
  return subtrees.every(
    ({ router, isLabelRequired }) => !isLabelRequired || router.reservedLabel !== undefined,
  );
}

/** Retries at each of `labelWidths` while a label is missing. Returns false if a node does not fit. */
function layoutTile(
  tile: PartitionGroup & LayoutGroup,
  nodeScale: number,
  labelWidths: number[],
): boolean {
  const region = getGroupContentBox(tile.box);
  for (const maxLabelWidth of [Infinity, ...labelWidths]) {
    if (!layoutPartition(tile, region, nodeScale, maxLabelWidth)) return false;
    if (hasRequiredLabels(tile.subtrees)) break;
  }
  return true;
}

/**
 * Gives each partition a tile of `region`, and shrinks the nodes of all of them until they fit.
 * The first size depends on `view`, so that the row below `region` does not reduce it.
 */
export function layoutPartitions(
  groups: PartitionGroup[],
  region: Box,
  view: Box,
): { groups: LayoutGroup[]; nodeScale: number } {
  const tiles = tileGroups(groups, region);
  const subtrees = groups.flatMap((group) => group.subtrees);
  // With less than a label's area for each router, no retry can make space for the labels.
  const isTooDense = getBoxArea(view) < LABEL_AREA * subtrees.length;
  let nodeScale = estimateNodeScale(subtrees, view);
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt++) {
    const isLastLabelAttempt = isTooDense || attempt >= LABEL_ATTEMPT_COUNT;
    const labelWidths = isLastLabelAttempt && !isTooDense ? SHORTENED_LABEL_WIDTHS : [];
    const doNodesFit = tiles.every((tile) => layoutTile(tile, nodeScale, labelWidths));
    if (doNodesFit && (isLastLabelAttempt || hasRequiredLabels(subtrees))) break;
    nodeScale *= SHRINK_FACTOR;
  }
  return { groups: tiles.map(({ partition, box }) => ({ partition, box })), nodeScale };
}
