import { screen } from '@testing-library/react-native';
import { FAKE_API_KEYS } from '../../dev/fakes/fakeApiKeys';
import { readAiResults } from '../support/readAiResults';
import { renderAiDiagnose } from '../support/renderAiDiagnose';
import { pressControl } from '../support/renderApp';

function getPreviewText() {
  return screen
    .getAllByText(/["}]/)
    .map(({ props }) => props.children)
    .join('\n');
}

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
