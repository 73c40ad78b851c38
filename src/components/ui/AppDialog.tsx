import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

interface AppDialogProps {
  title: string;
  message?: string;
  /** Rendered in a portal, outside the navigation context. */
  children?: ReactNode;
  actions: ButtonProps[];
  /** Called for a tap outside the dialog and for Android's back button. */
  onDismiss: () => void;
}

/** Visible while mounted. It stays above the keyboard. */
export function AppDialog({
  title,
  message,
  children,
  actions,
  onDismiss,
}: AppDialogProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(message ? `${title}. ${message}` : title);
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Modal
            visible
            onDismiss={onDismiss}
            overlayAccessibilityLabel="Close dialog"
            style={styles.column}
            contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
          >
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {message ? <AppText color="secondaryText">{message}</AppText> : null}
              {children}
            </ScrollView>
            <View style={styles.actions}>
              {actions.map((action) => (
                <Button key={action.label} variant="text" {...action} />
              ))}
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // On iOS, Paper splits `dialog` over two views that both have its background, and gives the
  // maximum sizes only to the inner one. The limits are therefore on the column around them.
  column: {
    left: 'auto',
    right: 'auto',
    alignSelf: 'center',
    width: '88%',
    maxWidth: 440,
    paddingVertical: 16,
  },
  dialog: { maxHeight: '100%', borderRadius: 24 },
  content: { gap: 12, padding: 24, paddingBottom: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', padding: 12 },
});
