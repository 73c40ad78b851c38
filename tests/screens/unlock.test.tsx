import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createSmallHome } from '../support/createSmallHome';
import { renderApp, renderScannedApp } from '../support/renderApp';
import { openMenuItem, pressControl } from '../support/userEvents';

const BUY_LABEL = 'Buy for $6.99';

async function openUnlockSheet(fakeSettings = {}) {
  const app = await renderScannedApp({ capture: createSmallHome(), ...fakeSettings });
  await pressControl('History');
  return app;
}

function querySheet() {
  return screen.queryByText('Pay once. No subscription.');
}

describe('Unlock sheet', () => {
  test('continues to History, which holds the current scan, after a purchase', async () => {
    await openUnlockSheet();

    await pressControl(BUY_LABEL);

    expect(querySheet()).toBeNull();
    expect(screen.getByText(/^1 of 200 saved/)).toBeVisible();
  });

  test('shows no error after a cancelled purchase', async () => {
    await openUnlockSheet({ billingOutcome: 'cancelled' });

    await pressControl(BUY_LABEL);

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
    expect(screen.queryByText(/did not finish/)).toBeNull();
  });

  test('says that a purchase is pending, and continues when it is approved', async () => {
    const app = await openUnlockSheet({ billingOutcome: 'pending' });

    await pressControl(BUY_LABEL);
    expect(screen.getByText('Waiting for approval')).toBeVisible();

    await app.changeSettings({ tier: 'pro' });
    expect(screen.getByText(/^1 of 200 saved/)).toBeVisible();
  });

  test('disables Buy and keeps Restore without a price', async () => {
    await openUnlockSheet({ billingOutcome: 'storeUnreachable' });

    expect(screen.getByText('The store could not be reached')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeEnabled();
  });

  test('loads the price again on Try again', async () => {
    const app = await openUnlockSheet({ billingOutcome: 'storeUnreachable' });
    await app.changeSettings({ billingOutcome: 'success' });

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });

  test.each([
    [BUY_LABEL, 'storeUnreachable', 'The purchase did not finish'],
    ['Restore purchase', 'storeUnreachable', 'Restore did not finish'],
    ['Restore purchase', 'success', 'No purchase found'],
  ])(
    'answers "%s" under billingOutcome=%s with "%s"',
    async (label, billingOutcome, expectedText) => {
      const app = await openUnlockSheet();
      await app.changeSettings({ billingOutcome });

      await pressControl(label);

      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );

  test('announces a result to VoiceOver', async () => {
    await openUnlockSheet();

    await pressControl('Restore purchase');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^No purchase found\./),
    );
  });

  test('reports a failure that arrives after it was closed', async () => {
    const app = await openUnlockSheet();
    await app.changeSettings({ latency: 'stalled', billingOutcome: 'storeUnreachable' });
    await pressControl(BUY_LABEL);
    await pressControl('Close');

    await app.changeSettings({ latency: 'instant' });

    expect(screen.getByText(/^The purchase did not finish\./)).toBeOnTheScreen();
  });

  test('does not sell Pro where no scan can succeed', async () => {
    await renderApp({ homeAccess: 'platformUnsupported' });

    await pressControl('History');

    expect(screen.getByText('Pro is not sold on this phone')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Buy/ })).toBeNull();
  });
});

test('Settings shows Pro as unlocked after Restore purchase', async () => {
  const { services } = await renderApp();
  jest.spyOn(services.billing, 'restore').mockResolvedValue(true);
  await openMenuItem('Settings');

  await pressControl(/Restore purchase/);

  expect(screen.getByText('Pro is unlocked')).toBeVisible();
});

describe('Export', () => {
  /** The share sheet stays open until `closeShareSheet` is called. */
  async function startExport(tier) {
    const { services } = await renderScannedApp({ capture: createSmallHome(), tier });
    let resolveShare;
    const shareJsonFile = jest
      .spyOn(services, 'shareJsonFile')
      .mockReturnValue(new Promise((resolve) => (resolveShare = resolve)));
    await openMenuItem('Export');
    return { shareJsonFile, closeShareSheet: () => act(async () => resolveShare()) };
  }

  test('shares after a purchase, and dismisses the Unlock sheet only afterwards', async () => {
    const { shareJsonFile, closeShareSheet } = await startExport('free');

    await pressControl(BUY_LABEL);
    expect(shareJsonFile).toHaveBeenCalledTimes(1);
    expect(querySheet()).toBeVisible();

    await closeShareSheet();
    expect(querySheet()).toBeNull();
  });

  test('ignores a second tap while the share sheet is open', async () => {
    const { shareJsonFile } = await startExport('pro');

    await openMenuItem('Export');

    expect(shareJsonFile).toHaveBeenCalledTimes(1);
  });

  test('says so when the file cannot be written', async () => {
    const app = await renderScannedApp({ capture: createSmallHome(), tier: 'pro' });
    await app.changeSettings({ disk: 'full' });

    await openMenuItem('Export');

    expect(screen.getByText(/^The scan could not be exported/)).toBeOnTheScreen();
  });
});

test.each([
  ['Export', /^There is no scan to export/],
  ['AI Diagnose', 'No scan to analyze'],
])('%s says so when there is no scan', async (menuItem, expectedText) => {
  await renderApp({ tier: 'pro' });

  await openMenuItem(menuItem);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
