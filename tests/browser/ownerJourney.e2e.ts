import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, afterEach, before, test } from 'node:test';
import { startBrowserSession } from '../../dev/browser/startBrowserSession';
import { FAKE_API_KEYS } from '../../dev/fakes/fakeApiKeys';

// The tests are the steps of one session on a fresh install, and each starts on a home tab.

let session;
let app;

before(async () => {
  session = await startBrowserSession();
  app = await session.openApp();
});
after(() => session.close());
afterEach(() => assert.deepEqual(app.errors.splice(0), []));

function assertTextAppears(text) {
  return assert.doesNotReject(app.waitForText(text));
}

test('the owner learns why a sensor stopped responding', async () => {
  await app.runScan('demo-earlier');
  await app.runScan('demo');

  await app.tapGraphNode('Leak sensor');

  await assertTextAppears('Its battery may be empty');
  await app.goBack();
});

test('the owner learns where a plug should go', async () => {
  await app.tapControl('Weak points: 2');

  await assertTextAppears('Add a router between Garage and Stairs');
  await app.openTab('Graph');
});

test('the owner fixes a clock', async () => {
  await app.tapGraphNode('Garage door sensor');
  await app.tapControl('Time sync');
  await assertTextAppears('Its clock is 5 minutes behind');

  await app.tapControl('Apply');

  await assertTextAppears(/^[+−]?[0-2] s$/);
  await app.tapControl('Close');
  await app.goBack();
});

test('the owner changes a setting', async () => {
  await app.tapGraphNode('Bedroom lamp');
  await app.tapControl('Configure');

  await app.fillField('Fade time', ' 2,5 ');
  await app.tapControl('Apply');

  await assertTextAppears('1 change applied');
  await app.goBack();
  await app.goBack();
});

test('the owner names an unknown child', async () => {
  await app.tapGraphNode('Child 0x1049');
  await app.tapControl('Nickname');

  await app.fillField('Nickname', 'Doorbell');
  await app.tapControl('Save');
  await app.goBack();

  await assertTextAppears('Doorbell');
});

test('the owner buys Pro and finds the current scan in History', async () => {
  await app.tapControl('History');

  await app.tapControl(/^Buy for/);

  await assertTextAppears(/^1 of 200 saved/);
  await app.goBack();
});

test('the owner adds the plug, scans again and compares', async () => {
  await app.runScan('demo-later');
  await app.tapControl('History');

  for (const index of [0, 1]) await app.page.getByRole('checkbox').nth(index).tap();
  await app.tapControl('Compare');

  await assertTextAppears('Garage plug → Workshop plug');
  await app.goBack();
  await app.goBack();
});

test('the owner exports the scan', async () => {
  const download = app.page.waitForEvent('download');

  await app.openMenuItem('Export');

  const { formatVersion, scan } = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  assert.deepEqual([formatVersion, scan.deviceCount], [1, 26]);
});

test('the owner adds a key and gets an AI diagnosis', async () => {
  await app.openMenuItem('AI Diagnose');
  await app.tapControl('Open Settings');
  await app.tapControl(/^Add API key/);
  await app.fillField('API key', FAKE_API_KEYS.openai);
  await app.tapControl('Save');
  await app.goBack();

  await app.tapControl('Analyze');

  await assertTextAppears('Likely causes');
});

test('the scans and the purchase are still there after a restart', async () => {
  await app.page.reload();
  await assertTextAppears('Scan complete · 26 accessories');

  await app.tapControl('History');

  await assertTextAppears(/^2 of 200 saved/);
});
