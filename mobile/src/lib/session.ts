import type { Organisation, Session, User } from '@branchline/domain/accounts/records';
import type { Actor } from '@branchline/domain/accounts/roles';
import { create } from 'zustand';
import { defaultAddress } from './api/default-address';
import { deviceStore } from './storage/device-store';
import { secretStore } from './storage/secret-store';

type TokenPair = Pick<Session, 'accessToken' | 'refreshToken'>;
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

/** Needs no network, so the app opens signed in while offline. */
export async function restoreSession(): Promise<void> {
  const [address, tokens, account] = await Promise.all([
    deviceStore.get('server-address'),
    secretStore.get('tokens'),
    deviceStore.get('account'),
  ]);
  useSession.setState({
    restored: true,
    serverAddress: address ?? defaultAddress(),
    ...(tokens && account && { tokens: JSON.parse(tokens) as TokenPair, account: JSON.parse(account) as Account }),
  });
}

export async function keepAccount(account: Account): Promise<void> {
  await deviceStore.set('account', JSON.stringify(account));
  useSession.setState({ account });
}

export async function keepSession({ accessToken, refreshToken, user, organisation }: Session): Promise<void> {
  const tokens = { accessToken, refreshToken };
  await secretStore.set('tokens', JSON.stringify(tokens));
  useSession.setState({ tokens });
  await keepAccount({ user, organisation });
}

export async function forgetSession(): Promise<void> {
  useSession.setState({ tokens: null, account: null });
  await Promise.all([secretStore.remove('tokens'), deviceStore.remove('account')]);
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
