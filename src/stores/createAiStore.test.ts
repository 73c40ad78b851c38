import { once } from 'node:events';
import { FAKE_API_KEYS } from '../../dev/fakes/fakeApiKeys';
import { launchStores } from '../../tests/support/launchStores';
import { readAiResults } from '../../tests/support/readAiResults';
import { scanSimulatedCapture } from '../../tests/support/simulatedCaptures';
import {
  closeLoopbackServers,
  startJsonServer,
  startLoopbackServer,
} from '../../tests/support/startLoopbackServer';
import { createAiPayload } from '../mesh/aiPayload/createAiPayload';
import { createExport } from '../mesh/createExport';
import { createLlmClient } from '../services/llm/createLlmClient';
import { createStores } from './createStores';

/** Launches the stores with one stored scan and an Anthropic key, then applies `fakeSettings`. */
async function launchAiStores(fakeSettings = {}) {
  const app = await launchStores();
  const { ai, snapshots } = app.stores;
  const scanId = await app.runScan();
  const payload = createAiPayload(snapshots.getState().latest, { includeNames: false });
  const request = { scanId, model: 'model-1', payloadJson: JSON.stringify(payload) };
  await ai.getState().saveApiKey({ provider: 'anthropic', llmApiKey: FAKE_API_KEYS.anthropic });
  app.settings.setState(fakeSettings);
  const analyzeScan = (provider = 'anthropic') =>
    ai.getState().analyzeScan({ ...request, provider });
  return { ...app, ai, snapshots, scanId, analyzeScan };
}

const listStatuses = (results) => results.map(({ status }) => status);

afterEach(closeLoopbackServers);

test('sends one POST for taps that repeat while a request runs', async () => {
  const { services, analyzeScan } = await launchAiStores();
  const { origin, requests } = await startJsonServer(429, {});
  services.llmClient = createLlmClient({ origin });

  await Promise.all([analyzeScan(), analyzeScan(), analyzeScan()]);

  expect(requests.map(({ method }) => method)).toEqual(['POST']);
});

test('aborts the POST on cancel and stores the result as cancelled', async () => {
  const { ai, services, entries, scanId, analyzeScan } = await launchAiStores();
  let connectionClosed;
  const { origin } = await startLoopbackServer((response) => {
    connectionClosed = once(response, 'close');
    ai.getState().cancelAnalysis(scanId);
  });
  services.llmClient = createLlmClient({ origin });

  await analyzeScan();

  await expect(connectionClosed).resolves.toEqual([]);
  expect(listStatuses(readAiResults(entries))).toEqual(['cancelled']);
});

test('keeps a key that the provider quotes out of storage, state, messages and the export', async () => {
  const { ai, snapshots, services, entries, analyzeScan, listMessages } = await launchAiStores();
  const { origin } = await startJsonServer(401, { error: { message: FAKE_API_KEYS.anthropic } });
  services.llmClient = createLlmClient({ origin });

  await analyzeScan();

  const outputs = [
    [...entries],
    ai.getState(),
    listMessages(),
    createExport(snapshots.getState().latest),
  ];
  expect(readAiResults(entries)).toMatchObject([{ failure: 'keyRejected' }]);
  expect(JSON.stringify(outputs)).not.toContain(FAKE_API_KEYS.anthropic);
});

test('sends nothing when the saved key belongs to another provider', async () => {
  const { services, analyzeScan } = await launchAiStores();
  jest.spyOn(services.llmClient, 'requestAnalysis');

  await analyzeScan('openai');

  expect(services.llmClient.requestAnalysis).not.toHaveBeenCalled();
});

test('stores a failed result when the keychain cannot be read', async () => {
  const { services, entries, analyzeScan } = await launchAiStores();
  jest.spyOn(services.keychain, 'readItem').mockRejectedValue(new Error('Keychain locked'));

  await analyzeScan();

  expect(readAiResults(entries)).toMatchObject([{ status: 'failed', failure: 'keyUnreadable' }]);
});

test('stores the 3 latest attempts and the last good answer', async () => {
  const { settings, entries, analyzeScan } = await launchAiStores();
  await analyzeScan();
  settings.setState({ llmOutcome: 'timeout' });

  for (let count = 0; count < 5; count += 1) await analyzeScan();

  expect(listStatuses(readAiResults(entries))).toEqual(['failed', 'failed', 'failed', 'done']);
});

test('keeps aiResultId on the last good answer after a failure', async () => {
  const { snapshots, settings, entries, analyzeScan } = await launchAiStores();
  await analyzeScan();
  const [answer] = readAiResults(entries);
  settings.setState({ llmOutcome: 'offline' });

  await analyzeScan();

  expect(snapshots.getState().scans).toMatchObject([{ aiResultId: answer.id }]);
});

test('releases the wake lock after a failure', async () => {
  const { services, analyzeScan } = await launchAiStores({ llmOutcome: 'timeout' });
  services.phone.releaseWakeLock.mockClear();

  await analyzeScan();

  expect(services.phone.releaseWakeLock).toHaveBeenCalledTimes(1);
});

test('stores nothing for an earlier scan that was deleted during the request', async () => {
  const { snapshots, settings, entries, scanId, analyzeScan } = await launchAiStores({
    latency: 'stalled',
  });
  await snapshots.getState().updateScan(scanId, { savedToHistory: true });
  await snapshots.getState().saveSnapshot(await scanSimulatedCapture('five-accessories'));
  const analysis = analyzeScan();

  await snapshots.getState().deleteScan(scanId);
  settings.setState({ latency: 'instant' });
  await analysis;

  expect([...entries.keys()].filter((key) => key.includes(scanId))).toEqual([]);
});

test('keeps the answer in memory and reports a full disk', async () => {
  const { ai, settings, scanId, analyzeScan, listMessages } = await launchAiStores();
  settings.setState({ disk: 'full' });

  await analyzeScan();
  await ai.getState().loadResults(scanId);

  expect(listStatuses(ai.getState().resultsByScanId[scanId])).toEqual(['done']);
  expect(listMessages()).toEqual(['Saving this analysis failed. Free up space on your phone.']);
});

test('reports corrupt results and loads none', async () => {
  const { ai, entries, scanId, listMessages } = await launchAiStores();
  entries.set(`aiResults:${scanId}`, '{');

  await ai.getState().loadResults(scanId);

  expect(ai.getState().resultsByScanId[scanId]).toEqual([]);
  expect(listMessages()).toEqual(['The saved analysis of this scan could not be opened.']);
});

test('reports an unreadable keychain at launch without rejecting', async () => {
  const { ai, services, listMessages } = await launchAiStores();
  jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('I/O error'));
  jest.spyOn(services.keychain, 'readItem').mockRejectedValue(new Error('Keychain locked'));

  await ai.getState().loadAiSettings();

  expect(listMessages()).toEqual([
    'Your API key could not be read. Restart Meshglass to try again.',
  ]);
});

test('loads the masked key and the default model of each provider at launch', async () => {
  const { ai, services } = await launchAiStores();
  await ai.getState().setDefaultModel('anthropic', 'model-a');
  await ai.getState().setDefaultModel('gemini', 'model-g');
  const relaunchedAi = createStores(services).ai;

  await relaunchedAi.getState().loadAiSettings();

  expect(relaunchedAi.getState()).toMatchObject({
    savedKey: { provider: 'anthropic', lastCharacters: '9Tb4' },
    defaultModels: { anthropic: 'model-a', gemini: 'model-g' },
  });
});
