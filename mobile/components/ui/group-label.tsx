import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/src/lib/theme';
import { Words } from './words';

/**
 * Names a group of cards or rows.
 * @example <GroupLabel text="Overdue" />
 */
export function GroupLabel({ text }: { text: string }): ReactElement {
  return (
    <Words variant="label" tone="soft" role="heading" aria-level={2} style={styles.label}>
      {text}
    </Words>
  );
}

const styles = StyleSheet.create({ label: { paddingTop: space.sm, paddingHorizontal: space.xs, flexShrink: 0 } });
