import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, test } from 'node:test';
import { startBrowserSession } from '../../dev/browser/startBrowserSession';

const STEP_COUNT = 12;

let session;
let app;

before(async () => (session = await startBrowserSession()));
after(() => session.close());

beforeEach(async () => {
  app = await session.openApp();
  await app.runScan();
});

afterEach(async () => {
  await app.page.close();
  assert.deepEqual(app.errors, []);
});

async function getNodeCenter(deviceName) {
  const { x, y, width, height } = await app
    .findControl(new RegExp(`^${deviceName},`))
    .boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

function getDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

async function measureLinkLength() {
  return getDistance(await getNodeCenter('Stairs switch'), await getNodeCenter('Landing motion'));
}

/** Moves fingers along `getPoints(0..1)`, and rests before lifting them so that no decay follows. */
async function moveFingers(getPoints, beforeLift = async () => undefined) {
  const client = await app.page.context().newCDPSession(app.page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    const touchPoints = getPoints(step / STEP_COUNT).map((point, id) => ({ ...point, id }));
    await client.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await app.page.waitForTimeout(300);
  await beforeLift();
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await app.page.waitForTimeout(1000);
}

function pinchOpen({ x, y }, beforeLift?) {
  return moveFingers(
    (progress) => [-1, 1].map((side) => ({ x, y: y + side * (15 + 95 * progress) })),
    beforeLift,
  );
}

test('a pinch magnifies the graph', async () => {
  const fittedLength = await measureLinkLength();

  await pinchOpen(await getNodeCenter('Stairs switch'));

  assert.ok((await measureLinkLength()) > 1.8 * fittedLength);
});

test('a pinch keeps the node between the fingers where it is', async () => {
  const center = await getNodeCenter('Stairs switch');

  await pinchOpen(center);

  assert.ok(getDistance(center, await getNodeCenter('Stairs switch')) < 12);
});

test('the graph is not redrawn until a gesture ends', async () => {
  const scene = app.page.getByRole('figure').locator('> div');
  const expectedHtml = await scene.innerHTML();

  await pinchOpen(await getNodeCenter('Stairs switch'), async () => {
    assert.equal(await scene.innerHTML(), expectedHtml);
  });
});

test('the fit button undoes a pinch', async () => {
  const fittedCenter = await getNodeCenter('Garage plug');
  await pinchOpen(await getNodeCenter('Stairs switch'));

  await app.tapControl('Fit to screen');
  await app.page.waitForTimeout(1000);

  assert.ok(getDistance(fittedCenter, await getNodeCenter('Garage plug')) < 1);
});

for (const [viewName, prepareView] of [
  ['at fit', async () => undefined],
  ['zoomed in', async () => pinchOpen(await getNodeCenter('Landing motion'))],
]) {
  test(`a pan moves the graph ${viewName}`, async () => {
    await prepareView();
    const start = await getNodeCenter('Landing motion');

    await moveFingers((progress) => [{ x: 150 + 70 * progress, y: 400 }]);

    assert.ok((await getNodeCenter('Landing motion')).x - start.x > 40);
  });

  test(`a tap beside a child dot opens that device ${viewName}`, async () => {
    await prepareView();
    const { x, y } = await getNodeCenter('Landing motion');

    await app.page.touchscreen.tap(x + 8, y);

    await assert.doesNotReject(app.findControl('Landing motion', 'heading').waitFor());
  });
}
