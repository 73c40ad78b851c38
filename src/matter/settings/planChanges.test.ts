import { decodeTestSettings } from '../../../tests/support/decodeTestSettings';
import { planChanges } from './planChanges';

const HOLD_TIME = { '1/1030/3': 30, '1/1030/4': { 0: 1, 1: 3600 } };
const SETPOINTS = { '1/513/18': 2000, '1/513/17': 2400, '1/513/25': 25 };

/** Plans an edit of the first attribute in `attributes`. */
function planEdit(attributes, draft) {
  const [attribute] = Object.keys(attributes);
  const { changes, errors } = planChanges(decodeTestSettings(attributes), { [attribute]: draft });
  return { newValues: changes.map(({ newValue }) => newValue), error: errors.get(attribute)?.type };
}

test.each([
  ['2.5', { '1/8/16': 10 }, 25],
  [' 2,5 ', { '1/8/16': 10 }, 25],
  ['.3', { '1/8/16': 10 }, 3],
  ['4.', { '1/8/16': 10 }, 40],
  ['-0', { '1/8/16': 10 }, 0],
  ['6553.5', { '1/8/16': 10 }, 65_535],
  ['-1.5', { '1/513/16': 0 }, -15],
  ['−1,5', { '1/513/16': 0 }, -15],
  ['+1', { '1/513/16': 0 }, 10],
  ['21.66', { '1/513/18': 2000 }, 2166],
  ['90', { '1/513/18': 2000, '1/513/4': 3221, '1/516/0': 1 }, 3221],
  ['100', { '1/8/16384': null }, 254],
  ['2700', { '1/768/16400': null }, 370],
  ['10', { '1/128/0': 6, '1/128/1': 10 }, 9],
  [null, { '1/6/16387': 0 }, null],
  [0, { '1/8/16384': 100 }, 0],
])('converts %j for %j to %j', (draft, attributes, expectedValue) => {
  expect(planEdit(attributes, draft)).toEqual({ newValues: [expectedValue] });
});

test.each([
  ['3601', 'range'],
  ['0', 'range'],
  ['-5', 'range'],
  [3601, 'range'],
  ['2.5', 'resolution'],
  ['', 'notNumber'],
  ['1e2', 'notNumber'],
  ['0x10', 'notNumber'],
  ['Infinity', 'notNumber'],
  ['1.2.3', 'notNumber'],
  ['1,000', 'thousandsSeparator'],
  ['+1,000', 'thousandsSeparator'],
  ['1.000', 'thousandsSeparator'],
  ['1 000', 'thousandsSeparator'],
  [null, 'unknownOption'],
])('rejects the hold time %j as %s', (draft, expectedError) => {
  expect(planEdit(HOLD_TIME, draft)).toEqual({ newValues: [], error: expectedError });
});

test('rejects a value that is not in the enum list', () => {
  expect(planEdit({ '1/6/16387': 0 }, 3)).toEqual({ newValues: [], error: 'unknownOption' });
});

test('treats the retyped quantity of a rounded value as unchanged', () => {
  expect(planEdit({ '1/8/16384': 202 }, '80')).toEqual({ newValues: [] });
});

test('does not treat an empty field as Previous', () => {
  expect(planEdit({ '1/8/16384': null }, '').error).toBe('notNumber');
});

test('ignores an unedited value that is out of range', () => {
  const attributes = { '1/6/16387': 0, '1/768/16400': 0, '1/768/16395': 153, '1/768/16396': 454 };

  expect(planEdit(attributes, 1)).toEqual({ newValues: [1] });
});

test('rejects a setpoint inside the deadband', () => {
  expect(planEdit(SETPOINTS, '23')).toEqual({ newValues: [], error: 'deadband' });
});

test('accepts a setpoint exactly one deadband from the other', () => {
  expect(planEdit(SETPOINTS, '21.5')).toEqual({ newValues: [2150] });
});

test('accepts a setpoint while both are reported as null', () => {
  const attributes = { ...SETPOINTS, '1/513/18': null, '1/513/17': null };

  expect(planEdit(attributes, '23')).toEqual({ newValues: [2300] });
});

test.each([
  ['cooling first when both rise', '25', '28', ['1/513/17', '1/513/18']],
  ['heating first when both fall', '15', '18', ['1/513/18', '1/513/17']],
])('writes %s', (_description, heating, cooling, expectedOrder) => {
  const drafts = { '1/513/18': heating, '1/513/17': cooling };

  const { changes } = planChanges(decodeTestSettings(SETPOINTS), drafts);

  expect(changes.map(({ attribute }) => attribute)).toEqual(expectedOrder);
});
