import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { color, corner, space } from '@/src/lib/theme';
import { Row } from './flex';
import { Panel } from './panel';
import { Words } from './words';

interface TileRowProps {
  tiles: { label: string; icon: LucideIcon; onPress: () => void }[];
}

/**
 * A screen's shortcuts, as a row of equal icon-over-label tiles.
 * @example <TileRow tiles={[{ label: 'Log issue', icon: Flag, onPress: logIssue }]} />
 */
export function TileRow({ tiles }: TileRowProps): ReactElement {
  return (
    <Row style={styles.row}>
      {tiles.map(({ label, icon: Icon, onPress }) => (
        <Panel key={label} onPress={onPress} style={styles.tile}>
          <Icon size={20} color={color.accent} />
          <Words variant="captionStrong" centred>
            {label}
          </Words>
        </Panel>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: 0,
    borderRadius: corner.input,
  },
});
