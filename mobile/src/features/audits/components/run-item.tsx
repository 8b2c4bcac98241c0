import { gapIn } from '@branchline/domain/audits/draft';
import { ITEM_MARKS, type AuditItemResult, type ItemMark } from '@branchline/domain/audits/records';
import { LIMITS } from '@branchline/domain/core/limits';
import Camera from 'lucide-react-native/icons/camera';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { memo, type ReactElement } from 'react';
import { ActionButton } from '@/components/ui/action-button';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/flex';
import { GlyphButton } from '@/components/ui/glyph-button';
import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { Words } from '@/components/ui/words';
import { openSettings } from '@/src/features/media/open-settings';
import { PhotoStrip } from '@/src/features/media/photo-strip';
import { feelTap, flashError } from '@/src/lib/feedback';
import { editAuditItem, removeItemPhoto } from '../audit-writes';
import type { AuditPhotos } from '../use-audit-photos';
import { CheckResult } from './check-result';
import { ItemHeading, MARK_LOOKS } from './item-heading';

interface RunItemProps {
  item: AuditItemResult;
  /** Highlights the item if it stands in the way of submitting. */
  showGap: boolean;
  cameraDenied: boolean;
  onNote: (item: AuditItemResult) => void;
  onTakePhoto: AuditPhotos['take'];
  onMovePhoto: AuditPhotos['move'];
}

export const RunItem = memo(function RunItem(props: RunItemProps): ReactElement {
  const { item, showGap, cameraDenied, onNote, onTakePhoto, onMovePhoto } = props;
  const number = item.position + 1;
  const gap = showGap ? gapIn(item) : null;
  const misplaced = item.checks.find((check) => check.betterItemId && check.confidence === item.aiConfidence);
  function mark(result: ItemMark): void {
    feelTap();
    editAuditItem(item, { result }).catch(flashError);
  }
  return (
    <Panel tone={gap ? 'bad' : undefined} testID={`item-${number}`}>
      <ItemHeading item={item} />
      <Row gap="xs">
        <Row gap="xs" grow wrap role="radiogroup" aria-label={`Item ${number}`}>
          {ITEM_MARKS.map((result) => (
            <Chip
              key={result}
              role="radio"
              {...MARK_LOOKS[result]}
              grow
              selected={item.result === result}
              onPress={() => mark(result)}
            />
          ))}
        </Row>
        <GlyphButton icon={MessageSquareText} label={`Note on item ${number}`} onPress={() => onNote(item)} />
        <GlyphButton
          icon={Camera}
          label={`Take a photo of item ${number}`}
          variant={item.requiresPhoto && item.photoKeys.length === 0 ? 'active' : 'plain'}
          disabled={item.photoKeys.length >= LIMITS.photosPerRecord}
          onPress={() => void onTakePhoto(item).catch(flashError)}
        />
      </Row>
      {gap ? (
        <Words variant="captionStrong" tone="bad">
          {gap}
        </Words>
      ) : null}
      {cameraDenied ? (
        <Notice tone="caution" message="Camera access needed for photo items">
          <ActionButton label="Open settings" variant="secondary" compact onPress={openSettings} />
        </Notice>
      ) : null}
      {item.note ? <Words tone="soft">{item.note}</Words> : null}
      {item.photoKeys.length > 0 ? (
        <PhotoStrip keys={item.photoKeys} onRemove={(key) => void removeItemPhoto(item, key).catch(flashError)} />
      ) : null}
      <CheckResult item={item} />
      {misplaced ? (
        <ActionButton
          label="Move the photo there"
          variant="soft"
          compact
          onPress={() => onMovePhoto(misplaced.photoKey, item, misplaced.betterItemId ?? '')}
        />
      ) : null}
    </Panel>
  );
});
