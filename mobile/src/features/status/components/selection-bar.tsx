import { hasRole, HQ, MANAGERS } from '@branchline/domain/accounts/roles';
import { distinct } from '@branchline/domain/core/collections';
import { formatNumber } from '@branchline/domain/core/format';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/action-button';
import { Column, Row } from '@/components/ui/flex';
import { GlyphButton } from '@/components/ui/glyph-button';
import { Panel } from '@/components/ui/panel';
import { Words } from '@/components/ui/words';
import { composeAssignment } from '@/src/features/assignments/compose';
import { openForBranches } from '@/src/features/branches/branch-actions';
import { useActor } from '@/src/lib/session';
import { space } from '@/src/lib/theme';
import { usePins } from '../use-pins';

interface SelectionBarProps {
  ids: string[];
  onAll: () => void;
  onDone: () => void;
}

export function SelectionBar({ ids, onAll, onDone }: SelectionBarProps): ReactElement {
  const actor = useActor();
  const [pins, setPins] = usePins();
  const disabled = ids.length === 0;
  const allPinned = !disabled && ids.every((id) => pins.includes(id));
  const finishing = (action: () => void) => (): void => {
    action();
    onDone();
  };
  const pin = (): void => setPins(allPinned ? pins.filter((id) => !ids.includes(id)) : distinct([...pins, ...ids]));
  return (
    <Panel style={styles.bar}>
      <Row gap="xs">
        <GlyphButton icon={X} label="Stop selecting" onPress={onDone} />
        <Column grow>
          <Words variant="strong" aria-live="polite">
            {formatNumber(ids.length)} selected
          </Words>
        </Column>
        <ActionButton compact variant="link" label="Select all shown" onPress={onAll} />
      </Row>
      <Row gap="xs">
        <GlyphButton
          icon={allPinned ? PinOff : Pin}
          label={allPinned ? 'Unpin' : 'Pin'}
          disabled={disabled}
          onPress={finishing(pin)}
        />
        {hasRole(actor, HQ) ? (
          <GlyphButton
            icon={Clock}
            label="Set opening hours"
            disabled={disabled}
            onPress={finishing(() => openForBranches('hours', ids))}
          />
        ) : null}
        {hasRole(actor, MANAGERS) ? (
          <GlyphButton
            icon={CalendarOff}
            label="Add closure"
            disabled={disabled}
            onPress={finishing(() => openForBranches('closure', ids))}
          />
        ) : null}
        <ActionButton
          compact
          grow
          label="Assign task"
          disabled={disabled}
          onPress={finishing(() => composeAssignment({ branchIds: ids }))}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ bar: { gap: 0, padding: space.sm, paddingTop: 0 } });
