import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/flex';
import { Panel } from '@/components/ui/panel';
import { Words } from '@/components/ui/words';
import { color, space } from '@/src/lib/theme';

const LINKS = [
  { label: 'Shifts', icon: CalendarDays, path: '/shifts' },
  { label: 'Clock', icon: Clock, path: '/clock' },
  { label: 'Leave', icon: TreePalm, path: '/leave' },
];

export function WorkforceLinks(): ReactElement {
  return (
    <Row>
      {LINKS.map(({ label, icon: Icon, path }) => (
        <Panel key={path} onPress={() => router.push(path)} style={styles.tile}>
          <Icon size={22} color={color.accent} />
          <Words variant="strong">{label}</Words>
        </Panel>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, alignItems: 'center', gap: space.xs, padding: space.md } });
