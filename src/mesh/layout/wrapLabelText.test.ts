import { wrapLabelText } from './wrapLabelText';

test.each([
  ['a short name on one line', 'Hall plug', ['Hall plug']],
  ['a longer name into even lines', 'Living room ceiling light', ['Living room', 'ceiling light']],
  [
    'only the end of a very long name',
    'Hall plug behind the north-facing window',
    ['Hall plug behind', 'the north-facin…'],
  ],
  ['a long name without spaces', 'Wohnzimmerdeckenleuchte', ['Wohnzimmerd…']],
  ['wide characters sooner', '客厅天花板灯带北侧窗户', ['客厅天花板灯…']],
])('fits %s', (_description, text, expectedLines) => {
  expect(wrapLabelText(text, 11, 98).lines).toEqual(expectedLines);
});
