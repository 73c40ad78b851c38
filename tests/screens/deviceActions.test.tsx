import { fireEvent, screen } from '@testing-library/react-native';
import { TIME_ZONE_FEATURE } from '../../dev/homes/demoSettings';
import { renderAccessory } from '../support/renderAccessory';
import {
  advanceTime,
  pressControl,
  pressControlTwice,
  pressGraphNode,
  saveNickname,
  swipeBack,
} from '../support/userEvents';

const IDENTIFY_LIGHT = { '1/29/1': [3], '1/3/1': 1 };
const DRIFTED_CLOCK = { '0/56/0': { driftSec: -300 } };

test('scanning and opening Device, Time sync and Configure sends no write or command', async () => {
  const app = await renderAccessory({ ...IDENTIFY_LIGHT, ...DRIFTED_CLOCK, '1/6/16387': 0 });

  await pressControl('Time sync');
  await pressControl('Close');
  await pressControl('Configure');
  await advanceTime(60_000);

  expect(screen.getByText('Power-on behavior')).toBeVisible();
  expect(app.writeAttribute).not.toHaveBeenCalled();
  expect(app.invokeCommand).not.toHaveBeenCalled();
  expect(app.identifyAccessory).not.toHaveBeenCalled();
});

test('a device that is opened from History offers no write', async () => {
  await renderAccessory(IDENTIFY_LIGHT, { tier: 'pro' });
  await swipeBack('Identify');

  await pressControl(/^History/);
  await pressControl(/^Today/);
  await pressGraphNode('Lamp');

  expect(screen.getByText(/open it from the latest scan/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /Identify|Time sync|Configure/ })).toBeNull();
});

describe('Identify', () => {
  test.each([
    [0, '15 s'],
    [4000, '11 s'],
    [15_000, 'Identify'],
  ])('after %i ms its tile shows "%s"', async (elapsedMs, expectedText) => {
    await renderAccessory(IDENTIFY_LIGHT);

    await pressControl('Identify');
    await advanceTime(elapsedMs);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('warns when the accessory has no indicator', async () => {
    await renderAccessory({ ...IDENTIFY_LIGHT, '1/3/1': 0 });

    await pressControl('Identify');

    expect(screen.getByText('You may not see anything')).toBeVisible();
  });

  test('says when the accessory did not answer', async () => {
    await renderAccessory(IDENTIFY_LIGHT, { writeOutcome: 'unreachable' });

    await pressControl('Identify');

    expect(screen.getByText(/The accessory did not answer/)).toBeVisible();
  });

  test('is disabled without support, and a tap shows why', async () => {
    await renderAccessory({});

    await pressControl('Identify');

    expect(screen.getByRole('button', { name: 'Identify' })).toBeDisabled();
    expect(screen.getByText('This accessory does not support Identify.')).toBeVisible();
  });
});

describe('Time sync', () => {
  test('offers Apply for a clock that is not set', async () => {
    await renderAccessory({ '0/56/0': null, '0/56/1': 0 });

    await pressControl('Time sync');

    expect(screen.getByText('Clock not set')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Apply' })).toBeEnabled();
  });

  test('says when the accessory has no clock', async () => {
    await renderAccessory({});

    await pressControl('Time sync');

    expect(screen.getByText('No clock to set')).toBeVisible();
  });

  test('says that Apply also sends the time zone', async () => {
    await renderAccessory({ ...DRIFTED_CLOCK, ...TIME_ZONE_FEATURE });

    await pressControl('Time sync');

    expect(screen.getByText(/Apply also sends your phone’s time zone/)).toBeVisible();
  });

  test('returns to the device when Close is tapped twice', async () => {
    await renderAccessory(DRIFTED_CLOCK);
    await pressControl('Time sync');

    await pressControlTwice('Close');

    expect(screen.getByRole('heading', { name: 'Lamp' })).toBeVisible();
  });

  test('reports a failure that arrives after the sheet was closed', async () => {
    const { changeSettings } = await renderAccessory(DRIFTED_CLOCK, { writeOutcome: 'refused' });
    await pressControl('Time sync');
    await changeSettings({ latency: 'stalled' });
    await pressControl('Apply');
    await pressControl('Close');

    await changeSettings({ latency: 'instant' });

    expect(screen.getByText('Time sync: Could not set the clock.')).toBeOnTheScreen();
  });

  test('shows a refused time with the remaining drift, and records it as not applied', async () => {
    const { readRows } = await renderAccessory(DRIFTED_CLOCK, { writeOutcome: 'refused' });
    await pressControl('Time sync');

    await pressControl('Apply');

    expect(screen.getByText(/The accessory refused the time/)).toBeVisible();
    expect(screen.getByText('−300 s')).toBeVisible();
    expect(await readRows('timeSyncRecords')).toMatchObject([{ appliedAt: null }]);
  });
});

describe('Nickname', () => {
  test('saves a trimmed nickname, and the header keeps the original name', async () => {
    await renderAccessory({});

    await saveNickname('  Desk light ');

    expect(screen.getByRole('heading', { name: 'Desk light' })).toBeVisible();
    expect(screen.getByText('Nickname for Lamp')).toBeVisible();
  });

  test('removes a nickname', async () => {
    await renderAccessory({});
    await saveNickname('Desk light');

    await pressControl('Nickname');
    await pressControl('Remove');

    expect(screen.getByRole('heading', { name: 'Lamp' })).toBeVisible();
  });

  test.each([
    ['   ', 'Enter a nickname.'],
    ['a'.repeat(41), 'Use at most 40 characters. This has 41.'],
  ])('refuses %j', async (text, expectedMessage) => {
    await renderAccessory({});

    await saveNickname(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('keeps the typed text when the save fails', async () => {
    const { changeSettings } = await renderAccessory({});
    await changeSettings({ disk: 'full' });

    await saveNickname('Desk light');

    expect(screen.getByText(/^The change could not be saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Desk light')).toBeOnTheScreen();
  });

  test('keeps the typed text after a tap outside', async () => {
    await renderAccessory({});
    await pressControl('Nickname');
    fireEvent.changeText(screen.getByDisplayValue(''), 'Desk light');

    await pressControl('Close dialog');
    await advanceTime(1000);

    expect(screen.getByDisplayValue('Desk light')).toBeOnTheScreen();
  });
});
