import { findTappedNode } from './findTappedNode';

const ROUTER = { x: 0, y: 0, radius: 17 };
const CHILD = { x: 30, y: 0, radius: 5 };
const CHILD_LABEL = { x: 20, y: 40, width: 60, height: 14, node: CHILD };

test.each([
  ['22 pt from a child dot', { x: 52, y: 0 }, CHILD],
  ['23 pt from a child dot', { x: 53, y: 0 }, undefined],
  ["inside a router but nearer a child's center", { x: 16, y: 0 }, ROUTER],
  ['on a label', { x: 70, y: 45 }, CHILD],
])('resolves a tap %s', (_description, point, expectedNode) => {
  expect(findTappedNode([ROUTER, CHILD], [CHILD_LABEL], point)).toBe(expectedNode);
});
