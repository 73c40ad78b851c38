import { kebabCase } from 'es-toolkit/string';
import type { AppPage } from '../../browser/AppPage';
import { FAKE_API_KEYS } from '../../fakes/fakeApiKeys';
import { FAKE_OPTIONS } from '../../fakes/FakeSettings';
import { createOversizedHome } from '../../homes/createOversizedHome';
import type { DevGlobals } from '../../preview/DevGlobals';
import type { Scene } from '../Scene';

async function saveApiKey(app: AppPage): Promise<void> {
  await app.openMenuItem('Settings');
  await app.tapControl(/^Add API key/);
  await app.fillField('API key', FAKE_API_KEYS.anthropic);
  await app.tapControl('Save');
  await app.waitForText('Anthropic API key');
  await app.goBack();
}

async function openAiDiagnose(app: AppPage, scenarioName?: string): Promise<void> {
  await app.runScan(scenarioName);
  await app.openMenuItem('AI Diagnose');
}

export const AI_SCENES: Scene[] = [
  {
    name: 'settings',
    run: async (app, takeScreenshot) => {
      await app.openMenuItem('Settings');
      await takeScreenshot('no-key');
      await app.tapControl(/^Add API key/);
      await takeScreenshot('add-key');
      await app.fillField('API key', 'sk-ant-1');
      await app.tapControl('Gemini', 'radio');
      await app.tapControl('Save');
      await takeScreenshot('invalid-key');
      await app.fillField('API key', FAKE_API_KEYS.gemini);
      await app.tapControl('Save');
      await app.scrollToText('AI Diagnose');
      await takeScreenshot('saved-key');
      await app.tapControl(/^Default model/);
      await app.fillField(/^Type a model ID/, 'gemini flash');
      await app.tapControl('Use ID');
      await takeScreenshot('invalid-model');
      await app.tapControl('Cancel');
      await app.tapControl('Delete key');
      await takeScreenshot('delete-key');
    },
  },
  {
    name: 'ai',
    settings: { tier: 'pro' },
    run: async (app, takeScreenshot) => {
      await saveApiKey(app);
      await openAiDiagnose(app);
      await takeScreenshot('first-use');
      await app.tapControl(/^Model/);
      await takeScreenshot('models');
      await app.tapControl('Cancel');
      await app.tapControl(/^Preview payload/);
      await takeScreenshot('preview');
      await app.goBack();
      await app.tapControl('Include names', 'switch');
      await app.changeSettings({ latency: 'stalled' });
      await app.tapControl('Analyze');
      await takeScreenshot('analyzing');
      await app.tapControl('Cancel');
      await takeScreenshot('cancelled');
      await app.changeSettings({ latency: 'instant' });
      await app.tapControl('Analyze');
      await takeScreenshot('answer');
      await app.scrollToText('Next analysis');
      await takeScreenshot('answer-end');
      await app.changeSettings({ llmOutcome: 'keyRejected' });
      await app.tapControl('Analyze');
      await takeScreenshot('earlier-answer');
      await app.tapControl('Open Settings');
      await app.tapControl('Delete key');
      await app.tapControl('Delete');
      await app.goBack();
      await takeScreenshot('answer-without-key');
    },
  },
  {
    name: 'ai-failure',
    settings: { tier: 'pro' },
    run: async (app, takeScreenshot) => {
      await saveApiKey(app);
      await openAiDiagnose(app);
      for (const llmOutcome of FAKE_OPTIONS.llmOutcome.filter((name) => name !== 'success')) {
        await app.changeSettings({ llmOutcome });
        await app.tapControl('Analyze');
        await takeScreenshot(kebabCase(llmOutcome));
      }
    },
  },
  {
    name: 'ai-size',
    settings: { tier: 'pro' },
    run: async (app, takeScreenshot) => {
      await saveApiKey(app);
      await openAiDiagnose(app, 'long-names');
      await takeScreenshot('trimmed');
      await app.goBack();
      await app.changeSettings({ capture: createOversizedHome() });
      await openAiDiagnose(app);
      await takeScreenshot('too-large');
    },
  },
  {
    name: 'ai-no-scan',
    settings: { tier: 'pro' },
    run: async (app, takeScreenshot) => {
      await app.openMenuItem('AI Diagnose');
      await takeScreenshot('first-use');
    },
  },
  {
    name: 'ai-blocked',
    settings: { tier: 'pro' },
    run: async (app, takeScreenshot) => {
      await openAiDiagnose(app);
      await takeScreenshot('no-key');
      // The store reports a refund after the screen has opened.
      await app.page.addInitScript(() => {
        (globalThis as DevGlobals).initialFakeSettings = { tier: 'free', latency: 'stalled' };
      });
      await app.page.reload();
      await app.openMenuItem('AI Diagnose');
      await app.changeSettings({ latency: 'instant' });
      await takeScreenshot('locked');
    },
  },
];
