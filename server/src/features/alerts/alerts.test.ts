import { accountApi } from '@branchline/domain/accounts/api';
import { alertApi } from '@branchline/domain/alerts/api';
import { addTime, DAY } from '@branchline/domain/core/time';
import { userApi } from '@branchline/domain/people/api';
import { expect, test } from 'vitest';
import { newFranchise, signedInAs } from '#testing/franchise';
import { serverForThisFile } from '#testing/vitest-server';
import { notify } from './notify';

const server = await serverForThisFile();

test('alerts are private and newest first, and only old read ones are swept away', async () => {
  const { hq, addPerson, inDatabase } = await newFranchise(server);
  const staff = await addPerson('staff');
  const start = server.services.now();
  for (const [day, title] of ['first', 'second', 'third'].entries()) {
    server.setTime(addTime(start, day * DAY));
    await inDatabase((work) =>
      notify(work, [{ userId: staff.id, title, body: '', targetType: 'tasks', targetId: '' }]),
    );
  }
  const page = await staff.call(alertApi.list, { query: { limit: 2 } });
  expect(page).toMatchObject({ unread: 3, items: [{ title: 'third' }, { title: 'second' }] });
  const mark = { params: { id: page.items[0]!.id }, body: { read: true } };
  await expect(hq.call(alertApi.mark, mark)).rejects.toMatchObject({ status: 404 });
  await staff.call(alertApi.mark, mark);
  await staff.call(alertApi.markAllRead, { body: { upTo: start } });

  server.setTime(addTime(start, 91 * DAY));
  await server.sweep();
  const left = await (await signedInAs(server, staff.id)).call(alertApi.list);
  expect(left).toMatchObject({ unread: 1, items: [{ title: 'third' }, { title: 'second', read: false }] });
});

test("a push token is its owner's alone, and goes with its session", async () => {
  const { hq, addPerson } = await newFranchise(server);
  const phone = await addPerson('staff');
  const tablet = await signedInAs(server, phone.id);
  const params = { id: phone.id };
  await phone.call(alertApi.registerDevice, { body: { token: 'phone' } });
  await tablet.call(alertApi.registerDevice, { body: { token: 'tablet' } });
  expect((await hq.call(userApi.read, { params })).pushTokens).toEqual([]);
  await phone.call(accountApi.signOut);
  expect((await tablet.call(userApi.read, { params })).pushTokens).toEqual(['tablet']);
});
