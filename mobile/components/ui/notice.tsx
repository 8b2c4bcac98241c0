import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { corner, space, tint, type Tint } from '@/src/lib/theme';
import { Column, Row } from './flex';
import { Words } from './words';

/**
 * A message in the flow of a screen. Children, such as a button, sit under it.
 * @example <Notice tone="bad" message="Already clocked in" />
 */
export function Notice({
  message,
  tone = 'accent',
  children,
}: {
  message: string;
  tone?: Tint;
  children?: ReactNode;
}): ReactElement {
  const { ink, wash, edge } = tint[tone];
  const Icon = tone === 'bad' || tone === 'caution' ? TriangleAlert : Info;
  return (
    <Row
      top
      role={tone === 'bad' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: wash, borderColor: edge }]}
    >
      <Icon size={20} color={ink} />
      <Column grow>
        <Words tone={tone}>{message}</Words>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.md, borderRadius: corner.input, borderWidth: 1 } });
