import { hasRole, MANAGERS } from '@branchline/domain/accounts/roles';
import type { BranchOverview } from '@branchline/domain/status/records';
import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Power from 'lucide-react-native/icons/power';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/flex';
import { Tappable } from '@/components/ui/tappable';
import { Words } from '@/components/ui/words';
import { composeAssignment } from '@/src/features/assignments/compose';
import { useActor } from '@/src/lib/session';
import { color, corner, space, tint } from '@/src/lib/theme';
import { openAtBranch } from '../branch-links';
import { StatusSheet } from './status-sheet';

export function BranchShortcuts({ overview: { branch, row } }: { overview: BranchOverview }): ReactElement {
  const [setting, setSetting] = useState(false);
  const shortcuts = [
    ...(hasRole(useActor(), MANAGERS) ? [{ label: 'Set status', Icon: Power, onPress: () => setSetting(true) }] : []),
    { label: 'Log issue', Icon: Flag, onPress: () => openAtBranch('/issues/new', branch.id) },
    { label: 'Open plan', Icon: ListChecks, onPress: () => openAtBranch('/plan', branch.id) },
    { label: 'Assign task', Icon: Send, onPress: () => composeAssignment({ branchIds: [branch.id] }) },
  ];
  return (
    <>
      <Row style={styles.row}>
        {shortcuts.map(({ label, Icon, onPress }) => (
          <Tappable key={label} onPress={onPress} style={styles.tile}>
            <Icon size={20} color={color.accent} />
            <Words variant="captionStrong" tone="accent" centred>
              {label}
            </Words>
          </Tappable>
        ))}
      </Row>
      {setting ? <StatusSheet branch={branch} row={row} onClose={() => setSetting(false)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    borderRadius: corner.input,
    borderWidth: 1,
    borderColor: tint.accent.edge,
    backgroundColor: tint.accent.wash,
  },
});
