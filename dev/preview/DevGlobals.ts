import type { FakeSettingsStore } from '../fakes/createFakeSettingsStore';
import type { FakeSettings } from '../fakes/FakeSettings';

/** The globals through which a browser script controls the dev app. */
export interface DevGlobals {
  /** Set before the app loads. It also hides the scenario control. */
  initialFakeSettings?: Partial<FakeSettings>;
  /** Set before the app loads, to imitate the system's text size. */
  fontScale?: number;
  fakeSettingsStore?: FakeSettingsStore;
}
