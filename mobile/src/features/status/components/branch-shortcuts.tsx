import { hasRole, MANAGERS } from '@branchline/domain/accounts/roles';
import type { BranchOverview } from '@branchline/domain/status/records';
import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Power from 'lucide-react-native/icons/power';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { TileRow } from '@/components/ui/tile-row';
import { composeAssignment } from '@/src/features/assignments/compose';
import { useActor } from '@/src/lib/session';
import { openAtBranch } from '../branch-links';
import { StatusSheet } from './status-sheet';

export function BranchShortcuts({ overview: { branch, row } }: { overview: BranchOverview }): ReactElement {
  const [setting, setSetting] = useState(false);
  const shortcuts = [
    ...(hasRole(useActor(), MANAGERS) ? [{ label: 'Set status', icon: Power, onPress: () => setSetting(true) }] : []),
    { label: 'Log issue', icon: Flag, onPress: () => openAtBranch('/issues/new', branch.id) },
    { label: 'Open plan', icon: ListChecks, onPress: () => openAtBranch('/plan', branch.id) },
    { label: 'Assign task', icon: Send, onPress: () => composeAssignment({ branchIds: [branch.id] }) },
  ];
  return (
    <>
      <TileRow tiles={shortcuts} />
      {setting ? <StatusSheet branch={branch} row={row} onClose={() => setSetting(false)} /> : null}
    </>
  );
}
