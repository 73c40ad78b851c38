import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import {
  type ApiKeyProblem,
  detectProvider,
  findApiKeyProblem,
  normalizeApiKey,
} from '../../services/llm/apiKeys';
import { LLM_PROVIDERS, type LlmProvider, PROVIDER_NAMES } from '../../services/llm/llmProviders';
import { AppDialog } from '../ui/AppDialog';
import { Callout } from '../ui/Callout';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextField } from '../ui/TextField';

const PROVIDER_OPTIONS = LLM_PROVIDERS.map((value) => ({ value, label: PROVIDER_NAMES[value] }));

const ERROR_MESSAGES: Record<ApiKeyProblem | 'saveFailed', string> = {
  empty: 'Paste your API key.',
  invalidCharacter: 'This has a character that no API key has. Copy only the key, without quotes.',
  tooShort: 'This is too short for an API key. Copy the whole key.',
  tooLong: 'This is too long for an API key. Copy only the key.',
  saveFailed: 'Saving the key failed. Free up space on your phone, then try again.',
};

export function ApiKeyDialog({ onClose }: { onClose: () => void }): ReactElement {
  const savedKey = useAppStore('ai', (state) => state.savedKey);
  const saveApiKey = useAppStore('ai', (state) => state.saveApiKey);
  const [text, setText] = useState('');
  const [selectedProvider, setSelectedProvider] = useState<LlmProvider>();
  const [problem, setProblem] = useState<keyof typeof ERROR_MESSAGES | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const llmApiKey = normalizeApiKey(text);
  const detectedProvider = detectProvider(llmApiKey);
  const provider = selectedProvider ?? detectedProvider ?? savedKey?.provider ?? LLM_PROVIDERS[0];

  function submitKey(): void {
    const keyProblem = findApiKeyProblem(llmApiKey);
    setProblem(keyProblem);
    if (keyProblem) return;
    setIsSaving(true);
    saveApiKey({ provider, llmApiKey }).then(onClose, () => {
      setProblem('saveFailed');
      setIsSaving(false);
    });
  }

  return (
    <AppDialog
      title={savedKey ? 'Replace API key' : 'Add API key'}
      actions={[
        { label: 'Cancel', onPress: onClose },
        { label: 'Save', onPress: submitKey, isBusy: isSaving },
      ]}
      // Providers show a key only once, so a stray tap must not discard it.
      onDismiss={text === '' ? onClose : Keyboard.dismiss}
    >
      <SegmentedControl
        label="Provider"
        options={PROVIDER_OPTIONS}
        value={provider}
        onChange={setSelectedProvider}
      />
      <TextField
        autoFocus
        secureTextEntry
        label="API key"
        hint={`Create one in your ${PROVIDER_NAMES[provider]} developer account. It is sent only to ${PROVIDER_NAMES[provider]}.`}
        errorMessage={problem && ERROR_MESSAGES[problem]}
        onChangeText={(nextText) => {
          setText(nextText);
          setProblem(null);
        }}
        onSubmitEditing={submitKey}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      {detectedProvider && detectedProvider !== provider && (
        <Callout
          tone="warning"
          message={`This looks like a key for ${PROVIDER_NAMES[detectedProvider]}. Check the provider before you save.`}
        />
      )}
    </AppDialog>
  );
}
