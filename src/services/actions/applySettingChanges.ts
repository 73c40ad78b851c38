import type { Setting, SettingChange } from '../../matter/settings/Setting';
import type { Services } from '../Services';
import { type ActionFailure, getActionFailure, isUnanswered } from './ActionFailure';
import { type ConfigChange, saveConfigChanges } from './actionLogs';

export interface ChangeResult extends SettingChange {
  failure: ActionFailure | null;
}

interface ApplyResult {
  results: ChangeResult[];
  /** The settings as read afterwards. Null if that was not possible. */
  settings: Setting[] | null;
  /** False if the `ConfigChange` rows could not be stored, which does not stop the writes. */
  isRecorded: boolean;
}

function formatStoredError({ code, matterStatus }: ActionFailure): string {
  return matterStatus === null ? code : `${code}:0x${matterStatus.toString(16)}`;
}

function applyWriteOutcome(row: ConfigChange, failure: ActionFailure | null): ConfigChange {
  if (!failure) return { ...row, status: 'applied' };
  return { ...row, status: 'failed', error: formatStoredError(failure) };
}

/** Writes `changes` in sequence, records each, and re-reads every setting. Never rejects. */
export async function applySettingChanges(
  { homeGateway, storage, createId }: Pick<Services, 'homeGateway' | 'storage' | 'createId'>,
  accessoryId: string,
  changes: SettingChange[],
): Promise<ApplyResult> {
  let isRecorded = true;
  async function saveRows(rows: ConfigChange[]): Promise<void> {
    try {
      await saveConfigChanges(storage, rows);
    } catch {
      isRecorded = false;
    }
  }

  const at = new Date().toISOString();
  const rows = changes.map((change): ConfigChange => {
    return { id: createId(), accessoryId, ...change, status: 'pending', error: null, at };
  });
  await saveRows(rows);

  const results: ChangeResult[] = [];
  let failure: ActionFailure | null = null;
  for (const row of rows) {
    const { attribute, oldValue, newValue } = row;
    // Once the accessory stops answering, the remaining changes fail with the same cause, unsent.
    if (!isUnanswered(failure)) {
      const write = homeGateway.writeSetting(accessoryId, attribute, newValue);
      failure = await write.then(() => null, getActionFailure);
    }
    results.push({ attribute, oldValue, newValue, failure });
    await saveRows([applyWriteOutcome(row, failure)]);
  }

  const settings = isUnanswered(failure)
    ? null
    : await homeGateway.readSettings(accessoryId).catch(() => null);
  return { results, settings, isRecorded };
}
