import { screen } from '@testing-library/react-native';
import { FAKE_API_KEYS } from '../../dev/fakes/fakeApiKeys';
import { createOversizedHome } from '../../dev/homes/createOversizedHome';
import { renderAiDiagnose, submitApiKey } from '../support/renderAiDiagnose';
import { renderApp } from '../support/renderApp';
import { openMenuItem, pressBack, pressControl, typeText } from '../support/userEvents';

const ANSWER_TEXT = 'Garage plug and Hall lamp barely hear each other.';

async function submitModelId(text) {
  typeText(/^Type a model ID/, text);
  await pressControl('Use ID');
}

describe('AI Diagnose', () => {
  /** The fake keychain does not survive a relaunch, so the new app has no key. */
  async function relaunchAppAfterAnswer(fakeSettings) {
    const { storedEntries } = await renderAiDiagnose();
    await pressControl('Analyze');
    screen.unmount();
    const app = await renderApp(fakeSettings, storedEntries);
    await openMenuItem('AI Diagnose');
    return app;
  }

  test('shows real names in the answer without sending them', async () => {
    const { requestAnalysis } = await renderAiDiagnose();

    await pressControl('Analyze');

    expect(screen.getByText(ANSWER_TEXT)).toBeVisible();
    expect(requestAnalysis.mock.calls[0][0].payloadJson).not.toContain('Garage plug');
  });

  test('sends names when Include names is on', async () => {
    const { requestAnalysis } = await renderAiDiagnose();

    await pressControl('Include names', 'switch');
    await pressControl('Analyze');

    expect(requestAnalysis.mock.calls[0][0].payloadJson).toContain('"name":"Garage plug"');
  });

  test('sends a typed model ID to the provider named beside Analyze', async () => {
    const { requestAnalysis } = await renderAiDiagnose();

    await pressControl(/^Model/);
    await submitModelId(' GPT-7 ');
    await pressControl('Analyze');

    expect(screen.getByText('Sends to OpenAI')).toBeVisible();
    expect(requestAnalysis.mock.calls[0][0]).toMatchObject({ provider: 'openai', model: 'gpt-7' });
  });

  test('names no device for an alias at the end of a truncated answer', async () => {
    const { requestAnalysis } = await renderAiDiagnose();
    requestAnalysis.mockResolvedValue({ text: 'Replace node-1', failure: 'truncated' });

    await pressControl('Analyze');

    expect(screen.getByText('Replace …')).toBeVisible();
  });

  test('keeps the last good answer visible after Cancel', async () => {
    const { changeSettings } = await renderAiDiagnose();
    await pressControl('Analyze');
    await changeSettings({ latency: 'stalled' });
    await pressControl('Analyze');

    await pressControl('Cancel');

    expect(screen.getByText('You cancelled the analysis')).toBeVisible();
    expect(screen.getByText(ANSWER_TEXT)).toBeVisible();
  });

  test('shows an answer that arrived after the screen was closed', async () => {
    const { changeSettings } = await renderAiDiagnose();
    await changeSettings({ latency: 'stalled' });
    await pressControl('Analyze');
    await pressBack();

    await changeSettings({ latency: 'instant' });
    await openMenuItem('AI Diagnose');

    expect(screen.getByText(ANSWER_TEXT)).toBeVisible();
  });

  test('shows the saved answer after a relaunch', async () => {
    await relaunchAppAfterAnswer({ tier: 'pro' });

    expect(screen.getByText(ANSWER_TEXT)).toBeVisible();
  });

  test('links to Settings when no key is saved', async () => {
    await relaunchAppAfterAnswer({ tier: 'pro' });

    await pressControl('Open Settings');

    expect(screen.getByRole('button', { name: /Add API key/ })).toBeVisible();
  });

  test('locks when the store reports a refund', async () => {
    const { changeSettings } = await relaunchAppAfterAnswer({ tier: 'free', latency: 'stalled' });

    await changeSettings({ latency: 'instant' });

    expect(screen.getByText('AI Diagnose is part of Pro')).toBeVisible();
  });

  test('disables Analyze for a scan that is too large to send', async () => {
    await renderAiDiagnose({ capture: createOversizedHome() });

    expect(screen.getByText('This scan is too large to send')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Analyze' })).toBeDisabled();
  });
});

describe('Settings', () => {
  async function renderKeyDialog() {
    const app = await renderApp();
    await openMenuItem('Settings');
    await pressControl(/Add API key/);
    const readSecret = async () => JSON.parse(await app.services.keychain.readItem())?.secret;
    return { ...app, readSecret };
  }

  test('saves a pasted key without its whitespace, under the provider of its prefix', async () => {
    const { readSecret } = await renderKeyDialog();

    await submitApiKey(` ${FAKE_API_KEYS.anthropic.replace('for', '\nfor')}\r\n`);

    expect(await readSecret()).toEqual({
      provider: 'anthropic',
      llmApiKey: FAKE_API_KEYS.anthropic,
    });
  });

  test('shows only the last 4 characters of a replaced key', async () => {
    await renderKeyDialog();
    await submitApiKey(FAKE_API_KEYS.openai);

    await pressControl('Replace key');
    await submitApiKey(FAKE_API_KEYS.gemini);

    expect(screen.getByText(/3Km8/)).toHaveTextContent('•••• 3Km8');
  });

  test('explains why a key is invalid and saves nothing', async () => {
    const { readSecret } = await renderKeyDialog();

    await submitApiKey('sk-123');

    expect(screen.getByText(/too short for an API key/)).toBeOnTheScreen();
    expect(await readSecret()).toBeUndefined();
  });

  test('warns when a key does not match the chosen provider', async () => {
    await renderKeyDialog();

    await pressControl('Gemini', 'radio');
    typeText('API key', FAKE_API_KEYS.anthropic);

    expect(screen.getByText(/looks like a key for Anthropic/)).toBeOnTheScreen();
  });

  test('keeps the typed key when saving fails', async () => {
    const { changeSettings } = await renderKeyDialog();
    await changeSettings({ disk: 'full' });

    await submitApiKey(FAKE_API_KEYS.openai);

    expect(screen.getByText(/Saving the key failed/)).toBeOnTheScreen();
    expect(screen.getByLabelText('API key')).toHaveDisplayValue(FAKE_API_KEYS.openai);
  });

  test.each([
    ['Cancel', true],
    ['Delete', false],
  ])('after %s in the deletion prompt, the key is kept: %s', async (answer, isKept) => {
    const { readSecret } = await renderKeyDialog();
    await submitApiKey(FAKE_API_KEYS.openai);

    await pressControl('Delete key');
    await pressControl(answer);

    expect((await readSecret()) !== undefined).toBe(isKept);
  });

  test('applies a new default model to AI Diagnose', async () => {
    await renderAiDiagnose();
    await pressBack();
    await openMenuItem('Settings');

    await pressControl(/Default model/);
    await pressControl('gpt-6-luna', 'radio');
    await pressBack();
    await openMenuItem('AI Diagnose');

    expect(screen.getByRole('button', { name: /^Model/ })).toHaveTextContent(/gpt-6-luna/);
  });

  test('states that the app does not scan Wi-Fi', async () => {
    await renderApp();

    await openMenuItem('Settings');

    expect(screen.getByText(/does not scan Wi-Fi/)).toBeVisible();
  });
});
