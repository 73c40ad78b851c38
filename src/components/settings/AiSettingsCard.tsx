import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { type LlmProvider, PROVIDER_NAMES } from '../../services/llm/llmProviders';
import { getDefaultModel } from '../../stores/createAiSettingsSlice';
import { ModelPicker } from '../ai/ModelPicker';
import { AppDialog } from '../ui/AppDialog';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ApiKeyDialog } from './ApiKeyDialog';

function DefaultModelPicker({ provider }: { provider: LlmProvider }): ReactElement {
  const defaultModel = useAppStore('ai', (state) => getDefaultModel(state, provider));
  const setDefaultModel = useAppStore('ai', (state) => state.setDefaultModel);
  return (
    <ModelPicker
      title="Default model"
      provider={provider}
      model={defaultModel}
      onChange={(model) => void setDefaultModel(provider, model)}
    />
  );
}

export function AiSettingsCard(): ReactElement {
  const savedKey = useAppStore('ai', (state) => state.savedKey);
  const deleteApiKey = useAppStore('ai', (state) => state.deleteApiKey);
  const [visibleDialog, setVisibleDialog] = useState<'enterKey' | 'deleteKey' | null>(null);
  const closeDialog = (): void => setVisibleDialog(null);

  function confirmDeletion(): void {
    closeDialog();
    void deleteApiKey();
  }

  return (
    <>
      {savedKey ? (
        <Card>
          <View>
            <ListRow
              icon="key-outline"
              title={`${PROVIDER_NAMES[savedKey.provider]} API key`}
              subtitle={`•••• ${savedKey.lastCharacters}`}
            />
            <View style={styles.actions}>
              <Button
                variant="text"
                label="Replace key"
                onPress={() => setVisibleDialog('enterKey')}
              />
              <Button
                variant="destructive"
                label="Delete key"
                onPress={() => setVisibleDialog('deleteKey')}
              />
            </View>
          </View>
          <DefaultModelPicker provider={savedKey.provider} />
        </Card>
      ) : (
        <Card>
          <ListRow
            icon="key-outline"
            title="Add API key"
            subtitle="From OpenAI, Anthropic or Gemini"
            onPress={() => setVisibleDialog('enterKey')}
          />
          <ListRow
            icon="cube-outline"
            iconTone="neutral"
            title="Default model"
            subtitle="Add a key to choose one"
          />
        </Card>
      )}
      {visibleDialog === 'enterKey' && <ApiKeyDialog onClose={closeDialog} />}
      {visibleDialog === 'deleteKey' && (
        <AppDialog
          title="Delete your API key?"
          message="It is removed from this phone, and stays valid with your provider. Saved answers are kept."
          actions={[
            { label: 'Cancel', onPress: closeDialog },
            { label: 'Delete', variant: 'destructive', onPress: confirmDeletion },
          ]}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Aligns the button labels with the text of the row above.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -10,
    paddingBottom: 4,
    paddingLeft: 52,
  },
});
