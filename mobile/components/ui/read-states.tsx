import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSlow } from '@/hooks/use-slow';
import { isPassing } from '@/src/lib/api/http';
import type { Read } from '@/src/lib/api/use-read';
import { color, corner, space } from '@/src/lib/theme';
import { ActionButton } from './action-button';
import { Words } from './words';

export interface NothingYetProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** Leave it out for those who may not create. */
  action?: { label: string; onPress: () => unknown } | false;
}

/**
 * An empty list, with what to do next.
 * @example <NothingYet icon={Store} title="Add your first branch" action={{ label: 'Add branch', onPress: add }} />
 */
export function NothingYet({ icon: Icon, title, message, action }: NothingYetProps): ReactElement {
  return (
    <View style={styles.state}>
      <View style={styles.tile}>
        <Icon size={26} color={color.inkSoft} />
      </View>
      <Words variant="heading" centred>
        {title}
      </Words>
      {message ? (
        <Words tone="soft" centred style={styles.message}>
          {message}
        </Words>
      ) : null}
      {action ? <ActionButton {...action} compact /> : null}
    </View>
  );
}

/** A spinner that shows only when loading is slow. */
export function Waiting(): ReactElement {
  return (
    <View style={styles.state}>
      {useSlow(true) ? <ActivityIndicator color={color.accent} aria-label="Loading" /> : null}
    </View>
  );
}

/** What stands in for a read that has no data: the spinner, or the failure with a retry. */
export function NotLoaded({
  read: { error, refetch },
}: {
  read: Pick<Read<unknown>, 'error' | 'refetch'>;
}): ReactElement {
  if (!error) return <Waiting />;
  if (!isPassing(error)) return <NothingYet icon={Lock} title={error.message} />;
  const action = { label: 'Try again', onPress: () => void refetch() };
  return <NothingYet icon={CloudOff} title="This could not be loaded" message={error.message} action={action} />;
}

/**
 * Renders a read's data, or its loading or error state.
 * @example <Loaded read={branch}>{(data) => <Words>{data.name}</Words>}</Loaded>
 */
export function Loaded<Data>({ read, children }: { read: Read<Data>; children: (data: Data) => ReactNode }): ReactNode {
  return read.data === undefined ? <NotLoaded read={read} /> : children(read.data);
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.md, paddingVertical: space.xxl, paddingHorizontal: space.lg },
  tile: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.card,
    backgroundColor: color.sunken,
  },
  message: { maxWidth: 320 },
});
