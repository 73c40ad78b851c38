import { readFileSync } from 'node:fs';
import path from 'node:path';
import { assignHome, createDemoHome, createEarlierDemoHome } from '../../dev/homes/createDemoHome';
import { scanCapture } from '../../dev/replay/scanCapture';
import { createSmallHome } from '../../tests/support/createSmallHome';
import { createExportFile } from './createExportFile';

test('names the file after the local start time and never after the home', async () => {
  const snapshot = await scanCapture(assignHome(createSmallHome(), '../Flat 2/3'));
  snapshot.scan.startedAt = new Date(2027, 0, 8, 21, 38, 2).toISOString();

  expect(createExportFile(snapshot, {}).fileName).toBe('meshglass-scan-2027-01-08-213802.json');
});

test('exports the whole snapshot with the format version', async () => {
  const snapshot = await scanCapture(createSmallHome());

  expect(JSON.parse(createExportFile(snapshot, {}).json)).toEqual({
    formatVersion: 1,
    ...snapshot,
  });
});

test('sets the nickname beside the name', async () => {
  const { json } = createExportFile(await scanCapture(createSmallHome()), { Lamp: 'Zoë’s "lamp"' });

  expect(JSON.parse(json).devices).toMatchObject([
    { name: 'Lamp', nickname: 'Zoë’s "lamp"' },
    { name: 'Plug', nickname: null },
  ]);
});

test('exports no field that docs/export-format.md omits', async () => {
  const documentation = readFileSync(path.join(__dirname, '../../docs/export-format.md'), 'utf8');
  const snapshot = await scanCapture(createDemoHome(), await scanCapture(createEarlierDemoHome()));

  const fieldNames = new Set(createExportFile(snapshot, {}).json.match(/\w+(?=":)/g));

  expect(fieldNames).toContain('parentName');
  expect([...fieldNames].filter((name) => !documentation.includes(`\`${name}\``))).toEqual([]);
});
