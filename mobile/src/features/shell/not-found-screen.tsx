import type { ReactElement } from 'react';
import { GatePage } from '@/components/layout/gate-page';
import { ActionButton } from '@/components/ui/action-button';
import { goToStart } from '@/src/features/accounts/account-actions';
import { useDestination } from '@/src/lib/place/destination';

function leave(): void {
  useDestination.setState({ href: null, resume: false });
  goToStart();
}

export function NotFoundScreen(): ReactElement {
  return (
    <GatePage title="There is nothing here" intro="The link may be incomplete, or from another version of the app.">
      <ActionButton label="Go to Home" onPress={leave} />
    </GatePage>
  );
}
