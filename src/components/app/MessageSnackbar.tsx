import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { CONTROL_RADIUS, FLOATING_BAR_HEIGHT, TAB_BAR_HEIGHT } from '../../constants/layout';
import { MAX_FONT_SCALE } from '../../constants/typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppStore';

const MESSAGE_DURATION_MS = 6000;

/** Shows queued messages one at a time, above the controls at the bottom of the screen. */
export function MessageSnackbar({
  isTabBarVisible,
}: {
  isTabBarVisible: boolean;
}): ReactElement | null {
  const message = useAppStore('messages', (state) => state.messages[0]);
  const dismissMessage = useAppStore('messages', (state) => state.dismissMessage);
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Snackbar
      key={message}
      visible
      duration={MESSAGE_DURATION_MS}
      onDismiss={dismissMessage}
      onIconPress={dismissMessage}
      icon="close"
      iconAccessibilityLabel="Dismiss"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      wrapperStyle={[styles.wrapper, isTabBarVisible && styles.aboveTabBar]}
      style={styles.snackbar}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: FLOATING_BAR_HEIGHT - 8, maxWidth: 560, alignSelf: 'center' },
  aboveTabBar: { marginBottom: TAB_BAR_HEIGHT },
  snackbar: { marginHorizontal: 16, borderRadius: CONTROL_RADIUS },
});
