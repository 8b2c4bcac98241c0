import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { GatePage } from '@/components/layout/gate-page';
import { ActionButton } from '@/components/ui/action-button';
import { Waiting } from '@/components/ui/read-states';
import { goToStart } from './account-actions';
import { finishSignOn } from './sign-on';

/** Where the provider's answer lands. */
export function SignOnScreen(): ReactElement {
  const { answer = '' } = useLocalSearchParams<{ answer?: string }>();
  const [problem, setProblem] = useState<string>();
  useEffect(() => void finishSignOn(answer).then(goToStart, (error: Error) => setProblem(error.message)), [answer]);
  return (
    <GatePage title={problem ? 'That did not work' : 'One moment'} intro={problem ?? 'Checking with your provider.'}>
      {problem ? <ActionButton label="Go back" onPress={goToStart} /> : <Waiting />}
    </GatePage>
  );
}
