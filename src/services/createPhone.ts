import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Linking } from 'react-native';
import type { HapticKind, Phone } from './Phone';

const FEEDBACK_TYPES: Record<HapticKind, NotificationFeedbackType> = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

/** No result depends on these side effects, so their failure is not an error. */
function ignoreFailure(operation: Promise<unknown>): void {
  operation.catch(() => undefined);
}

export function createPhone(): Phone {
  let wakeLockCount = 0;
  return {
    keepScreenAwake: () => {
      // Overlapping operations must not release each other's lock.
      const tag = `wakeLock:${++wakeLockCount}`;
      ignoreFailure(activateKeepAwakeAsync(tag));
      return () => ignoreFailure(deactivateKeepAwake(tag));
    },
    playHaptic: (kind) => ignoreFailure(notificationAsync(FEEDBACK_TYPES[kind])),
    openSystemSettings: () => ignoreFailure(Linking.openSettings()),
    onAppState: (state, listener) => {
      const subscription = AppState.addEventListener('change', (nextState) => {
        if (nextState === state) listener();
      });
      return () => subscription.remove();
    },
  };
}
