import { latestPositionsSchema } from '@swathline/domain';
import { expect, test } from 'vitest';
import { removeMember } from '../../server/src/services/members';
import { revokeSessions } from '../../server/src/services/sessions';
import { buildItem } from './support/items';
import { startServerFixture, type Caller } from './support/startServerFixture';

const { server, createCrew, createCaller } = await startServerFixture();
const { pilot, operationId } = await createCrew();
const PING = { lat: 40.812345, lon: -98.512345, heading: 270, at: 2000 };

const setSharing = (driver: Caller, shareLocation: boolean) =>
  driver.api.push(
    buildItem('member', { shareLocation }, { entityId: driver.id }),
  );

async function createSharingDriver(): Promise<Caller> {
  const driver = await createCaller(operationId, { role: 'driver' });
  await setSharing(driver, true);
  await driver.api.post('/positions', PING);
  return driver;
}

async function getPosition({ id }: Caller) {
  const { positions, serverTime } = latestPositionsSchema.parse(
    (await pilot.api.get('/positions/latest')).json,
  );
  const position = positions.find(({ memberId }) => memberId === id);
  return position && { ...position, ageMs: serverTime - position.at };
}

test("keeps the newest ping, under the sender's own id", async () => {
  const driver = await createSharingDriver();
  await driver.api.post('/positions', {
    ...PING,
    lat: 1,
    at: 1999,
    memberId: pilot.id,
  });
  expect(await getPosition(driver)).toMatchObject(PING);
  expect(await getPosition(pilot)).toBeUndefined();
  await driver.api.post('/positions', { lat: 41, lon: -98, at: 2001 });
  expect(await getPosition(driver)).toMatchObject({ lat: 41, heading: null });
});

test('a ping dated tomorrow has no negative age and does not outrank the next ping', async () => {
  const driver = await createSharingDriver();
  await driver.api.post('/positions', { ...PING, at: Date.now() + 86_400_000 });
  expect((await getPosition(driver))?.ageMs).toBeGreaterThanOrEqual(0);
  await driver.api.post('/positions', { ...PING, lat: 41, at: Date.now() });
  expect(await getPosition(driver)).toMatchObject({ lat: 41 });
});

test.each<[string, (driver: Caller) => Promise<unknown>]>([
  ['turning sharing off', driver => setSharing(driver, false)],
  ['sign-out', driver => driver.api.post('/auth/logout')],
  ['removal', driver => removeMember(server.context, driver.member)],
  [
    'session revocation',
    driver => revokeSessions(server.context, driver.member),
  ],
])(
  '%s deletes the position, and a late ping does not restore it',
  async (_name, stopSharing) => {
    const driver = await createSharingDriver();
    await stopSharing(driver);
    await driver.api.post('/positions', PING);
    expect(await getPosition(driver)).toBeUndefined();
  },
);
