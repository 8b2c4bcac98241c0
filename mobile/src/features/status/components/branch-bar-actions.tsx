import { hasRole, HQ, MANAGERS } from '@branchline/domain/accounts/roles';
import type { Branch } from '@branchline/domain/branches/records';
import { toggled } from '@branchline/domain/core/collections';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { MoreMenu } from '@/components/layout/more-menu';
import { GlyphButton } from '@/components/ui/glyph-button';
import { openForBranches, setArchived } from '@/src/features/branches/branch-actions';
import { useActor } from '@/src/lib/session';
import { usePins } from '../use-pins';

export function BranchBarActions({ branch, isHome }: { branch: Branch; isHome: boolean }): ReactElement {
  const actor = useActor();
  const [pins, setPins] = usePins();
  const { id } = branch;
  const pinned = pins.includes(id);
  const isHq = hasRole(actor, HQ);
  return (
    <>
      {isHome ? null : (
        <GlyphButton
          icon={Pin}
          label={pinned ? 'Unpin' : 'Pin to the top of the board'}
          variant={pinned ? 'active' : 'plain'}
          onPress={() => setPins(toggled(pins, id))}
        />
      )}
      <GlyphButton
        icon={Trophy}
        label="Performance"
        onPress={() => router.push(isHome ? '/performance' : `/performance/${id}`)}
      />
      <MoreMenu
        title={branch.name}
        actions={[
          isHq && {
            label: 'Edit branch',
            detail: 'Details, manager and opening hours',
            icon: Pencil,
            onPress: () => router.push(`/branches/${id}/edit`),
          },
          hasRole(actor, MANAGERS) && {
            label: 'Add closure',
            icon: CalendarOff,
            onPress: () => openForBranches('closure', [id]),
          },
          isHq && { label: 'Archive branch', icon: Archive, danger: true, onPress: () => setArchived(branch, true) },
        ]}
      />
    </>
  );
}
