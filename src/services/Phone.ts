export type HapticKind = 'success' | 'warning' | 'error';

/** The features of the phone itself that the app uses. */
export interface Phone {
  /** Returns the function that lets the screen sleep again. */
  keepScreenAwake: () => () => void;
  playHaptic: (kind: HapticKind) => void;
  openSystemSettings: () => void;
  /** Calls `listener` each time the app enters `state`. Returns an unsubscriber. */
  onAppState: (state: 'active' | 'background', listener: () => void) => () => void;
}
