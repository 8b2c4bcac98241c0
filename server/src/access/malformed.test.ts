import { expect, test } from 'vitest';
import { FEATURES } from '#server/features/index';
import { buildWorld, WALK_TIME } from '#testing/access/world';
import { signedInAs } from '#testing/franchise';
import { serverForThisFile } from '#testing/vitest-server';

const server = await serverForThisFile({ settings: { DEMO: 'false' } });
server.setTime(WALK_TIME);
const world = await buildWorld(server);
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const JUNK = [null, -1e30, 'a\u0000\ud800', '2026-02-30', UNKNOWN_ID, [null], [UNKNOWN_ID], [{}], { toString: 1 }];
const endpoints = FEATURES.flatMap(({ routes }) =>
  routes.map(({ endpoint }) => [`${endpoint.method} ${endpoint.path}`, endpoint]),
);

test.each(endpoints)('no malformed request to %s gives a 500', async (route, { method, body: bodySchema, query }) => {
  server.setTime(WALK_TIME);
  const hq = await signedInAs(server, world.team.h.id);
  const { url, body } = await world.attemptAt(route);
  const attempts = [
    [url.replace(/[0-9a-f-]{36}/, 'x'), body],
    [url.replace(/[0-9a-f-]{36}/, UNKNOWN_ID), body],
    [url.replace('2026-06-03', '0000-00-00'), body],
  ];
  for (const name of Object.keys(query?.fields ?? {})) {
    for (const value of ['%00', '-1', 'YQph', '1900-01-01', UNKNOWN_ID])
      attempts.push([`${url}&${name}=${value}`, body]);
  }
  for (const name of Object.keys(bodySchema?.fields ?? {}))
    attempts.push(...JUNK.map((value) => [url, { ...body, [name]: value }]));
  if (method !== 'GET')
    attempts.push(
      ...['{', '[]', 'null', '"text"'].map((text) => [url, new Blob([text], { type: 'application/json' })]),
      [url, 'text'],
    );

  const failures = [];
  for (const [to, sent] of attempts) {
    const response = await hq.send(method, to, sent);
    const text = await response.text();
    if (response.status >= 500 || (response.status >= 400 && !JSON.parse(text).message))
      failures.push([to, sent, text]);
  }
  expect(failures).toEqual([]);
});

test('a JSON body past the limit is refused with the limit', async () => {
  server.setTime(WALK_TIME);
  const response = await world.team.h.send('POST', '/issues', { title: 'x'.repeat(2 * 1024 * 1024) });
  expect([response.status, (await response.json()).message]).toEqual([413, expect.stringContaining('2 MB')]);
});
