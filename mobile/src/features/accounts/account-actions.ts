import { accountApi } from '@branchline/domain/accounts/api';
import { inviteApi } from '@branchline/domain/people/api';
import { router } from 'expo-router';
import { refreshAccount } from '@/src/lib/api/account';
import { callApi } from '@/src/lib/api/http';
import { forgetLastScreen } from '@/src/lib/place/destination';
import { forgetSession, useSession } from '@/src/lib/session';

export async function acceptInvite(token: string): Promise<void> {
  await callApi(inviteApi.accept, { body: { token } });
  await refreshAccount();
}

/** Works offline too; the server then ends the session once it has gone unused for long enough. */
export async function signOut(): Promise<void> {
  forgetLastScreen();
  const told = callApi(accountApi.signOut).catch(() => undefined);
  // An expired token has to be renewed before the server listens, and that needs the session for a moment more.
  await Promise.race([told, new Promise((done) => setTimeout(done, 1500))]);
  await forgetSession();
}

/** Leaves a screen that a link opened, for the first screen that the session allows. */
export function goToStart(): void {
  const { account } = useSession.getState();
  const start = account ? (account.organisation ? '/' : '/welcome') : '/sign-in';
  // The router's guards learn of a new session with the next render.
  setTimeout(() => router.dismissTo(start));
}
