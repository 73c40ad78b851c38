import { fireEvent, screen } from '@testing-library/react-native';
import { assignHome } from '../../dev/homes/createDemoHome';
import { createBattery } from '../../dev/homes/demoAttributes';
import { createHistoryEntries, listStoredScanIds } from '../support/createHistoryEntries';
import { createSmallHome, PLUG_CHILD_RLOC16 } from '../support/createSmallHome';
import { renderApp } from '../support/renderApp';
import { renderComparison, selectScans } from '../support/renderComparison';
import { advanceTime, pressControl, pressScan } from '../support/userEvents';

async function renderAppWithHistory(scanCount) {
  const { entries, scanIds } = await createHistoryEntries(scanCount);
  const readEntry = jest.spyOn(entries, 'get');
  const app = await renderApp({ tier: 'pro', capture: createSmallHome() }, entries);
  return { ...app, scanIds, readEntry };
}

async function openHistory(scanCount) {
  const app = await renderAppWithHistory(scanCount);
  await pressControl('History');
  return app;
}

function listRows() {
  return screen.getAllByRole('button', { name: /\d accessories/ });
}

async function fireRowEvent(rowIndex, ...event) {
  fireEvent(listRows()[rowIndex], ...event);
  await advanceTime();
}

function deleteRowWithScreenReader(rowIndex) {
  return fireRowEvent(rowIndex, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

describe('History', () => {
  test('starts a scan from its empty state and then lists it with its date and counts', async () => {
    await openHistory(0);

    await pressControl('Scan now');
    await pressControl('History');

    expect(listRows()[0]).toHaveTextContent(/^Today, .*No weak points.*2 accessories/);
  });

  test('reads only the index and the latest of 200 scans, launch included', async () => {
    const { readEntry, scanIds } = await openHistory(200);

    expect(readEntry.mock.calls.flat().filter((key) => key.startsWith('scan'))).toEqual([
      'scanIndex',
      `scan:${scanIds[0]}`,
    ]);
  });

  test.each([
    ['Delete oldest', false],
    ['Keep oldest', true],
  ])('applies "%s" when a scan exceeds the limit', async (label, isOldestStored) => {
    const { storedEntries, scanIds } = await renderAppWithHistory(200);
    await pressScan();

    await pressControl(label);

    expect(storedEntries.has(`scan:${scanIds[199]}`)).toBe(isOldestStored);
    expect(screen.queryByText('History is full')).toBeNull();
  });

  test('replaces the first selection with a third', async () => {
    await openHistory(3);

    selectScans(1, 0, 2);

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
    expect(screen.getAllByRole('checkbox')[1]).not.toBeChecked();
  });

  test('disables Compare when a selected scan is deleted', async () => {
    await openHistory(3);
    selectScans(0, 1);

    await deleteRowWithScreenReader(1);

    expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
  });

  test('deletes the scan whose Delete button was revealed', async () => {
    const { storedEntries, scanIds } = await openHistory(3);

    await fireRowEvent(1, 'longPress');
    await pressControl('Delete');

    expect(listStoredScanIds(storedEntries)).toEqual([scanIds[0], scanIds[2]]);
    expect(listRows()).toHaveLength(2);
  });

  test('adds the latest scan back after it was deleted', async () => {
    await openHistory(2);
    await deleteRowWithScreenReader(0);

    await pressControl('Add latest scan');

    expect(listRows()).toHaveLength(2);
  });

  test('loads the scans on Try again after storage could not be listed', async () => {
    const { entries } = await createHistoryEntries(2);
    const listKeys = jest.spyOn(entries, 'keys').mockImplementation(() => {
      throw new Error('Scripted failure');
    });
    await renderApp({ tier: 'pro' }, entries);
    await pressControl('History');
    listKeys.mockRestore();

    await pressControl('Try again');

    expect(listRows()).toHaveLength(2);
  });

  test('locks when the store reports a refund while it is open', async () => {
    const { storedEntries } = await renderAppWithHistory(1);
    screen.unmount();
    const app = await renderApp({ tier: 'free', latency: 'stalled' }, storedEntries);
    await pressControl('History');

    await app.changeSettings({ latency: 'instant' });

    expect(screen.getByText('History is locked')).toBeVisible();
  });
});

describe('a saved scan', () => {
  test('exports itself instead of the latest scan', async () => {
    const { services, scanIds } = await openHistory(2);
    const shareJsonFile = jest.spyOn(services, 'shareJsonFile');
    await fireRowEvent(1, 'press');

    await pressControl('Export');

    expect(JSON.parse(shareJsonFile.mock.calls[0][1]).scan.id).toBe(scanIds[1]);
  });

  test('says that it is damaged and can be deleted on its own', async () => {
    const { storedEntries, scanIds } = await openHistory(2);
    storedEntries.set(`scan:${scanIds[1]}`, '{');

    await fireRowEvent(1, 'press');
    expect(screen.getByText('This scan could not be opened')).toBeVisible();

    await pressControl('Delete this scan');
    expect(listStoredScanIds(storedEntries)).toEqual([scanIds[0]]);
  });
});

describe('Compare', () => {
  const sensor = { name: 'Sensor', rloc16: PLUG_CHILD_RLOC16 };

  test('says that nothing changed', async () => {
    await renderComparison(createSmallHome(), createSmallHome());

    expect(screen.getByText('Nothing changed')).toBeVisible();
  });

  test('notes that the scans are of different homes', async () => {
    await renderComparison(
      assignHome(createSmallHome(), 'Flat'),
      assignHome(createSmallHome(), 'Cabin'),
    );

    expect(screen.getByText('These scans are of different homes')).toBeVisible();
  });

  test('groups the changes under a heading for each kind', async () => {
    await renderComparison(
      createSmallHome({ ...sensor, attributes: createBattery(15, 'AA') }),
      createSmallHome({
        ...sensor,
        parentQuality: 1,
        attributes: { ...createBattery(4, 'AA'), '0/51/5': [2] },
      }),
    );

    expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
      'Link quality',
      'Battery drops',
      'Faults',
    ]);
  });

  test('opens a removed device from the older scan', async () => {
    await renderComparison(createSmallHome(sensor), createSmallHome());

    await pressControl(/Sensor/);

    expect(screen.getByRole('heading', { name: 'Sensor' })).toBeVisible();
  });

  test('says that one of its scans is damaged', async () => {
    const { storedEntries, scanIds } = await openHistory(2);
    storedEntries.set(`scan:${scanIds[1]}`, '{');
    selectScans(0, 1);

    await pressControl('Compare');

    expect(screen.getByText('This scan could not be opened')).toBeVisible();
  });
});
