import type { ReactElement } from 'react';
import { StyleSheet, TextInput as NativeTextInput, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { CONTROL_RADIUS } from '../../constants/layout';
import { MAX_FONT_SCALE } from '../../constants/typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'value'> {
  label: string;
  /** Replaces `hint` and marks the field invalid. */
  errorMessage?: string | null;
  hint?: string;
}

/** Uncontrolled: a dialog's portal delivers props one render late, which would move the cursor. */
export function TextField({
  label,
  errorMessage,
  hint,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const helperText = errorMessage ?? hint;
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="secondaryText">
        {label}
      </AppText>
      <TextInput
        dense
        mode="outlined"
        aria-label={label}
        error={Boolean(errorMessage)}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        outlineStyle={styles.outline}
        style={[styles.input, { backgroundColor: colors.surface }]}
        // Paper passes its own copy of the text as `value`, even beside `defaultValue`.
        render={(nativeProps) => <NativeTextInput {...nativeProps} value={undefined} />}
        {...inputProps}
      />
      {helperText ? (
        <AppText aria-live="polite" variant="secondary" tone={errorMessage ? 'error' : undefined}>
          {helperText}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  outline: { borderRadius: CONTROL_RADIUS },
  input: { minHeight: 48, justifyContent: 'center' },
});
