import { FAKE_API_KEYS } from '../../dev/fakes/fakeApiKeys';
import { createCapture } from '../../dev/homes/createCapture';
import { renderScannedApp } from './renderApp';
import { openMenuItem, pressBack, pressControl, typeText } from './userEvents';

const WEAK_LINK_HOME = createCapture({
  nodes: [
    { name: 'Hall lamp', rloc16: 0x0400 },
    { name: 'Garage plug', rloc16: 0x0800 },
  ],
  routerLinks: [[0x0400, 0x0800, 1]],
});

/** Types `text` into the open key dialog and presses Save. */
export async function submitApiKey(text) {
  typeText('API key', text);
  await pressControl('Save');
}

/** Opens AI Diagnose as a Pro user with an OpenAI key and a scan that has one weak link. */
export async function renderAiDiagnose(fakeSettings = {}) {
  const app = await renderScannedApp({ tier: 'pro', capture: WEAK_LINK_HOME, ...fakeSettings });
  const requestAnalysis = jest.spyOn(app.services.llmClient, 'requestAnalysis');
  await openMenuItem('Settings');
  await pressControl(/Add API key/);
  await submitApiKey(FAKE_API_KEYS.openai);
  await pressBack();
  await openMenuItem('AI Diagnose');
  return { ...app, requestAnalysis };
}
