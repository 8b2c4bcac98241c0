import type { Organisation, Session, User } from '@branchline/domain/accounts/records';
import type { Actor } from '@branchline/domain/accounts/roles';
import { create } from 'zustand';
import { defaultAddress } from './api/default-address';
import { deviceStore } from './storage/device-store';
import { parseStored } from './storage/key-value-store';
import { joinTabs } from './storage/other-tabs';
import { secretStore } from './storage/secret-store';

type TokenPair = Pick<Session, 'accessToken' | 'refreshToken'>;
type StoredTokens = TokenPair & { userId: string };
export interface Account {
  user: User;
  organisation: Organisation | null;
}

interface SessionState {
  restored: boolean;
  serverAddress: string;
  tokens: TokenPair | null;
  account: Account | null;
}

export const useSession = create<SessionState>(() => ({
  restored: false,
  serverAddress: defaultAddress(),
  tokens: null,
  account: null,
}));

const otherTabs = joinTabs('session', () => void followOtherTabs());
let lastChange: Promise<unknown> = Promise.resolve();

/** The tokens and the account are stored apart, so changes take turns and nobody reads one without the other. */
function inTurn(change: () => Promise<void>): Promise<void> {
  const done = lastChange.then(change);
  lastChange = done.catch(() => undefined);
  return done;
}

/** Needs no network, so the app opens signed in while offline. */
export const restoreSession = (): Promise<void> =>
  inTurn(async () => {
    const [address, storedTokens, storedAccount] = await Promise.all([
      deviceStore.get('server-address'),
      secretStore.get('tokens').catch(() => null),
      deviceStore.get('account'),
    ]);
    const [tokens, account] = [parseStored<StoredTokens>(storedTokens), parseStored<Account>(storedAccount)];
    // Stopped between the two halves of a sign-in, the store pairs one user's tokens with another's account.
    const isWhole = tokens && account && tokens.userId === account.user.id;
    useSession.setState({
      restored: true,
      serverAddress: address ?? defaultAddress(),
      ...(isWhole ? { tokens, account } : { tokens: null, account: null }),
    });
  });

/** Takes over a sign-in, sign-out or refresh that another browser tab has stored. */
export async function followOtherTabs(): Promise<void> {
  await lastChange;
  const stored = await secretStore.get('tokens');
  if (parseStored<StoredTokens>(stored)?.refreshToken !== useSession.getState().tokens?.refreshToken) {
    await restoreSession();
  }
}

/** Updates the signed-in account's details. An answer that arrives after its user has left is ignored. */
export const keepAccount = (account: Account): Promise<void> =>
  inTurn(async () => {
    if (useSession.getState().account?.user.id !== account.user.id) return;
    await deviceStore.set('account', JSON.stringify(account));
    useSession.setState({ account });
  });

export const keepSession = ({ accessToken, refreshToken, user, organisation }: Session): Promise<void> =>
  inTurn(async () => {
    const [tokens, account] = [
      { accessToken, refreshToken, userId: user.id },
      { user, organisation },
    ];
    await deviceStore.set('account', JSON.stringify(account));
    await secretStore.set('tokens', JSON.stringify(tokens));
    useSession.setState({ tokens, account });
    otherTabs.tell('tokens');
  });

/** The user's queue and drafts stay on the device for their next sign-in. */
export function forgetSession(): Promise<void> {
  const signedOut = { tokens: null, account: null };
  useSession.setState(signedOut);
  return inTurn(async () => {
    await Promise.all([secretStore.remove('tokens'), deviceStore.remove('account')]);
    useSession.setState(signedOut);
    otherTabs.tell('tokens');
  });
}

export async function keepServerAddress(serverAddress: string): Promise<void> {
  useSession.setState({ serverAddress });
  await deviceStore.set('server-address', serverAddress);
}

// Screens stay mounted for a moment after sign-out, and see this in place of a crash.
const NOBODY: Actor = { id: '', orgId: '', name: '', role: 'staff', branchIds: [] };

/** The signed-in member, for screens inside the signed-in group. */
export const useActor = (): Actor =>
  useSession(({ account }) => (account?.user.role ? (account.user as Actor) : NOBODY));
