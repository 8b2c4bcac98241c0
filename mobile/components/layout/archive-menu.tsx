import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { leaveScreen } from '@/src/lib/navigation';
import { askFirst } from './ask-first';
import { MoreMenu } from './more-menu';

interface ArchiveMenuProps {
  /** The record's name. */
  name: string;
  archived: boolean;
  /** What archiving does, for the question before it. */
  effect: string;
  save: (archived: boolean, label: string) => Promise<unknown>;
}

/**
 * A top-bar menu that archives a record after asking, or restores it, and then leaves the screen.
 * @example <ArchiveMenu name="Opening" archived={false} effect="No new audit can use it." save={setArchived} />
 */
export function ArchiveMenu({ name, archived, effect, save }: ArchiveMenuProps): ReactElement {
  const label = archived ? 'Restore' : 'Archive';
  async function toggle(): Promise<void> {
    if (!archived && !(await askFirst({ title: `Archive ${name}?`, message: effect, confirmLabel: label }))) return;
    await save(!archived, `${label}: ${name}`);
    leaveScreen();
  }
  const icon = archived ? ArchiveRestore : Archive;
  return <MoreMenu title={name} actions={[{ label, icon, danger: !archived, onPress: toggle }]} />;
}
