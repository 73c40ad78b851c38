import { createId } from '../../../dev/fakes/createId';
import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage';
import { createRefusal } from '../../../dev/fakes/createRefusal';
import { createTestGateway } from '../../../tests/support/createTestGateway';
import { readStoredRows } from '../../../tests/support/readStoredRows';
import { applySettingChanges } from './applySettingChanges';

const CHANGES = [
  { attribute: '1/6/16387', oldValue: 0, newValue: null },
  { attribute: '1/8/16', oldValue: 10, newValue: 25 },
];

function createLamp(fakeSettings = {}) {
  const { gateway, writeAttribute } = createTestGateway(
    { '1/6/16387': 0, '1/8/16': 10 },
    fakeSettings,
  );
  const storage = createMemoryStorage();
  return {
    storage,
    writeAttribute,
    applyChanges: () =>
      applySettingChanges({ homeGateway: gateway, storage, createId }, 'a1', CHANGES),
    readRows: () => readStoredRows(storage, 'configChanges'),
  };
}

test('stores each change as pending before the first write', async () => {
  const { applyChanges, readRows, writeAttribute } = createLamp();
  let rowsDuringWrite;
  writeAttribute.mockImplementationOnce(async () => (rowsDuringWrite = await readRows()));

  await applyChanges();

  expect(rowsDuringWrite.map(({ status }) => status)).toEqual(['pending', 'pending']);
});

test('continues after a refusal and records its Matter status', async () => {
  const { applyChanges, readRows, writeAttribute } = createLamp();
  writeAttribute.mockRejectedValueOnce(createRefusal(0x88));

  await applyChanges();

  expect(await readRows()).toMatchObject([
    { status: 'failed', error: 'refused:0x88' },
    { status: 'applied', error: null },
  ]);
});

test('fails the remaining changes unsent once the accessory is unreachable', async () => {
  const { applyChanges, readRows, writeAttribute } = createLamp({ writeOutcome: 'unreachable' });

  await applyChanges();

  expect(writeAttribute).toHaveBeenCalledTimes(1);
  expect(await readRows()).toMatchObject([
    { status: 'failed', error: 'unreachable', newValue: null },
    { status: 'failed', error: 'unreachable', newValue: 25 },
  ]);
});

test('still writes when the rows cannot be stored', async () => {
  const { applyChanges, storage } = createLamp();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk is full'));

  expect(await applyChanges()).toMatchObject({
    isRecorded: false,
    settings: [{ value: null }, { value: 25 }],
  });
});

test('re-reads the other setpoint, which a thermostat may have moved', async () => {
  const { gateway } = createTestGateway({ '1/513/18': 2000, '1/513/17': 2400 });
  const writeSetting = async (...writeArguments) => {
    await gateway.writeSetting(...writeArguments);
    await gateway.writeSetting('a1', '1/513/17', 2550);
  };
  const services = {
    homeGateway: { ...gateway, writeSetting },
    storage: createMemoryStorage(),
    createId,
  };

  const { settings } = await applySettingChanges(services, 'a1', [
    { attribute: '1/513/18', oldValue: 2000, newValue: 2300 },
  ]);

  expect(settings.map(({ value }) => value)).toEqual([2300, 2550]);
});
