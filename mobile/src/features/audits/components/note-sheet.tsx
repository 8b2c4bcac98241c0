import type { AuditItemResult } from '@branchline/domain/audits/records';
import { LIMITS } from '@branchline/domain/core/limits';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { TextBox } from '@/components/form/text-box';
import { Sheet } from '@/components/layout/sheet';
import { ActionButton } from '@/components/ui/action-button';
import { Words } from '@/components/ui/words';
import { flashError } from '@/src/lib/feedback';
import { editAuditItem } from '../audit-writes';

const PAUSE_MS = 1500;

/** Saves whenever typing pauses, and however the sheet is closed. */
export function NoteSheet({ item, onClose }: { item: AuditItemResult; onClose: () => void }): ReactElement {
  const [text, setText] = useState(item.note);
  const saved = useRef(item.note);
  const save = useCallback(() => {
    const note = text.trim();
    if (note === saved.current) return;
    saved.current = note;
    editAuditItem(item, { note }).catch(flashError);
  }, [item, text]);
  useEffect(() => {
    const timer = setTimeout(save, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [save]);
  function close(): void {
    save();
    onClose();
  }
  return (
    <Sheet
      open
      onClose={close}
      title={`Item ${item.position + 1}`}
      footer={<ActionButton label="Done" onPress={close} />}
    >
      <Words tone="soft">{item.text}</Words>
      <TextBox label="Note" multiline autoFocus maxLength={LIMITS.longTextLength} value={text} onChange={setText} />
    </Sheet>
  );
}
