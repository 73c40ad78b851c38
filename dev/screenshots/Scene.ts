import type { AppPage } from '../browser/AppPage';
import type { FakeSettings } from '../fakes/FakeSettings';

/** A sequence of steps from a fresh install, with a screenshot of each state on the way. */
export interface Scene {
  name: string;
  settings?: Partial<FakeSettings>;
  /** `takeScreenshot` saves the current state in light and in dark. */
  run: (app: AppPage, takeScreenshot: (stateName: string) => Promise<void>) => Promise<void>;
}
