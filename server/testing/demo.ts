import type { Role } from '@branchline/domain/accounts/roles';
import { demoApi } from '@branchline/domain/demo/api';
import { signedInAs, type Person } from './franchise';
import type { TestServer } from './test-server';

/** The first call on a server generates the chain, which takes some seconds. */
export async function enterDemo(server: TestServer, role: Role): Promise<Person> {
  const { user } = await server.anonymous.call(demoApi.enter, { body: { role } });
  return signedInAs(server, user.id);
}
