import { fireEvent, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createCapture } from '../../dev/homes/createCapture';
import { createBattery } from '../../dev/homes/demoAttributes';
import { createChainScript } from '../support/createChainScript';
import { renderScannedApp } from '../support/renderApp';
import { advanceTime, openTab, pressControl, pressScan, typeText } from '../support/userEvents';

function createHome({ plug = {}, sensor = {}, linkQuality = 3 } = {}) {
  return createCapture(
    createChainScript({
      plug: { room: 'Garage', ...plug },
      sensor: { room: 'Küche', ...sensor },
      linkQualities: [linkQuality],
    }),
  );
}

async function renderTab(tabName, homeOptions) {
  const app = await renderScannedApp({ capture: createHome(homeOptions) });
  await openTab(tabName);
  return app;
}

async function enterQuery(query) {
  typeText('Search by name or room', query);
  await advanceTime();
}

function getRow(name) {
  return within(screen.getByRole('button', { name }));
}

describe('Devices', () => {
  test('a row shows the room, role, signal and status', async () => {
    await renderTab('Devices');

    const row = getRow('Sensor');

    expect(row.getByText('Küche · Sleepy end device')).toBeVisible();
    expect(row.getByText('-60 dBm')).toBeVisible();
    expect(row.getByText('Online')).toBeVisible();
  });

  test('a search hides the other rows and their groups', async () => {
    await renderTab('Devices');

    await enterQuery(' KUCHE ');

    expect(screen.getByText('Sensor')).toBeVisible();
    expect(screen.queryByText('Plug')).toBeNull();
    expect(screen.queryByText('Other mesh nodes')).toBeNull();
  });

  test('a search without a match offers to show all devices', async () => {
    await renderTab('Devices');
    await enterQuery('sauna');

    await pressControl('Show all devices');

    expect(screen.getByText('Plug')).toBeVisible();
  });

  test('pull to refresh starts a scan', async () => {
    const { changeSettings } = await renderTab('Devices');
    await changeSettings({ capture: createHome({ sensor: { status: 'timeout' } }) });

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime();

    expect(getRow('Sensor').getByText('No response')).toBeVisible();
  });
});

describe('Batteries', () => {
  test('an unanswered accessory shows its last level with the date', async () => {
    const { changeSettings } = await renderTab('Batteries', {
      sensor: { attributes: createBattery(6, 'CR2032') },
    });
    await changeSettings({ capture: createHome({ sensor: { status: 'timeout' } }) });

    await pressScan();

    expect(getRow('Sensor').getByText('No response')).toBeVisible();
    expect(getRow('Sensor').getByText(/^Last known: 6% \(Today, \d/)).toBeVisible();
  });

  test('an empty <20% list mentions the unknown levels', async () => {
    await renderTab('Batteries');

    await pressControl('<20%', 'radio');

    expect(
      screen.getByText('1 accessory gave no level. Choose Unknown to see which.'),
    ).toBeVisible();
  });
});

describe('Faults', () => {
  test('a weak link says how many devices depend on it and where to add a router', async () => {
    await renderTab('Faults', { linkQuality: 1 });

    expect(screen.getByRole('heading', { name: 'Possible weak points' })).toBeVisible();
    expect(screen.getByText(/2 devices have no other known path/)).toBeVisible();
    expect(screen.getByText('Add a router between Plug (Garage) and Hub')).toBeVisible();
  });

  test('the tab badge counts a weak point and a reported fault', async () => {
    await renderTab('Faults', { linkQuality: 1, sensor: { attributes: { '0/51/5': [2] } } });

    expect(screen.getByLabelText('Faults, 2 to check')).toBeVisible();
  });

  test('a reported fault shows its name, or its number if it has none', async () => {
    await renderTab('Faults', { sensor: { attributes: { '0/51/5': [2], '0/51/6': [99] } } });

    expect(getRow('Sensor').getByText('Hardware fault: sensor Radio fault: code 99')).toBeVisible();
  });

  test('the all-clear state counts the accessories that do not report faults', async () => {
    await renderTab('Faults', { plug: { attributes: { '0/51/5': [] } } });

    expect(screen.getByText('No faults or weak points found')).toBeVisible();
    expect(
      screen.getByText(
        '1 accessory reports no faults. 1 accessory does not report faults, and could still have one.',
      ),
    ).toBeVisible();
  });

  test('a network that is down is explained once', async () => {
    await renderTab('Faults', { plug: { status: 'timeout' }, sensor: { status: 'timeout' } });

    expect(screen.getAllByText('The hub or the network is the likely cause')).toHaveLength(1);
    expect(screen.getByText('Garage · No response')).toBeVisible();
  });
});
