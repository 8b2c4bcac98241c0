import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Initials } from '@/components/ui/initials';
import { LineItem } from '@/components/ui/line-item';
import { Panel } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { color, corner, space, type Tint } from '@/src/lib/theme';

interface RosterCardProps {
  title: string;
  detail: string;
  invited?: boolean;
  badge?: { label: string; tone: Tint };
  onPress: () => void;
}

export function RosterCard({ title, detail, invited, badge, onPress }: RosterCardProps): ReactElement {
  const envelope = (
    <View style={styles.disc}>
      <Mail size={18} color={color.inkSoft} />
    </View>
  );
  return (
    <Panel onPress={onPress} style={styles.card}>
      <LineItem
        leading={invited ? envelope : <Initials name={title} />}
        title={title}
        detail={detail}
        trailing={badge && <Pill {...badge} />}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm, paddingHorizontal: space.md },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: color.sunken,
  },
});
