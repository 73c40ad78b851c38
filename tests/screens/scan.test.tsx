import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { mapAccessories, mergeCaptures } from '../../dev/homes/Capture';
import { createCapture } from '../../dev/homes/createCapture';
import { assignHome } from '../../dev/homes/createDemoHome';
import { createScenario } from '../../dev/homes/scenarios';
import * as layoutModule from '../../src/mesh/layout/layoutGraph';
import { createChainScript } from '../support/createChainScript';
import { renderApp, renderScannedApp } from '../support/renderApp';
import {
  advanceTime,
  openTab,
  pressControl,
  pressGraphNode,
  pressScan,
} from '../support/userEvents';

const capture = createCapture(createChainScript({ linkQualities: [2] }));

describe('a running scan', () => {
  test('shows how many accessories it has read', async () => {
    await renderScannedApp({ capture, latency: 'stalled' });

    expect(screen.getByText('0 of 2 accessories read')).toBeVisible();
  });

  test('ignores a second tap on Scan', async () => {
    const { transport } = await renderApp({ capture });
    const listAccessories = jest.spyOn(transport, 'listAccessories');
    const scanButton = screen.getByRole('button', { name: 'Scan' });

    fireEvent.press(scanButton);
    fireEvent.press(scanButton);
    await advanceTime();

    expect(listAccessories).toHaveBeenCalledTimes(1);
  });

  test('continues when the second tap of a double tap lands on Stop', async () => {
    await renderScannedApp({ capture, latency: 'stalled' });

    await pressControl('Stop');

    expect(screen.getByText('0 of 2 accessories read')).toBeVisible();
  });

  test('stays stopped when the second tap of a double tap lands on Scan', async () => {
    await renderScannedApp({ capture, latency: 'stalled' });
    await advanceTime(1000);
    await pressControl('Stop');

    await pressScan();

    expect(screen.queryByRole('button', { name: 'Stop' })).toBeNull();
  });

  test('leaves the stored scan unchanged when it is stopped', async () => {
    const { changeSettings, storedEntries } = await renderScannedApp({ capture });
    const expectedEntries = new Map(storedEntries);
    await changeSettings({ latency: 'stalled' });
    await pressScan();
    await advanceTime(1000);

    await pressControl('Stop');
    await changeSettings({ latency: 'instant' });

    expect(storedEntries).toEqual(expectedEntries);
  });

  test('keeps the screen awake until it ends', async () => {
    const { services, changeSettings } = await renderScannedApp({ capture, latency: 'stalled' });
    expect(services.phone.releaseWakeLock).not.toHaveBeenCalled();

    await changeSettings({ latency: 'instant' });

    expect(services.phone.releaseWakeLock).toHaveBeenCalledTimes(1);
  });

  test('stops in the background, and says why when the app returns', async () => {
    const { enterAppState } = await renderScannedApp({ capture, latency: 'stalled' });

    await enterAppState('background');
    await advanceTime(60_000);
    await enterAppState('active');

    expect(screen.getByText('No scan yet')).toBeVisible();
    expect(screen.getByText('The scan stopped because you left Meshglass.')).toBeOnTheScreen();
  });

  test('defers its message until an open sheet has closed', async () => {
    const { changeSettings } = await renderScannedApp({ capture });
    await changeSettings({ latency: 'stalled', disk: 'full' });
    await pressScan();
    await pressControl('Routers: 2');
    await changeSettings({ latency: 'instant' });
    await advanceTime(60_000);

    await pressControl('Close');

    expect(screen.getByText(/^Saving this scan failed/)).toBeOnTheScreen();
  });
});

describe('a scan that gives no graph', () => {
  test.each([
    ['no-accessories', 'No accessories in this home'],
    ['no-thread', 'No Thread accessories'],
    ['none-answered', 'No Thread accessory answered'],
  ])('of the %s home says "%s"', async (scenarioName, expectedTitle) => {
    await renderScannedApp({ capture: createScenario(scenarioName) });

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });

  test('links to system Settings when permission is denied', async () => {
    const { services } = await renderScannedApp({ capture, homeAccess: 'permissionDenied' });

    await pressControl('Open Settings');

    expect(services.phone.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('lists the border routers by network where the platform has no home data', async () => {
    await renderScannedApp({ capture, homeAccess: 'platformUnsupported' });

    expect(screen.getByText('Border routers on Home-4f2a')).toBeVisible();
  });

  test('announces the failure to VoiceOver', async () => {
    await renderScannedApp({ capture, network: 'cellular' });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Connect to Wi-Fi to scan',
    );
  });

  test('reports the failure over the earlier scan, which stays', async () => {
    const { changeSettings } = await renderScannedApp({ capture });
    await changeSettings({ homeAccess: 'homeUnavailable' });

    await pressScan();
    expect(screen.getByText('Home data is unavailable')).toBeOnTheScreen();
    await pressControl('OK');

    expect(screen.getByText('Hub is the leader')).toBeVisible();
  });
});

describe('after a restart', () => {
  test('the latest scan opens without Wi-Fi', async () => {
    const { storedEntries } = await renderScannedApp({ capture });
    screen.unmount();

    await renderApp({ network: 'cellular' }, storedEntries);

    expect(screen.getByText('Hub is the leader')).toBeVisible();
  });

  test('Scan uses the home that was chosen', async () => {
    const cabin = assignHome(
      createCapture({ nodes: [{ name: 'Heater', rloc16: 0x2000 }] }),
      'Cabin',
    );
    const twoHomes = mergeCaptures(capture, cabin);
    const { storedEntries } = await renderScannedApp({ capture: twoHomes });
    await pressControl('My Home, choose a home');
    await pressControl('Cabin', 'menuitem');
    screen.unmount();

    await renderApp({ capture: twoHomes }, storedEntries);
    await pressScan();

    expect(screen.getByText('Scan complete · 1 accessory')).toBeVisible();
  });
});

describe('the graph', () => {
  test('counts routers, children, border routers and weak points', async () => {
    await renderScannedApp({ capture });

    expect(
      screen.getAllByLabelText(/^[\w ]+: \d+$/).map(({ props }) => props.accessibilityLabel),
    ).toEqual(['Routers: 2', 'Children: 1', 'Border routers: 1', 'Weak points: 0']);
  });

  test('shows the border router count as unknown when discovery fails', async () => {
    await renderScannedApp({ capture, discovery: 'failed' });

    expect(screen.getByLabelText('Border routers: unknown')).toBeVisible();
  });

  test.each([
    ['split-partition', /may have split/, /Workshop hub/],
    ['two-networks', /separate Thread networks/, /Landing hub/],
  ])('of %s has a notice that names the hubs', async (scenarioName, noticeName, hubName) => {
    await renderScannedApp({ capture: createScenario(scenarioName) });

    await pressControl(noticeName);

    expect(screen.getByRole('button', { name: hubName })).toBeVisible();
  });

  test("highlights a device's likely path and names its weakest hop", async () => {
    await renderScannedApp({ capture });
    await pressGraphNode('Sensor');

    await pressControl('Show on graph');

    expect(screen.getByText('Weakest: Plug to Hub')).toBeVisible();
  });

  test('offers Scan when a scan without a mesh replaces a highlighted path', async () => {
    const { changeSettings } = await renderScannedApp({ capture });
    await pressGraphNode('Sensor');
    await pressControl('Show on graph');
    await changeSettings({ capture: mapAccessories(capture, () => ({ status: 'timeout' })) });

    await openTab('Devices');
    await pressScan();
    await openTab('Graph');

    expect(screen.getByRole('button', { name: 'Scan' })).toBeVisible();
  });

  test("opens a node on VoiceOver's double tap", async () => {
    await renderScannedApp({ capture });

    fireEvent(screen.getByRole('button', { name: /^Sensor,/ }), 'accessibilityTap');
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Sensor' })).toBeVisible();
  });

  test('recovers from a render error with the scan intact', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const layoutGraph = jest.spyOn(layoutModule, 'layoutGraph').mockImplementation(() => {
      throw new Error('Scripted render error');
    });
    await renderScannedApp({ capture });
    layoutGraph.mockRestore();
    consoleError.mockRestore();

    await pressControl('Back to the start');

    expect(screen.getByText('Hub is the leader')).toBeVisible();
  });
});
