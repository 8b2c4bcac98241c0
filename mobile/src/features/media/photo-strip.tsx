import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Sheet } from '@/components/layout/sheet';
import { ActionButton } from '@/components/ui/action-button';
import { Row } from '@/components/ui/flex';
import { GlyphButton } from '@/components/ui/glyph-button';
import { Notice } from '@/components/ui/notice';
import { Tappable } from '@/components/ui/tappable';
import { Words } from '@/components/ui/words';
import { useSlow } from '@/hooks/use-slow';
import { useQueuedPhoto } from '@/src/lib/queue/use-queue';
import { color, corner, tint } from '@/src/lib/theme';
import { Photo } from './photo';

const TILE = 76;
const BADGES = { waiting: { word: 'Waiting', tone: 'caution' }, failed: { word: 'Retake', tone: 'bad' } } as const;

function Thumbnail({ mediaKey, name, onPress }: { mediaKey: string; name: string; onPress: () => void }): ReactElement {
  const state = useQueuedPhoto(mediaKey)?.state;
  const slow = useSlow(state === 'waiting');
  const badge = state === 'failed' ? BADGES.failed : slow && BADGES.waiting;
  return (
    <Tappable aria-label={badge ? `${name}: ${badge.word}` : name} onPress={onPress} style={styles.tile}>
      <Photo mediaKey={mediaKey} label={name} style={StyleSheet.absoluteFill} />
      {badge ? (
        <View style={{ backgroundColor: tint[badge.tone].wash }}>
          <Words variant="captionStrong" tone={badge.tone} centred numberOfLines={1}>
            {badge.word}
          </Words>
        </View>
      ) : null}
    </Tappable>
  );
}

function Enlarged({ mediaKey }: { mediaKey: string }): ReactElement {
  const { height } = useWindowDimensions();
  const queued = useQueuedPhoto(mediaKey);
  return (
    <>
      {queued?.state === 'failed' ? (
        <Notice tone="bad" message={`${queued.reason}. Remove it and take it again.`} />
      ) : null}
      <Photo mediaKey={mediaKey} size="full" style={[styles.large, { height: height * 0.55 }]} />
    </>
  );
}

interface PhotoStripProps {
  keys: readonly string[];
  /** Offers "Remove photo" on the enlarged photo. */
  onRemove?: (key: string) => void;
}

/**
 * Thumbnails that enlarge on a tap. Each is a button, so the strip cannot sit inside another.
 * @example <PhotoStrip keys={issue.photoKeys} />
 */
export function PhotoStrip({ keys, onRemove }: PhotoStripProps): ReactElement | null {
  const [openKey, setOpenKey] = useState<string>();
  if (keys.length === 0) return null;
  const position = openKey ? keys.indexOf(openKey) : -1;
  const [previous, next] = [keys[position - 1], keys[position + 1]];
  const close = (): void => setOpenKey(undefined);
  function remove(): void {
    close();
    if (openKey) onRemove?.(openKey);
  }
  const actions = (
    <Row spread>
      <GlyphButton
        icon={ChevronLeft}
        label="Previous photo"
        disabled={!previous}
        onPress={() => setOpenKey(previous)}
      />
      {onRemove ? <ActionButton label="Remove photo" variant="danger" icon={Trash} compact onPress={remove} /> : null}
      <GlyphButton icon={ChevronRight} label="Next photo" disabled={!next} onPress={() => setOpenKey(next)} />
    </Row>
  );
  return (
    <Row wrap>
      {keys.map((key, index) => (
        <Thumbnail key={key} mediaKey={key} name={`Photo ${index + 1}`} onPress={() => setOpenKey(key)} />
      ))}
      <Sheet
        open={position >= 0}
        onClose={close}
        title={`Photo ${position + 1} of ${keys.length}`}
        footer={keys.length > 1 || onRemove ? actions : undefined}
      >
        {openKey ? <Enlarged mediaKey={openKey} /> : null}
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE,
    height: TILE,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: corner.input,
    borderWidth: 1,
    borderColor: color.line,
  },
  large: { borderRadius: corner.input },
});
