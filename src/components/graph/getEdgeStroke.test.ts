import { LIGHT_THEME } from '../../constants/theme';
import { getEdgeStroke } from './getEdgeStroke';

test.each([
  [3, 'solid green', '#1A9450', undefined],
  [2, 'dashed yellow', '#B98300', [5.2, 5.2]],
  [1, 'dotted red', '#D93636', [0.8, 4.4]],
  [0, 'dotted red', '#D93636', [0.8, 4.4]],
  [null, 'solid grey', '#8797A1', undefined],
])('a link of quality %p is %s', (quality, _description, stroke, strokeDasharray) => {
  expect(getEdgeStroke(LIGHT_THEME, quality, 2)).toMatchObject({ stroke, strokeDasharray });
});
