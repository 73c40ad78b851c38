import { fireEvent, screen } from '@testing-library/react-native';
import { HomeError } from '../../src/services/home/HomeError';
import { renderAccessory } from '../support/renderAccessory';
import { pressControl, pressControlTwice, swipeBack, typeText } from '../support/userEvents';

const FADE_TIME = { '1/8/16': 10 };

async function openConfigure(attributes) {
  const app = await renderAccessory(attributes);
  await pressControl('Configure');
  return app;
}

async function editFadeTime(fakeSettings = {}) {
  const app = await openConfigure(FADE_TIME);
  await app.changeSettings(fakeSettings);
  typeText('Fade time', '2,5');
  return app;
}

function listWrittenValues(writeAttribute) {
  return writeAttribute.mock.calls.map(([, , { value = null }]) => value);
}

test('shows a skeleton until the settings arrive', async () => {
  const { changeSettings } = await renderAccessory(FADE_TIME);
  await changeSettings({ latency: 'stalled' });

  await pressControl('Configure');

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('says when there is nothing to configure', async () => {
  await openConfigure({});

  expect(screen.getByText('Nothing to configure')).toBeVisible();
});

test('reads the settings again after Try again', async () => {
  const { transport } = await renderAccessory(FADE_TIME);
  jest.spyOn(transport, 'readAttributes').mockRejectedValueOnce(new HomeError('timeout', ''));
  await pressControl('Configure');

  await pressControl('Try again');

  expect(screen.getByLabelText('Fade time')).toHaveDisplayValue('1');
});

test.each([
  ['Off', 0, null],
  ['Previous', null, 0],
])('writes %s as %j', async (label, expectedValue, currentValue) => {
  const { writeAttribute } = await openConfigure({ '1/6/16387': currentValue });

  await pressControl(label, 'radio');
  await pressControl('Apply');

  expect(listWrittenValues(writeAttribute)).toEqual([expectedValue]);
});

test('steps a custom brightness down from 100%', async () => {
  await openConfigure({ '1/8/16384': null });

  await pressControl('Custom', 'radio');
  await pressControl('Decrease Power-on brightness');

  expect(screen.getByLabelText('Power-on brightness')).toHaveDisplayValue('95');
});

test('writes a toggle as 1', async () => {
  const { writeAttribute } = await openConfigure({ '1/516/2': 0 });

  await pressControl('Hide schedule menu', 'switch');
  await pressControl('Apply');

  expect(listWrittenValues(writeAttribute)).toEqual([1]);
});

test('offers a keyboard with a minus key for the calibration', async () => {
  await openConfigure({ '1/513/16': 0 });

  expect(screen.getByLabelText('Calibration')).toHaveProp(
    'keyboardType',
    'numbers-and-punctuation',
  );
});

test('names the deadband of a setpoint that is too close, and does not write it', async () => {
  const attributes = { '1/513/18': 2000, '1/513/17': 2400, '1/513/25': 25, '1/516/0': 0 };
  const { writeAttribute } = await openConfigure(attributes);

  typeText('Heat to', '23');
  await pressControl('Apply');

  expect(
    screen.getByText('Keep this at least 2.5 °C below the cooling temperature of 24 °C.'),
  ).toBeVisible();
  expect(writeAttribute).not.toHaveBeenCalled();
});

test('writes once when Apply is tapped twice', async () => {
  const { writeAttribute } = await editFadeTime({ latency: 'stalled' });

  fireEvent.press(screen.getByRole('button', { name: 'Apply' }));
  await pressControl('Apply');

  expect(screen.getByText('Applying')).toBeVisible();
  expect(listWrittenValues(writeAttribute)).toEqual([25]);
});

test('keeps the screen awake until a write ends', async () => {
  const { services, changeSettings } = await editFadeTime({ latency: 'stalled' });
  await pressControl('Apply');
  services.phone.releaseWakeLock.mockClear();

  await changeSettings({ latency: 'instant' });

  expect(services.phone.releaseWakeLock).toHaveBeenCalledTimes(1);
});

test('shows the accessory’s reason for a refusal', async () => {
  await editFadeTime({ writeOutcome: 'refused' });

  await pressControl('Apply');

  expect(screen.getByText(/refused: it does not accept this value/)).toBeVisible();
});

test('keeps the value for a retry when the accessory is unreachable', async () => {
  const { changeSettings, readRows } = await editFadeTime({ writeOutcome: 'unreachable' });
  await pressControl('Apply');
  expect(screen.getByText(/The accessory did not answer/)).toBeVisible();

  await changeSettings({ writeOutcome: 'success' });
  await pressControl('Apply');

  expect(await readRows('configChanges')).toMatchObject([
    { newValue: 25, status: 'failed' },
    { newValue: 25, status: 'applied' },
  ]);
});

test('says when an accepted value is not read back', async () => {
  const { writeAttribute } = await editFadeTime();
  writeAttribute.mockResolvedValue(undefined);

  await pressControl('Apply');

  expect(screen.getByText('Not kept')).toBeVisible();
});

test('says when an applied change could not be recorded', async () => {
  await editFadeTime({ disk: 'full' });

  await pressControl('Apply');

  expect(screen.getByText('Applied')).toBeVisible();
  expect(screen.getByText(/No record of this could be saved/)).toBeOnTheScreen();
});

test('keeps a pending change after Keep editing', async () => {
  await editFadeTime();

  await swipeBack('Fade time');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Fade time')).toHaveDisplayValue('2,5');
});

test('leaves without a write after Discard', async () => {
  const { writeAttribute } = await editFadeTime();

  await swipeBack('Fade time');
  await pressControl('Discard');

  expect(screen.queryByText('Fade time')).toBeNull();
  expect(writeAttribute).not.toHaveBeenCalled();
});

test('returns to the device when Discard is tapped twice', async () => {
  await editFadeTime();
  await swipeBack('Fade time');

  await pressControlTwice('Discard');

  expect(screen.getByRole('button', { name: 'Configure' })).toBeVisible();
});

test('leaves without a prompt once the changes are applied', async () => {
  await editFadeTime();
  await pressControl('Apply');

  await swipeBack('Fade time');

  expect(screen.getByRole('button', { name: 'Configure' })).toBeVisible();
});

test('finishes and records a write after the screen is left', async () => {
  const { changeSettings, readRows } = await editFadeTime({ latency: 'stalled' });
  await pressControl('Apply');

  await swipeBack('Fade time');
  await pressControl('Leave');
  await changeSettings({ latency: 'instant' });

  expect(await readRows('configChanges')).toMatchObject([{ status: 'applied' }]);
});
