import type { AuditItemResult, AuditReport } from '@branchline/domain/audits/records';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ComponentProps, ReactElement } from 'react';
import { ListPage } from '@/components/layout/list-page';
import { useBranches } from '@/src/features/branches/use-branches';
import type { Read } from '@/src/lib/api/use-read';

export interface AuditViewProps {
  read: Read<AuditReport>;
  audit: AuditReport;
}

type PageParts = Pick<
  ComponentProps<typeof ListPage<AuditItemResult>>,
  'actions' | 'header' | 'footer' | 'listRef' | 'renderItem'
>;

/** The page that a run and a report share. Only the items on screen are drawn, however long the checklist. */
export function ItemList({ audit, ...page }: AuditViewProps & PageParts): ReactElement {
  return (
    <ListPage
      title={audit.templateName}
      label={useBranches().nameOf(audit.branchId)}
      items={audit.items}
      keyOf={(item) => item.itemId}
      empty={{ icon: ClipboardList, title: 'This audit has no items' }}
      {...page}
    />
  );
}
