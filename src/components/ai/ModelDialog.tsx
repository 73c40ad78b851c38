import { union } from 'es-toolkit/array';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { BUILT_IN_MODELS, type LlmProvider, PROVIDER_NAMES } from '../../services/llm/llmProviders';
import { MAX_MODEL_ID_LENGTH, parseModelId } from '../../services/llm/parseModelId';
import { AppDialog } from '../ui/AppDialog';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';

const INVALID_ID_MESSAGE = `Use up to ${MAX_MODEL_ID_LENGTH} letters, digits, dots and dashes, without spaces.`;

interface ModelDialogProps {
  provider: LlmProvider;
  model: string;
  onSelect: (model: string) => void;
  onClose: () => void;
}

export function ModelDialog({
  provider,
  model,
  onSelect,
  onClose,
}: ModelDialogProps): ReactElement {
  const { colors } = useTheme();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const isEmpty = text.trim() === '';

  function submitText(): void {
    const modelId = parseModelId(text);
    if (modelId) onSelect(modelId);
    else setIsInvalid(true);
  }

  return (
    <AppDialog
      title={`${PROVIDER_NAMES[provider]} model`}
      actions={[
        { label: 'Cancel', onPress: onClose },
        { label: 'Use ID', onPress: submitText, isDisabled: isEmpty },
      ]}
      onDismiss={isEmpty ? onClose : Keyboard.dismiss}
    >
      {/* The field is first so that the keyboard covers neither it nor its error. */}
      <TextField
        label="Type a model ID, or choose below"
        errorMessage={isInvalid ? INVALID_ID_MESSAGE : null}
        onChangeText={(nextText) => {
          setText(nextText);
          setIsInvalid(false);
        }}
        onSubmitEditing={submitText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <View role="radiogroup" aria-label="Model">
        {union(BUILT_IN_MODELS[provider], [model]).map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === model}
            onPress={() => onSelect(option)}
            style={styles.option}
          >
            <Icon
              name={option === model ? 'radiobox-marked' : 'radiobox-blank'}
              color={option === model ? colors.primary : colors.outline}
              size={24}
            />
            <AppText style={styles.label}>{option}</AppText>
          </Touchable>
        ))}
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});
