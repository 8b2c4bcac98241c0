import { accountApi } from '@branchline/domain/accounts/api';
import type { EntryOptions } from '@branchline/domain/accounts/records';
import { inviteApi } from '@branchline/domain/people/api';
import type { InvitePreview } from '@branchline/domain/people/records';
import { QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi, isPassing } from '@/src/lib/api/http';
import { useSession } from '@/src/lib/session';

// These reads belong to nobody, so they stay out of the user's cache, which is emptied at sign-out.
const entryClient = new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false } } });

function useEntryRead<Data>(name: string, load: () => Promise<Data>): UseQueryResult<Data> {
  const address = useSession((session) => session.serverAddress);
  return useQuery(
    {
      queryKey: [address, name],
      queryFn: load,
      refetchInterval: ({ state }) => (state.error && isPassing(state.error) ? 5000 : false),
    },
    entryClient,
  );
}

/** The ways in that the server offers, once it has answered. */
export const useEntryOptions = (): EntryOptions | undefined =>
  useEntryRead('options', () => callApi(accountApi.options)).data;

export const useInvitePreview = (token: string): UseQueryResult<InvitePreview> =>
  useEntryRead(token, () => callApi(inviteApi.preview, { body: { token } }));
