import { screen, within } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { FAKE_API_KEYS } from '../dev/fakes/fakeApiKeys';
import { createCapture } from '../dev/homes/createCapture';
import { createBattery } from '../dev/homes/demoAttributes';
import { readSimulatedCapture } from '../dev/replay/readCaptureFile';
import { createSmallHome, LAMP_CHILD_RLOC16, PLUG_CHILD_RLOC16 } from './support/createSmallHome';
import { readAiResults } from './support/readAiResults';
import { renderAccessory } from './support/renderAccessory';
import { renderAiDiagnose } from './support/renderAiDiagnose';
import { renderApp, renderScannedApp } from './support/renderApp';
import { renderComparison } from './support/renderComparison';
import {
  openMenuItem,
  openTab,
  pressBack,
  pressControl,
  pressGraphNode,
  pressScan,
  saveNickname,
  typeText,
} from './support/userEvents';

function getPreviewText() {
  return screen
    .getAllByText(/["}]/)
    .map(({ props }) => props.children)
    .join('\n');
}

function listSensorNames() {
  return screen.getAllByText(/ sensor$/).map(({ props }) => props.children);
}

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

test('acceptance check 4: 150 for a transition time with a maximum of 100 is not written', async () => {
  // The dev gateway reports the maximum of 100 s for this accessory ID.
  const { writeAttribute } = await renderAccessory({ '1/8/16': 10 }, { id: 'bedroom-lamp' });
  await pressControl('Configure');

  typeText('Fade time', '150');
  await pressControl('Apply');

  expect(screen.getByText('Enter a value from 0 to 100 s.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  expect(writeAttribute).not.toHaveBeenCalled();
});

test('acceptance check 5: a pending power-on behavior is written only on Apply', async () => {
  const { services, writeAttribute, readRows } = await renderAccessory({ '1/6/16387': 0 });
  await pressControl('Configure');
  await pressControl('Previous', 'radio');
  expect(screen.getByText('Pending')).toBeVisible();
  expect(writeAttribute).not.toHaveBeenCalled();

  await pressControl('Apply');

  expect(screen.getByText('Applied')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Previous' })).toBeChecked();
  expect(await services.homeGateway.readSettings('a1')).toMatchObject([{ value: null }]);
  expect(await readRows('configChanges')).toMatchObject([
    { accessoryId: 'a1', attribute: '1/6/16387', oldValue: 0, newValue: null, status: 'applied' },
  ]);
});

test('acceptance check 6: Time sync corrects a clock that is 300 s behind', async () => {
  const { services, readRows } = await renderAccessory({ '0/56/0': { driftSec: -300 } });
  await pressControl('Time sync');
  expect(screen.getByText('−300 s')).toBeVisible();

  await pressControl('Apply');

  expect(screen.getByText('0 s')).toBeVisible();
  expect(await services.homeGateway.readTime('a1')).toMatchObject({ driftSec: 0 });
  expect(await readRows('timeSyncRecords')).toMatchObject([
    { accessoryId: 'a1', driftSec: -300, appliedAt: expect.any(String) },
  ]);
});

test('acceptance check 7: of batteries at 15%, 50% and unknown, <20% lists only the first', async () => {
  const nodes = [
    { name: 'Plug', rloc16: 0x0400 },
    { name: 'Window sensor', rloc16: 0x0401, attributes: createBattery(15, 'CR2032') },
    { name: 'Leak sensor', rloc16: 0x0402, attributes: createBattery(50, 'CR2032') },
    { name: 'Door sensor', rloc16: 0x0403 },
  ];
  await renderScannedApp({ capture: createCapture({ nodes }) });
  await openTab('Batteries');
  expect(listSensorNames()).toEqual(['Window sensor', 'Leak sensor', 'Door sensor']);

  await pressControl('<20%', 'radio');

  expect(listSensorNames()).toEqual(['Window sensor']);
  expect(screen.getByText('15%')).toBeVisible();
});

test('acceptance check 8: on the free tier, History opens the Unlock sheet', async () => {
  await renderApp({ tier: 'free' });

  await pressControl('History');

  expect(screen.getByRole('heading', { name: 'Meshglass Pro' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Buy for $6.99' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeEnabled();
});

test('acceptance check 9: Compare shows a parent change for a child that moved', async () => {
  await renderComparison(
    createSmallHome({ name: 'Sensor', rloc16: PLUG_CHILD_RLOC16 }),
    createSmallHome({ name: 'Sensor', rloc16: LAMP_CHILD_RLOC16 }),
  );

  expect(screen.getByRole('heading', { name: 'Parent changes' })).toBeVisible();
  expect(screen.getByRole('button', { name: /Sensor/ })).toHaveTextContent(/Plug → Lamp/);
});

test('acceptance check 10: the preview has no key, and is sent only on Analyze', async () => {
  const { requestAnalysis } = await renderAiDiagnose();

  await pressControl(/Preview payload/);

  const previewText = getPreviewText();
  expect(previewText).not.toContain(FAKE_API_KEYS.openai);
  expect(requestAnalysis).not.toHaveBeenCalled();

  await pressControl('Analyze');

  const sentPayloads = requestAnalysis.mock.calls.map(([{ payloadJson }]) => payloadJson);
  expect(sentPayloads).toEqual([JSON.stringify(JSON.parse(previewText))]);
  expect(screen.getByRole('heading', { name: 'Likely causes' })).toBeVisible();
});

test('acceptance check 11: a rejected key is reported and the AiResult is failed', async () => {
  const { storedEntries } = await renderAiDiagnose({ llmOutcome: 'keyRejected' });

  await pressControl('Analyze');

  expect(screen.getByText('Your API key was rejected')).toBeVisible();
  expect(readAiResults(storedEntries)).toMatchObject([{ status: 'failed' }]);
});

test('acceptance check 12: a nickname shows in the graph and in the exported JSON', async () => {
  const nodes = [
    { name: 'Plug', rloc16: 0x1000 },
    { name: 'Other', rloc16: 0x1049, type: 'foreign' },
  ];
  const { services } = await renderScannedApp({ capture: createCapture({ nodes }), tier: 'pro' });
  const shareJsonFile = jest.spyOn(services, 'shareJsonFile');
  await pressGraphNode('Child 0x1049');

  await saveNickname('Hall sensor');
  await pressBack();
  await openMenuItem('Export');

  const graph = within(screen.getByLabelText('Mesh graph'));
  expect(graph.getByText('Hall sensor', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(JSON.parse(shareJsonFile.mock.calls[0][1]).devices).toContainEqual(
    expect.objectContaining({ rloc16: 0x1049, nickname: 'Hall sensor' }),
  );
});
