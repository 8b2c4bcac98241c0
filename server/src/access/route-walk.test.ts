import { accountApi } from '@branchline/domain/accounts/api';
import { beforeEach, expect, test } from 'vitest';
import { FEATURES } from '#server/features/index';
import { EXPECTATIONS, OWNER_ONLY } from '#testing/access/expectations';
import { buildWorld, WALK_TIME } from '#testing/access/world';
import { newFranchise, signedInAs, TEST_PASSWORD } from '#testing/franchise';
import { serverForThisFile } from '#testing/vitest-server';

const server = await serverForThisFile({ settings: { DEMO: 'false' } });
server.setTime(WALK_TIME);
beforeEach(() => server.setTime(WALK_TIME));
const world = await buildWorld(server);
const stranger = (await newFranchise(server)).hq;
const body = { name: 'Nobody', email: 'nobody@example.com', password: TEST_PASSWORD };
const homeless = await signedInAs(server, (await server.anonymous.call(accountApi.signUp, { body })).user.id);
const ROUTES = FEATURES.flatMap(({ routes }) => routes.map(({ endpoint }) => `${endpoint.method} ${endpoint.path}`));

/** "allowed" is a success or a business rule's 409. Anything else is given with its message. */
async function outcome(person, route) {
  const { url, body } = await world.attemptAt(route);
  const response = await person.send(route.split(' ')[0], url, body);
  const text = await response.text();
  const isOutsider = !Object.values(world.team).includes(person);
  if (isOutsider && [world.branchId, world.team.s.id].some((id) => text.includes(id))) return `leaked: ${text}`;
  if (response.ok || response.status === 409) return 'allowed';
  return [401, 403, 404].includes(response.status) ? response.status : `${response.status} ${text}`;
}

test('every route has a stated expectation, and no expectation is left over', () => {
  expect(ROUTES.toSorted()).toEqual([...EXPECTATIONS.keys(), ...OWNER_ONLY].toSorted());
});

test.each([...EXPECTATIONS])('%s', async (route, { who, names }) => {
  if (who === 'anyone') return expect(String(await outcome(server.anonymous, route))).not.toMatch(/^(5|403|leaked)/);
  expect(await outcome(server.anonymous, route)).toBe(401);
  if (who === 'account') {
    return expect(String(await outcome(await signedInAs(server, homeless.id), route))).not.toMatch(
      /^(5|401|403|leaked)/,
    );
  }
  const [seen, wanted] = [{}, {}];
  async function attempt(name, person, expected) {
    seen[name] = await outcome(person, route);
    wanted[name] = expected;
  }
  await attempt('no organisation', homeless, 403);
  await attempt('another organisation', stranger, names !== 'nothing' ? 404 : who.includes('h') ? 'allowed' : 403);
  for (const [index, role] of [...'ams'].entries()) {
    await attempt(
      `${role} elsewhere`,
      world.neighbours[index],
      who.includes(role) && names !== 'branch' ? 'allowed' : 403,
    );
  }
  for (const role of 'hams') await attempt(role, world.team[role], who.includes(role) ? 'allowed' : 403);
  expect(seen).toEqual(wanted);
});

test.each(OWNER_ONLY)('%s', async (route) => {
  const { s: owner, ...colleagues } = world.team;
  expect(await outcome(owner, route)).toBe('allowed');
  expect(await outcome(server.anonymous, route)).toBe(401);
  for (const person of [...Object.values(colleagues), stranger])
    expect([403, 404]).toContain(await outcome(person, route));
});
