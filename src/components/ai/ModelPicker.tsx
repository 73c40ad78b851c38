import { type ReactElement, useState } from 'react';
import type { LlmProvider } from '../../services/llm/llmProviders';
import { ListRow } from '../ui/ListRow';
import { ModelDialog } from './ModelDialog';

interface ModelPickerProps {
  title: string;
  provider: LlmProvider;
  model: string;
  onChange: (model: string) => void;
}

export function ModelPicker({ title, provider, model, onChange }: ModelPickerProps): ReactElement {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const closeDialog = (): void => setIsDialogVisible(false);
  return (
    <>
      <ListRow
        icon="cube-outline"
        title={title}
        subtitle={model}
        onPress={() => setIsDialogVisible(true)}
      />
      {isDialogVisible && (
        <ModelDialog
          provider={provider}
          model={model}
          onSelect={(selectedModel) => {
            closeDialog();
            onChange(selectedModel);
          }}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
