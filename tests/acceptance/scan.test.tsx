import { screen, within } from '@testing-library/react-native';
import { readSimulatedCapture } from '../../dev/replay/readCaptureFile';
import { pressScan, renderApp } from '../support/renderApp';

test('acceptance check 1: a first scan completes and draws 5 nodes with one leader', async () => {
  await renderApp({ capture: readSimulatedCapture('five-accessories') });

  await pressScan();

  expect(screen.getByText('Scan complete · 5 accessories')).toBeVisible();
  const graph = within(screen.getByLabelText('Mesh graph'));
  expect(graph.getAllByRole('button')).toHaveLength(5);
  expect(graph.getAllByTestId('leader-badge')).toHaveLength(1);
});

test('acceptance check 2: without Wi-Fi the scan is blocked and no scan is stored', async () => {
  const { storedEntries } = await renderApp({ network: 'cellular' });

  await pressScan();

  expect(screen.getByText(/Join the same network as your border routers/)).toBeVisible();
  expect([...storedEntries.keys()].filter((key) => key.startsWith('scan'))).toEqual([]);
});
