import { browseBorderRouters } from './browseBorderRouters';

const HUB = { serviceName: 'Hub', txt: { sb: '000001b1' } };

const browseServices = (browse) => browseBorderRouters({ browseBorderRouters: browse }, 3000);

test('browses again after a denial, which the first permission prompt can cause', async () => {
  const browse = jest
    .fn()
    .mockRejectedValueOnce({ code: 'permissionDenied' })
    .mockResolvedValueOnce([HUB]);

  expect(await browseServices(browse)).toEqual([HUB]);
});

test.each([
  ['permissionDenied', 2],
  ['failed', 1],
])('rejects with %s after %i attempt(s)', async (code, attemptCount) => {
  const browse = jest.fn().mockRejectedValue({ code });

  await expect(browseServices(browse)).rejects.toMatchObject({ code });
  expect(browse).toHaveBeenCalledTimes(attemptCount);
});

test('keeps the most complete record of a service that is reported twice', async () => {
  expect(await browseServices(async () => [{ serviceName: 'Hub', txt: {} }, HUB])).toEqual([HUB]);
});

test('converts TXT keys to lowercase', async () => {
  const [{ txt }] = await browseServices(async () => [{ serviceName: 'Hub', txt: { NN: '41' } }]);

  expect(txt).toEqual({ nn: '41' });
});
