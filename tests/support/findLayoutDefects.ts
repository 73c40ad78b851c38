import { describeLayout } from '../../dev/replay/describeLayout';

// These checks share no geometry with the layout that they test.

function getDistanceToLabel({ x, y }, label) {
  return Math.hypot(
    Math.max(label.x - x, 0, x - label.x - label.width),
    Math.max(label.y - y, 0, y - label.y - label.height),
  );
}

function doNodesOverlap(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y) < first.radius + second.radius;
}

function doLabelsOverlap(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function listPairs(description, firstItems, secondItems, isDefect) {
  return firstItems.flatMap((first) =>
    secondItems
      .filter((second) => first !== second && isDefect(first, second))
      .map((second) => `${description}: ${first.deviceKey}, ${second.deviceKey}`),
  );
}

/** Lists overlaps, items outside the view, small labels, and missing leader or router labels. */
export function findLayoutDefects(snapshot, size) {
  const { nodes, labels } = describeLayout(snapshot, size);
  const nodeBoxes = nodes.map(({ deviceKey, x, y, radius }) => ({
    deviceKey,
    x: x - radius,
    y: y - radius,
    width: 2 * radius,
    height: 2 * radius,
  }));
  const isInView = ({ x, y, width, height }) =>
    x >= 0 && y >= 0 && x + width <= size.width && y + height <= size.height;
  const routers = snapshot.devices.filter(({ role }) => role === 'router' || role === 'leader');
  const unlabelledRouters = routers
    .filter(({ role }) => role === 'leader' || routers.length <= 16)
    .filter(({ deviceKey }) => !labels.some((label) => label.deviceKey === deviceKey));
  const listItems = (description, items) =>
    items.map(({ deviceKey }) => `${description}: ${deviceKey}`);

  return [
    ...listPairs('node over node', nodes, nodes, doNodesOverlap),
    ...listPairs('label over label', labels, labels, doLabelsOverlap),
    ...listPairs(
      'label over node',
      nodes,
      labels,
      (node, label) => getDistanceToLabel(node, label) < node.radius,
    ),
    ...listItems(
      'outside the view',
      [...nodeBoxes, ...labels].filter((box) => !isInView(box)),
    ),
    ...listItems(
      'label under 11 pt',
      labels.filter(({ fontSize }) => fontSize < 11),
    ),
    ...listItems('no label', unlabelledRouters),
  ];
}
