import { signOnApi } from '@branchline/domain/accounts/api';
import { callApi } from '@/src/lib/api/http';
import { flashMessage } from '@/src/lib/feedback';
import { openWhenReady, useDestination } from '@/src/lib/place/destination';
import { keepSession, useSession } from '@/src/lib/session';
import { secretStore } from '@/src/lib/storage/secret-store';
import { acceptInvite } from './account-actions';
import { SIGN_ON_DEVICE, visitProvider } from './provider-window';

const ATTEMPT = 'sign-on';

/** What has to outlive the visit to the provider, during which the app may be closed. */
interface Attempt {
  handle: string;
  inviteToken?: string;
  /** The signed-in account that asked to be linked. */
  linkTo?: string;
  destination: string | null;
}

export async function startSignOn(purpose: Pick<Attempt, 'inviteToken' | 'linkTo'>): Promise<void> {
  const { url, handle } = await callApi(signOnApi.start, { body: { device: SIGN_ON_DEVICE } });
  const attempt: Attempt = { ...purpose, handle, destination: useDestination.getState().href };
  await secretStore.set(ATTEMPT, JSON.stringify(attempt));
  await visitProvider(url);
}

async function redeem(answer: string): Promise<void> {
  const stored = await secretStore.get(ATTEMPT);
  await secretStore.remove(ATTEMPT);
  if (!stored) throw new Error('This sign-on was not started on this device. Please try again.');
  const { handle, inviteToken, linkTo, destination } = JSON.parse(stored) as Attempt;
  if (linkTo) {
    if (linkTo !== useSession.getState().account?.user.id) throw new Error('Sign in first, then link your account.');
    await callApi(signOnApi.link, { body: { handle, answer } });
    return flashMessage('Single sign-on is linked');
  }
  const session = await callApi(signOnApi.finish, { body: { handle, answer, inviteToken } });
  if (destination) openWhenReady(destination);
  await keepSession(session);
  if (inviteToken && !session.organisation) await acceptInvite(inviteToken);
}

let latest: { answer: string; outcome: Promise<void> } | undefined;

/** An answer can be used only once, however often the screen is handed it. */
export function finishSignOn(answer: string): Promise<void> {
  if (latest?.answer !== answer) latest = { answer, outcome: redeem(answer) };
  return latest.outcome;
}
