import { accountApi } from '@branchline/domain/accounts/api';
import { expect, test } from 'vitest';
import { runCommand } from '#testing/server-process';
import { FOUNDER, foundOrganisation, scratchFolder, serverProcess } from './support';

test('the reset-password command lets a locked-out admin in and ends their sessions', async () => {
  const settings = { DATA_DIR: scratchFolder() };
  const before = await serverProcess(settings);
  const { accessToken } = await foundOrganisation(before);
  await before.stop('SIGTERM');

  const { stdout } = await runCommand(['reset-password', FOUNDER.email.toUpperCase()], settings);
  const after = await serverProcess(settings);
  await after
    .as()
    .call(accountApi.signIn, { body: { email: FOUNDER.email, password: stdout.match(/is: (\S+)/)![1]! } });
  await expect(after.as(accessToken).call(accountApi.whoAmI)).rejects.toMatchObject({ status: 401 });
});
