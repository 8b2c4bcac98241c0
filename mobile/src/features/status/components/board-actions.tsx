import { hasRole, HQ, MANAGERS } from '@branchline/domain/accounts/roles';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { MoreMenu } from '@/components/layout/more-menu';
import { GlyphButton } from '@/components/ui/glyph-button';
import { exportBranches, openForBranches } from '@/src/features/branches/branch-actions';
import { useActor } from '@/src/lib/session';

export function BoardActions({ hasBranches, onSelect }: { hasBranches: boolean; onSelect: () => void }): ReactElement {
  const actor = useActor();
  const isHq = hasRole(actor, HQ);
  return (
    <>
      {hasBranches ? (
        <GlyphButton icon={Trophy} label="Performance" onPress={() => router.push('/performance')} />
      ) : null}
      <MoreMenu
        title="Branches"
        actions={[
          hasBranches && { label: 'Issues', icon: Flag, onPress: () => router.push('/issues') },
          hasBranches && { label: 'Traffic', icon: ChartColumn, onPress: () => router.push('/traffic') },
          hasBranches && {
            label: 'Select branches',
            detail: 'To assign a task, pin or close them',
            icon: CircleCheck,
            onPress: onSelect,
          },
          hasBranches &&
            isHq && { label: 'Set opening hours', icon: Clock, onPress: () => openForBranches('hours', []) },
          hasBranches &&
            hasRole(actor, MANAGERS) && {
              label: 'Add closure',
              icon: CalendarOff,
              onPress: () => openForBranches('closure', []),
            },
          isHq && { label: 'Import branches', icon: FileUp, onPress: () => router.push('/branches/import') },
          hasBranches && isHq && { label: 'Export branches', icon: Download, onPress: exportBranches },
          isHq && { label: 'Archived branches', icon: Archive, onPress: () => router.push('/branches/archived') },
        ]}
      />
      {isHq ? (
        <GlyphButton icon={Plus} label="Add branch" variant="primary" onPress={() => router.push('/branches/new')} />
      ) : null}
    </>
  );
}
