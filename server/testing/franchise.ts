import { randomUUID } from 'node:crypto';
import type { Session } from '@branchline/domain/accounts/records';
import type { Role } from '@branchline/domain/accounts/roles';
import { branchApi } from '@branchline/domain/branches/api';
import type { Branch } from '@branchline/domain/branches/records';
import type { BodyOf } from '@branchline/domain/core/endpoint';
import { hashSync } from '@node-rs/argon2';
import { startSession } from '#server/features/accounts/sessions';
import { isAnyOf } from '#server/platform/database/bulk';
import { transact, transactInOrg, type OrgWork } from '#server/platform/work';
import type { RunningServer } from '#server/server';
import { apiClient, type ApiClient } from './api-client';

export const TEST_PASSWORD = 'a long test password';
const passwordHash = hashSync(TEST_PASSWORD, { memoryCost: 8, timeCost: 1 });

export interface Person extends ApiClient {
  id: string;
  name: string;
  email: string;
  session: Session;
  /** An access token that is valid at the server's current time. */
  token: () => Promise<string>;
}

export interface Franchise {
  orgId: string;
  hq: Person;
  addBranch: (fields?: Partial<BodyOf<typeof branchApi.create>>) => Promise<Branch>;
  /** A manager becomes the manager of each of these branches that has none. */
  addPerson: (role: Role, branches?: { id: string }[], name?: string) => Promise<Person>;
  /** A transaction in this organisation, to arrange or inspect rows directly. */
  inDatabase: <Result>(run: (work: OrgWork) => Promise<Result>) => Promise<Result>;
}

/** Signs in as an existing user, with tokens that stay valid when a test moves the clock. */
export async function signedInAs({ services, url }: RunningServer, userId: string): Promise<Person> {
  const session = await transact(services, (work) => startSession(work, userId));
  const sessionId = (await services.tokens.readAccess(session.accessToken)) ?? '';
  const token = (): Promise<string> => services.tokens.signAccess(sessionId);
  return { id: userId, name: session.user.name, email: session.user.email, session, token, ...apiClient(url, token) };
}

/** A new, empty organisation with its HQ admin. Tests stay apart by each making their own. */
export async function newFranchise(server: RunningServer): Promise<Franchise> {
  const { db } = server.services.database;
  const orgId = randomUUID();
  await db
    .insertInto('organisations')
    .values({ id: orgId, name: 'Test Cafés', createdAt: server.services.now() })
    .execute();

  const addPerson: Franchise['addPerson'] = async (role, branches = [], name = `Test ${role}`) => {
    const id = randomUUID();
    const branchIds = branches.map((branch) => branch.id);
    const createdAt = server.services.now();
    await db
      .insertInto('users')
      .values({ id, orgId, name, email: `${id}@example.com`, passwordHash, role, branchIds, createdAt })
      .execute();
    if (role === 'manager') {
      await db
        .updateTable('branches')
        .set({ managerId: id })
        .where(isAnyOf('id', branchIds))
        .where('managerId', 'is', null)
        .execute();
    }
    return signedInAs(server, id);
  };

  const hq = await addPerson('hq_admin');
  return {
    orgId,
    hq,
    addPerson,
    addBranch: (fields) =>
      hq.call(branchApi.create, { body: { name: 'Kadıköy', timeZone: 'Europe/Istanbul', ...fields } }),
    inDatabase: (run) => transactInOrg(server.services, orgId, run),
  };
}
