import type { AuditItemResult, ItemMark } from '@branchline/domain/audits/records';
import type { ReactElement } from 'react';
import { Column } from '@/components/ui/flex';
import { Words } from '@/components/ui/words';
import { itemTerms } from '@/src/features/checklists/components/item-row';
import type { Tint } from '@/src/lib/theme';

export const MARK_LOOKS: Record<ItemMark, { label: string; tone: Tint }> = {
  pass: { label: 'Pass', tone: 'good' },
  fail: { label: 'Fail', tone: 'bad' },
  na: { label: 'N/A', tone: 'neutral' },
};

export function ItemHeading({ item, grow }: { item: AuditItemResult; grow?: boolean }): ReactElement {
  return (
    <Column gap="none" grow={grow}>
      <Words variant="strong">
        {item.position + 1}. {item.text}
      </Words>
      <Words variant="caption" tone="soft">
        {itemTerms(item)}
      </Words>
    </Column>
  );
}
