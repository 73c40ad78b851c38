import { useState } from 'react';
import { Keyboard } from 'react-native';
import { NOT_RECORDED_MESSAGE } from '../../../format/describeActionFailure';
import { useAppStore } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { type ChangePlan, type Drafts, planChanges } from '../../../matter/settings/planChanges';
import type { Draft } from '../../../matter/settings/resolveDraft';
import type { Setting } from '../../../matter/settings/Setting';
import {
  applySettingChanges,
  type ChangeResult,
} from '../../../services/actions/applySettingChanges';
import { useExclusiveAction } from '../useExclusiveAction';

export interface SettingsFormState {
  settings: Setting[];
  drafts: Drafts;
  plan: ChangePlan;
  /** The results of the last Apply, without the settings that were edited since. */
  results: ChangeResult[];
  isApplying: boolean;
  editSetting: (attribute: string, draft: Draft) => void;
  applyChanges: () => void;
}

function mergeAcceptedValues(settings: Setting[], results: ChangeResult[]): Setting[] {
  return settings.map((setting) => {
    const result = results.find(({ attribute }) => attribute === setting.attribute);
    return result && !result.failure ? { ...setting, value: result.newValue } : setting;
  });
}

/** Keeps values and not typed text, which would change meaning with the display unit. */
function getRetryDrafts(results: ChangeResult[]): Drafts {
  const failedResults = results.filter(({ failure }) => failure !== null);
  return Object.fromEntries(failedResults.map(({ attribute, newValue }) => [attribute, newValue]));
}

export function useSettingsForm(
  accessoryId: string,
  initialSettings: Setting[],
): SettingsFormState {
  const services = useServices();
  const showMessage = useAppStore('messages', (state) => state.showMessage);
  const [settings, setSettings] = useState(initialSettings);
  const [drafts, setDrafts] = useState<Drafts>({});
  const [results, setResults] = useState<ChangeResult[]>([]);
  const plan = planChanges(settings, drafts);

  const { runAction, isRunning } = useExclusiveAction(async () => {
    Keyboard.dismiss();
    const outcome = await applySettingChanges(services, accessoryId, plan.changes);
    setSettings(outcome.settings ?? mergeAcceptedValues(settings, outcome.results));
    setDrafts(getRetryDrafts(outcome.results));
    setResults(outcome.results);
    const hasFailure = outcome.results.some(({ failure }) => failure !== null);
    services.phone.playHaptic(hasFailure ? 'error' : 'success');
    if (!outcome.isRecorded) showMessage(NOT_RECORDED_MESSAGE);
  });

  function editSetting(attribute: string, draft: Draft): void {
    setDrafts((current) => ({ ...current, [attribute]: draft }));
    setResults((current) => current.filter((result) => result.attribute !== attribute));
  }

  return {
    settings,
    drafts,
    plan,
    results,
    isApplying: isRunning,
    editSetting,
    applyChanges: runAction,
  };
}
