import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import type { DeviceSnapshot } from '../../mesh/model';
import { getNicknameLength, isValidNickname, MAX_NICKNAME_LENGTH } from '../../mesh/nicknames';
import { AppDialog } from '../ui/AppDialog';
import type { ButtonProps } from '../ui/Button';
import { TextField } from '../ui/TextField';

interface NicknameDialogProps {
  device: DeviceSnapshot;
  onClose: () => void;
}

function formatLengthError(text: string): string | null {
  const length = getNicknameLength(text);
  if (length <= MAX_NICKNAME_LENGTH) return null;
  return `Use at most ${MAX_NICKNAME_LENGTH} characters. This has ${length}.`;
}

export function NicknameDialog({ device, onClose }: NicknameDialogProps): ReactElement {
  const { phone } = useServices();
  const setNickname = useAppStore('nicknames', (state) => state.setNickname);
  const savedText = device.nickname ?? '';
  const [text, setText] = useState(savedText);
  const [submitError, setSubmitError] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  async function saveNickname(nickname: string | null): Promise<void> {
    setIsSaving(true);
    try {
      await setNickname(device, nickname);
      phone.playHaptic('success');
      onClose();
    } catch {
      phone.playHaptic('error');
      setSubmitError('The change could not be saved. Free up space on this phone, then try again.');
      setIsSaving(false);
    }
  }

  function submitText(): void {
    if (isValidNickname(text)) void saveNickname(text);
    else setSubmitError('Enter a nickname.');
  }

  const removeAction: ButtonProps = {
    label: 'Remove',
    variant: 'destructive',
    isDisabled: isSaving,
    style: styles.remove,
    onPress: () => void saveNickname(null),
  };
  return (
    <AppDialog
      title="Set nickname"
      actions={[
        ...(device.nickname === null ? [] : [removeAction]),
        { label: 'Cancel', isDisabled: isSaving, onPress: onClose },
        { label: 'Save', isDisabled: isSaving, onPress: submitText },
      ]}
      // A stray tap outside the dialog must not discard typed text.
      onDismiss={() => {
        if (text === savedText) onClose();
      }}
    >
      <TextField
        autoFocus
        label="Nickname"
        placeholder={device.name}
        defaultValue={savedText}
        hint={`Up to ${MAX_NICKNAME_LENGTH} characters. Its name in other apps does not change.`}
        errorMessage={formatLengthError(text) ?? submitError}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submitText}
        onChangeText={(nextText) => {
          setText(nextText);
          setSubmitError(null);
        }}
      />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  remove: { marginRight: 'auto' },
});
