import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type LlmProvider, PROVIDER_NAMES } from '../../services/llm/llmProviders';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';

interface AnalyzeBarProps {
  provider: LlmProvider;
  detail: string;
  isAnalyzing: boolean;
  isDisabled: boolean;
  onAnalyze: () => void;
  onCancel: () => void;
}

/** Cancel appears opposite Analyze, so that a double tap cannot abort a paid request. */
export function AnalyzeBar(props: AnalyzeBarProps): ReactElement {
  const { provider, detail, isAnalyzing, isDisabled, onAnalyze, onCancel } = props;
  const title = `Sends to ${PROVIDER_NAMES[provider]}`;
  return (
    <BottomBar summary={isAnalyzing ? null : { title, detail }}>
      {isAnalyzing && (
        <Button variant="tonal" label="Cancel" onPress={onCancel} style={styles.button} />
      )}
      <Button
        label="Analyze"
        isDisabled={isDisabled || isAnalyzing}
        onPress={onAnalyze}
        style={styles.button}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 128, paddingHorizontal: 16 },
});
