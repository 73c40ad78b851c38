import { fireEvent, screen, within } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { createCapture } from '../../dev/homes/createCapture';
import { readSimulatedCapture } from '../../dev/replay/readCaptureFile';
import {
  openMenuItem,
  openTab,
  pressBack,
  pressControl,
  pressGraphNode,
  pressScan,
  renderApp,
  renderScannedApp,
} from '../support/renderApp';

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

test('acceptance check 3: a hub router is a weak point in Faults and has a red ring', async () => {
  const children = [1, 2, 3, 4].map((childId) => ({
    name: `Sensor ${childId}`,
    rloc16: 0x1000 + childId,
  }));
  const nodes = [{ name: 'Lamp', rloc16: 0x0400 }, { name: 'Plug', rloc16: 0x1000 }, ...children];
  await renderScannedApp({
    capture: createCapture({ nodes, routerLinks: [[0x1000, 0x0400, 1, 2]] }),
  });
  expect(screen.getByTestId('weak-point-ring:Plug').props.stroke.payload).toBe(
    processColor('#D93636'),
  );

  await openTab('Faults');

  expect(screen.getByRole('button', { name: /Many devices rely on one router/ })).toHaveTextContent(
    /Plug/,
  );
});

test('acceptance check 12: a nickname shows in the graph and in the exported JSON', async () => {
  const nodes = [
    { name: 'Plug', rloc16: 0x1000 },
    { name: 'Other', rloc16: 0x1049, type: 'foreign' },
  ];
  const { services } = await renderScannedApp({ capture: createCapture({ nodes }), tier: 'pro' });
  const shareJsonFile = jest.spyOn(services, 'shareJsonFile');
  await pressGraphNode('Child 0x1049');

  await pressControl('Nickname');
  fireEvent.changeText(screen.getByDisplayValue(''), 'Hall sensor');
  await pressControl('Save');
  await pressBack();
  await openMenuItem('Export');

  const graph = within(screen.getByLabelText('Mesh graph'));
  expect(graph.getByText('Hall sensor', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(JSON.parse(shareJsonFile.mock.calls[0][1]).devices).toContainEqual(
    expect.objectContaining({ rloc16: 0x1049, nickname: 'Hall sensor' }),
  );
});
