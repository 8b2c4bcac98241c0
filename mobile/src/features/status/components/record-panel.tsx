import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/action-button';
import { Panel } from '@/components/ui/panel';
import { space } from '@/src/lib/theme';

interface RecordPanelProps {
  title: string;
  /** The way to the records behind the figures. */
  link: { label: string; onPress: () => void };
  children: ReactNode;
}

export function RecordPanel({ title, link, children }: RecordPanelProps): ReactElement {
  const aside = (
    <View style={styles.link}>
      <ActionButton compact variant="link" {...link} />
    </View>
  );
  return (
    <Panel title={title} aside={aside}>
      {children}
    </Panel>
  );
}

// The link keeps its full tap area without making the title line taller.
const styles = StyleSheet.create({ link: { margin: -space.md } });
