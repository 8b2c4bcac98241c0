import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/src/lib/theme';
import { ActionButton } from './action-button';
import { Panel } from './panel';

interface LinkPanelProps {
  title: string;
  /** The way to the records behind the figures. */
  link: { label: string; onPress: () => void };
  children: ReactNode;
}

/**
 * A card that sums up a list, with a link to all of it opposite the title.
 * @example <LinkPanel title="Open issues" link={{ label: 'All issues', onPress: openIssues }}>…</LinkPanel>
 */
export function LinkPanel({ title, link, children }: LinkPanelProps): ReactElement {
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
