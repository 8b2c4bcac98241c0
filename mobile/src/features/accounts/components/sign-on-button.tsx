import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/action-button';
import { startSignOn } from '../sign-on';
import { useEntryOptions } from '../use-entry';

/** Shows only when the server has a provider. */
export function SignOnButton({ inviteToken }: { inviteToken?: string }): ReactElement | null {
  const provider = useEntryOptions()?.signOn;
  if (!provider) return null;
  return (
    <ActionButton
      label={`Continue with ${provider}`}
      variant="secondary"
      icon={KeyRound}
      onPress={() => startSignOn({ inviteToken })}
    />
  );
}
