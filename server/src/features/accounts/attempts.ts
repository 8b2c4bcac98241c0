import { LIMITS } from '@branchline/domain/core/limits';
import { tooOften } from '@branchline/domain/core/refusal';
import { addTime, MINUTE } from '@branchline/domain/core/time';
import { hash, verify } from '@node-rs/argon2';
import type { Services } from '#server/platform/services';
import { takeTurns, transact, type Work } from '#server/platform/work';

const WINDOW_MINUTES = 15;
export const ATTEMPT_WINDOW = WINDOW_MINUTES * MINUTE;

interface Attempt {
  email: string;
  /** The network address of a sign-in, or the name of another limited action. */
  source: string;
}

/** Holds other transactions for this account back, so that parallel attempts cannot slip under a limit. */
export async function recentAttempts(work: Work, { email, source }: Attempt): Promise<number> {
  await takeTurns(work, `attempts:${email}`);
  const { count } = await work.db
    .selectFrom('accountAttempts')
    .select((row) => row.fn.countAll<number>().as('count'))
    .where('email', '=', email)
    .where('source', '=', source)
    .where('at', '>', addTime(work.now, -ATTEMPT_WINDOW))
    .executeTakeFirstOrThrow();
  return count;
}

export async function noteAttempt({ db, now }: Work, { email, source }: Attempt): Promise<void> {
  await db.insertInto('accountAttempts').values({ email, source, at: now }).execute();
}

async function requireAttemptsLeft(work: Work, attempt: Attempt): Promise<void> {
  if ((await recentAttempts(work, attempt)) < LIMITS.failedSignIns) return;
  throw tooOften(`The limit is ${LIMITS.failedSignIns} failed sign-ins in ${WINDOW_MINUTES} minutes. Try again later.`);
}

const findLogin = ({ db }: Work, email: string) =>
  db.selectFrom('users').select(['id', 'passwordHash']).where('email', '=', email);

/** Runs `admitted` if the password is right. A wrong one counts towards the limit and gives undefined. */
export async function withPassword<Result>(
  services: Services,
  { password, ...attempt }: Attempt & { password: string },
  admitted: (work: Work, userId: string) => Promise<Result>,
): Promise<{ result: Result } | undefined> {
  const stored = await transact(services, async (work) => {
    await requireAttemptsLeft(work, attempt);
    return (await findLogin(work, attempt.email).executeTakeFirst())?.passwordHash;
  });
  // An unknown address takes as long as a known one.
  const right = stored ? await verify(stored, password) : await hash(password).then(() => false);
  return transact(services, async (work) => {
    await requireAttemptsLeft(work, attempt);
    // The password may have been reset while it was being checked.
    const user = await findLogin(work, attempt.email).forNoKeyUpdate().executeTakeFirst();
    if (!right || !user || user.passwordHash !== stored) return noteAttempt(work, attempt).then(() => undefined);
    await work.db
      .deleteFrom('accountAttempts')
      .where('email', '=', attempt.email)
      .where('source', '=', attempt.source)
      .execute();
    return { result: await admitted(work, user.id) };
  });
}
