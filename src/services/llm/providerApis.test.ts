import { FAKE_API_KEYS } from '../../../dev/fakes/fakeApiKeys';
import { closeLoopbackServers, startJsonServer } from '../../../tests/support/startLoopbackServer';
import { ANALYSIS_INSTRUCTIONS } from './analysisInstructions';
import { createLlmClient } from './createLlmClient';

const PAYLOAD_JSON = '{"name":"Küche"}';

/** Sends one request to a loopback server that responds with `status` and `body`. */
async function sendRequest(provider, status, body) {
  const { origin, requests } = await startJsonServer(status, body);
  const reply = await createLlmClient({ origin }).requestAnalysis(
    { provider, llmApiKey: FAKE_API_KEYS[provider], model: 'model-1', payloadJson: PAYLOAD_JSON },
    new AbortController().signal,
  );
  return { ...reply, request: requests[0], requestCount: requests.length };
}

afterEach(closeLoopbackServers);

describe('OpenAI', () => {
  const output = [{ type: 'reasoning' }, { content: [{ type: 'output_text', text: 'Answer' }] }];
  const createIncompleteBody = (reason) => ({
    status: 'incomplete',
    incomplete_details: { reason },
    output,
  });

  test('posts to /v1/responses with a bearer key and storage disabled', async () => {
    const { request } = await sendRequest('openai', 200, {});

    expect(request).toMatchObject({
      method: 'POST',
      url: '/v1/responses',
      headers: {
        authorization: `Bearer ${FAKE_API_KEYS.openai}`,
        'content-type': 'application/json',
      },
    });
    expect(JSON.parse(request.body)).toEqual({
      model: 'model-1',
      instructions: ANALYSIS_INSTRUCTIONS,
      input: PAYLOAD_JSON,
      max_output_tokens: 16_000,
      store: false,
    });
  });

  test.each([
    ['Answer', null, { status: 'completed', incomplete_details: null, output }],
    ['Answer', 'truncated', createIncompleteBody('max_output_tokens')],
    ['', 'truncated', { ...createIncompleteBody('max_output_tokens'), output: [] }],
    ['', 'refused', createIncompleteBody('content_filter')],
    ['', 'refused', { output: [{ content: [{ type: 'refusal', refusal: 'No' }] }] }],
    ['', 'invalidReply', { status: 'completed', output: [] }],
  ])('returns text %j and failure %s for reply %#', async (text, failure, body) => {
    expect(await sendRequest('openai', 200, body)).toMatchObject({
      text,
      failure,
      requestCount: 1,
    });
  });

  test.each([
    ['keyRejected', 401, { code: 'invalid_api_key' }],
    ['keyRejected', 403, { code: null }],
    ['modelNotFound', 400, { code: 'model_not_found' }],
    ['quotaExceeded', 429, { type: 'insufficient_quota' }],
    ['quotaExceeded', 429, { code: 'credit_balance_exhausted' }],
    ['quotaExceeded', 429, { code: 'project_spend_limit_exceeded' }],
    ['quotaExceeded', 429, { code: 'organization_usage_limit_exceeded' }],
    ['rateLimited', 429, { code: 'rate_limit_exceeded' }],
    ['serviceUnavailable', 503, { code: 'server_is_overloaded' }],
  ])('reports %s without a retry for status %d and %j', async (failure, status, error) => {
    const outcome = await sendRequest('openai', status, { error });

    expect(outcome).toMatchObject({ failure, requestCount: 1 });
  });
});

describe('Anthropic', () => {
  const content = [{ type: 'thinking' }, { type: 'text', text: 'Answer' }];

  test('posts to /v1/messages with a bearer key and the API version', async () => {
    const { request } = await sendRequest('anthropic', 200, {});

    expect(request).toMatchObject({
      method: 'POST',
      url: '/v1/messages',
      headers: {
        authorization: `Bearer ${FAKE_API_KEYS.anthropic}`,
        'anthropic-version': '2026-10-21',
      },
    });
    expect(JSON.parse(request.body)).toEqual({
      model: 'model-1',
      max_tokens: 16_000,
      system: ANALYSIS_INSTRUCTIONS,
      messages: [{ role: 'user', content: PAYLOAD_JSON }],
    });
  });

  test.each([
    ['Answer', null, { stop_reason: 'end_turn', content }],
    ['Answer', 'truncated', { stop_reason: 'max_tokens', content }],
    ['Answer', 'truncated', { stop_reason: 'model_context_window_exceeded', content }],
    ['', 'refused', { stop_reason: 'refusal', content }],
    ['', 'invalidReply', { stop_reason: 'end_turn', content: [] }],
  ])('returns text %j and failure %s for reply %#', async (text, failure, body) => {
    expect(await sendRequest('anthropic', 200, body)).toMatchObject({
      text,
      failure,
      requestCount: 1,
    });
  });

  test.each([
    ['keyRejected', 401, { type: 'authentication_error' }],
    ['keyRejected', 403, { type: 'permission_error' }],
    ['modelNotFound', 404, { type: 'not_found_error' }],
    ['quotaExceeded', 402, { type: 'billing_error' }],
    ['quotaExceeded', 400, { message: 'Your credit balance is too low.' }],
    ['quotaExceeded', 429, { message: 'You have reached your API usage limits.' }],
    ['rateLimited', 429, { type: 'rate_limit_error', message: 'Rate limit exceeded.' }],
    ['requestRejected', 400, { message: 'Prompt is too long.' }],
    ['serviceUnavailable', 529, { type: 'overloaded_error' }],
  ])('reports %s without a retry for status %d and %j', async (failure, status, error) => {
    const outcome = await sendRequest('anthropic', status, { type: 'error', error });

    expect(outcome).toMatchObject({ failure, requestCount: 1 });
  });
});

describe('Gemini', () => {
  const content = { parts: [{ text: 'Thinking', thought: true }, { text: 'Answer' }] };
  const createBody = (finishReason) => ({ candidates: [{ content, finishReason }] });

  test('posts to the model with the key in a header', async () => {
    const { request } = await sendRequest('gemini', 200, {});

    expect(request).toMatchObject({
      method: 'POST',
      url: '/v1beta/models/model-1:generateContent',
      headers: { 'x-goog-api-key': FAKE_API_KEYS.gemini },
    });
    expect(JSON.parse(request.body)).toEqual({
      systemInstruction: { parts: [{ text: ANALYSIS_INSTRUCTIONS }] },
      contents: [{ role: 'user', parts: [{ text: PAYLOAD_JSON }] }],
    });
  });

  test.each([
    ['Answer', null, createBody('STOP')],
    ['Answer', 'truncated', createBody('MAX_TOKENS')],
    ['', 'refused', createBody('SAFETY')],
    ['', 'refused', { promptFeedback: { blockReason: 'OTHER' } }],
    ['', 'invalidReply', { candidates: [] }],
  ])('returns text %j and failure %s for reply %#', async (text, failure, body) => {
    expect(await sendRequest('gemini', 200, body)).toMatchObject({
      text,
      failure,
      requestCount: 1,
    });
  });

  test.each([
    ['keyRejected', 400, { status: 'INVALID_ARGUMENT', details: [{ reason: 'API_KEY_INVALID' }] }],
    ['keyRejected', 403, { status: 'PERMISSION_DENIED' }],
    ['modelNotFound', 404, { status: 'NOT_FOUND' }],
    [
      'quotaExceeded',
      429,
      { details: [{ '@type': 'type.googleapis.com/google.rpc.QuotaFailure' }] },
    ],
    ['quotaExceeded', 400, { status: 'FAILED_PRECONDITION' }],
    ['rateLimited', 429, { status: 'RESOURCE_EXHAUSTED' }],
    ['serviceUnavailable', 503, { status: 'UNAVAILABLE' }],
  ])('reports %s without a retry for status %d and %j', async (failure, status, error) => {
    const outcome = await sendRequest('gemini', status, { error });

    expect(outcome).toMatchObject({ failure, requestCount: 1 });
  });
});
