import { once } from 'node:events';
import { FAKE_API_KEYS } from '../../../dev/fakes/fakeApiKeys';
import {
  closeLoopbackServers,
  startJsonServer,
  startLoopbackServer,
} from '../../../tests/support/startLoopbackServer';
import { createLlmClient } from './createLlmClient';

const REQUEST = {
  provider: 'anthropic',
  llmApiKey: FAKE_API_KEYS.anthropic,
  model: 'model-1',
  payloadJson: '{}',
};

function requestAnalysis(options, signal = new AbortController().signal) {
  return createLlmClient(options).requestAnalysis(REQUEST, signal);
}

afterEach(closeLoopbackServers);

test('closes the connection and reports cancelled when the signal aborts', async () => {
  const controller = new AbortController();
  let connectionClosed;
  const { origin } = await startLoopbackServer((response) => {
    connectionClosed = once(response, 'close');
    controller.abort();
  });

  const reply = await requestAnalysis({ origin }, controller.signal);

  expect(reply).toEqual({ text: '', failure: 'cancelled' });
  await expect(connectionClosed).resolves.toEqual([]);
});

test('sends nothing when the signal is already aborted', async () => {
  const { origin, requests } = await startJsonServer(200, {});

  await requestAnalysis({ origin }, AbortSignal.abort());

  expect(requests).toEqual([]);
});

test.each([
  ['never responds', () => undefined],
  ['stalls within the body', (response) => response.write('{"content":')],
])('reports timeout when the server %s', async (_description, sendResponse) => {
  const { origin } = await startLoopbackServer(sendResponse);

  expect(await requestAnalysis({ origin, timeoutMs: 100 })).toEqual({
    text: '',
    failure: 'timeout',
  });
});

test('reports offline without a retry when the connection drops', async () => {
  const { origin, requests } = await startLoopbackServer((response) => response.destroy());

  expect(await requestAnalysis({ origin })).toEqual({ text: '', failure: 'offline' });
  expect(requests).toHaveLength(1);
});

test.each([302, 307])('does not follow a %d redirect', async (status) => {
  const target = await startJsonServer(200, {});
  const { origin } = await startLoopbackServer((response) =>
    response.writeHead(status, { location: target.origin }).end(),
  );

  expect(await requestAnalysis({ origin })).toEqual({ text: '', failure: 'requestRejected' });
  expect(target.requests).toEqual([]);
});

test.each([
  [200, 'invalidReply'],
  [502, 'serviceUnavailable'],
  [504, 'timeout'],
])('reports an HTML page with status %d as %s', async (status, failure) => {
  const { origin } = await startLoopbackServer((response) =>
    response.writeHead(status).end('<html></html>'),
  );

  expect(await requestAnalysis({ origin })).toEqual({ text: '', failure });
});

test('returns nothing of an error message that quotes the key', async () => {
  const { origin } = await startJsonServer(400, {
    error: { message: `Bad key: ${REQUEST.llmApiKey}` },
  });

  expect(await requestAnalysis({ origin })).toEqual({ text: '', failure: 'requestRejected' });
});

test('truncates an answer at 30,000 characters', async () => {
  const { origin } = await startJsonServer(200, {
    content: [{ type: 'text', text: 'a'.repeat(30_001) }],
  });

  expect(await requestAnalysis({ origin })).toEqual({
    text: 'a'.repeat(30_000),
    failure: 'truncated',
  });
});
