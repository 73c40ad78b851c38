import { range } from 'es-toolkit/math';
import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage';
import { readStoredRows } from '../../../tests/support/readStoredRows';
import { saveConfigChanges, saveTimeSyncRecord } from './actionLogs';

const TIME = '2026-07-01T12:00:00.000Z';

function createChange(index) {
  const change = { accessoryId: 'a1', attribute: '1/8/16', oldValue: 0, newValue: index };
  return { id: String(index), ...change, status: 'applied', error: null, at: TIME };
}

function createRecord(driftSec) {
  return {
    accessoryId: 'a1',
    deviceTime: TIME,
    phoneTime: TIME,
    driftSec,
    timeSource: null,
    appliedAt: null,
  };
}

test('keeps the newest 500 config changes', async () => {
  const storage = createMemoryStorage();
  await saveConfigChanges(storage, range(500).map(createChange));

  await saveConfigChanges(storage, [createChange(500)]);

  const rows = await readStoredRows(storage, 'configChanges');
  expect(rows.map(({ newValue }) => newValue)).toEqual(range(1, 501));
});

test('keeps the newest 500 time sync records', async () => {
  const json = JSON.stringify({ formatVersion: 1, value: range(500).map(createRecord) });
  const storage = createMemoryStorage(new Map([['timeSyncRecords', json]]));

  await saveTimeSyncRecord(storage, createRecord(500));

  const rows = await readStoredRows(storage, 'timeSyncRecords');
  expect(rows.map(({ driftSec }) => driftSec)).toEqual(range(1, 501));
});

test('loses no row when two saves overlap', async () => {
  const storage = createMemoryStorage();

  await Promise.all([1, 2].map((index) => saveConfigChanges(storage, [createChange(index)])));

  expect(await readStoredRows(storage, 'configChanges')).toHaveLength(2);
});
