import { createDevice } from '../../../tests/support/createDevice';
import { findLabelPlacement } from './findLabelPlacement';
import { ObstacleIndex } from './ObstacleIndex';

test('a leader in the bottom left corner is labelled above its crown', () => {
  const device = createDevice('Living room ceiling light', { role: 'leader' });
  const leader = { device, x: 10, y: 190, radius: 8, isWeakPoint: false };
  const obstacles = new ObstacleIndex({ minX: 0, minY: 0, maxX: 200, maxY: 200 }, []);
  obstacles.addNodes([leader]);

  expect(findLabelPlacement(leader, obstacles, { isRequired: true })).toMatchObject({
    direction: { x: 1, y: -1 },
  });
});
