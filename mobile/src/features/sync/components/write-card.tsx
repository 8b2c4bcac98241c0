import { formatMoment } from '@branchline/domain/core/format';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { askFirst } from '@/components/layout/ask-first';
import { ActionButton } from '@/components/ui/action-button';
import { Column, Row } from '@/components/ui/flex';
import { GlyphButton } from '@/components/ui/glyph-button';
import { Panel } from '@/components/ui/panel';
import { Words } from '@/components/ui/words';
import { PhotoStrip } from '@/src/features/media/photo-strip';
import { DEVICE_ZONE } from '@/src/lib/device-zone';
import { flashError, flashMessage } from '@/src/lib/feedback';
import type { QueuedWrite } from '@/src/lib/queue/queued-write';
import { currentQueue } from '@/src/lib/queue/use-queue';
import { color, corner, space } from '@/src/lib/theme';
import { describeInput, lineText } from '../describe-input';

interface WriteProps {
  write: QueuedWrite;
  now: string;
}

async function discard({ key, label, state }: QueuedWrite): Promise<void> {
  const fate =
    state === 'waiting' ? 'will not be sent, unless it has already arrived' : 'will be removed from this device';
  const question = { title: 'Discard this change?', message: `"${label}" ${fate}.`, confirmLabel: 'Discard change' };
  if (await askFirst(question)) await currentQueue().discard(key);
}

/** A refused write: why, what was entered, and the ways on. */
export function RefusedCard({ write, now }: WriteProps): ReactElement {
  const lines = describeInput(write.input.body, DEVICE_ZONE, now);
  const copy = (): void =>
    void setStringAsync([write.label, ...lines.map(lineText)].join('\n')).then(
      () => flashMessage('Copied'),
      flashError,
    );
  return (
    <Panel>
      <Column gap="none">
        <Words variant="strong">{write.label}</Words>
        <Words variant="caption" tone="soft">
          {formatMoment(write.madeAt, DEVICE_ZONE, now)}
        </Words>
      </Column>
      <Words tone="bad">{write.reason}</Words>
      {lines.length > 0 ? (
        <Row top style={styles.entered}>
          <Column grow style={styles.lines}>
            {lines.map(({ name, value }) => (
              <Column key={name} gap="none">
                <Words variant="caption" tone="soft">
                  {name}
                </Words>
                <Words selectable>{value}</Words>
              </Column>
            ))}
          </Column>
          <GlyphButton icon={Copy} label="Copy what you entered" onPress={copy} />
        </Row>
      ) : null}
      <PhotoStrip keys={write.photoKeys} />
      <Row wrap>
        <ActionButton label="Retry" variant="soft" compact grow onPress={() => currentQueue().retry(write.key)} />
        <ActionButton label="Discard" variant="secondary" compact grow onPress={() => discard(write)} />
      </Row>
    </Panel>
  );
}

export function WaitingRow({ write, now, note }: WriteProps & { note?: string }): ReactElement {
  return (
    <Row>
      <Column gap="none" grow>
        <Words numberOfLines={2}>{write.label}</Words>
        <Words variant="caption" tone="soft">
          {[formatMoment(write.madeAt, DEVICE_ZONE, now), note].filter(Boolean).join(' · ')}
        </Words>
      </Column>
      <GlyphButton icon={Trash} label={`Discard ${write.label}`} onPress={() => void discard(write)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  entered: { paddingLeft: space.md, borderRadius: corner.input, backgroundColor: color.sunken },
  lines: { paddingVertical: space.md },
});
