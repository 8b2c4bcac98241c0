import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { Column } from '@/components/ui/flex';
import { GlyphButton } from '@/components/ui/glyph-button';
import { LineItem } from '@/components/ui/line-item';
import { flashError } from '@/src/lib/feedback';
import { Sheet } from './sheet';

export interface MenuAction {
  label: string;
  detail?: string;
  icon: LucideIcon;
  danger?: boolean;
  onPress: () => unknown;
}

/**
 * A "more" button for the top bar, with its sheet of actions. `false` entries are left out.
 * @example <MoreMenu title="Branch" actions={[isHq && { label: 'Edit', icon: Pencil, onPress: edit }]} />
 */
export function MoreMenu({ title, actions }: { title: string; actions: (MenuAction | false)[] }): ReactElement | null {
  const [open, setOpen] = useState(false);
  const shown = actions.filter((action) => action !== false);
  if (shown.length === 0) return null;
  function choose(action: MenuAction): void {
    setOpen(false);
    Promise.resolve(action.onPress()).catch(flashError);
  }
  return (
    <>
      <GlyphButton icon={Ellipsis} label="More actions" onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={title}>
        <Column gap="xs">
          {shown.map((action) => (
            <LineItem
              key={action.label}
              title={action.label}
              detail={action.detail}
              icon={action.icon}
              tone={action.danger ? 'bad' : undefined}
              onPress={() => choose(action)}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
