import { checklistApi, checklistSchema } from '@branchline/domain/audits/api';
import { CHECKLIST_TYPE_NAMES, type ItemInput } from '@branchline/domain/audits/checklist';
import { CHECKLIST_TYPES, type ChecklistTemplate } from '@branchline/domain/audits/records';
import { countOf } from '@branchline/domain/core/text';
import type { FlashListRef } from '@shopify/flash-list';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { InferType } from 'yup';
import { ChoiceChips } from '@/components/form/choice-chips';
import { DraftNotice, FormField, FormFooter } from '@/components/form/form-field';
import { TextBox } from '@/components/form/text-box';
import { useDraftForm } from '@/components/form/use-draft-form';
import { ArchiveMenu } from '@/components/layout/archive-menu';
import { ListPage } from '@/components/layout/list-page';
import { Page } from '@/components/layout/page';
import { GlyphButton } from '@/components/ui/glyph-button';
import { GroupLabel } from '@/components/ui/group-label';
import { NotLoaded } from '@/components/ui/read-states';
import { useRead } from '@/src/lib/api/use-read';
import { leaveScreen } from '@/src/lib/navigation';
import { newId } from '@/src/lib/new-id';
import { saveWrite } from '@/src/lib/queue/writes';
import { ItemRow } from './components/item-row';
import { ItemSheet } from './components/item-sheet';
import { useChecklists } from './use-checklists';

const TYPES = CHECKLIST_TYPES.map((value) => ({ value, label: CHECKLIST_TYPE_NAMES[value] }));

function ChecklistForm({ saved }: { saved?: ChecklistTemplate }): ReactElement {
  const defaults = { name: saved?.name ?? '', type: saved?.type ?? 'general', items: saved?.items ?? [] };
  const form = useDraftForm(checklistSchema, defaults, `checklist.${saved?.id ?? 'new'}`);
  const { value: items, onChange: setItems } = useController({ control: form.control, name: 'items' }).field;
  const list = useRef<FlashListRef<ItemInput>>(null);
  const [editing, setEditing] = useState<ItemInput>();
  const addItem = (): void => setEditing({ id: newId(), text: '', requiresPhoto: false, weight: 1 });
  const position = items.findIndex((item) => item.id === editing?.id);

  function keepItem(kept: ItemInput): void {
    if (position >= 0) return setItems(items.map((item, at) => (at === position ? kept : item)));
    setItems([...items, kept]);
    // Once the list has drawn the new row.
    setTimeout(() => list.current?.scrollToEnd({ animated: false }), 100);
  }
  async function save(body: InferType<typeof checklistSchema>): Promise<void> {
    const label = `Save checklist: ${body.name}`;
    if (saved) await saveWrite(checklistApi.edit, { params: { id: saved.id }, body }, { label });
    else await saveWrite(checklistApi.create, { body }, { label });
    leaveScreen('/checklists');
  }

  return (
    <>
      <ListPage
        title={saved ? 'Edit checklist' : 'New checklist'}
        actions={
          <>
            {saved ? (
              <ArchiveMenu
                name={saved.name}
                archived={saved.archived}
                effect="No new audit can use it. Drafts and past reports stay as they are."
                save={(archived, label) =>
                  saveWrite(checklistApi.edit, { params: { id: saved.id }, body: { archived } }, { label })
                }
              />
            ) : null}
            <GlyphButton icon={Plus} label="Add item" variant="primary" onPress={addItem} />
          </>
        }
        footer={<FormFooter form={form} label="Save checklist" save={save} />}
        header={
          <>
            <DraftNotice form={form} />
            <FormField form={form} name="name">
              {(field) => <TextBox label="Name" {...field} />}
            </FormField>
            <FormField form={form} name="type">
              {(field) => <ChoiceChips label="Type" options={TYPES} {...field} />}
            </FormField>
            <GroupLabel text={countOf(items.length, 'item')} />
          </>
        }
        read={{ data: items, error: null, updatedAt: 0, refetch: () => Promise.resolve() }}
        listProps={{ onRefresh: undefined }}
        listRef={list}
        items={items}
        keyOf={(item) => item.id ?? item.text}
        renderItem={(item, index) => (
          <ItemRow item={item} items={items} index={index} onEdit={setEditing} onReorder={setItems} />
        )}
        empty={{
          icon: ClipboardList,
          title: 'No items yet',
          message: 'Add each thing that an auditor should check.',
          action: { label: 'Add an item', onPress: addItem },
        }}
      />
      {editing ? (
        <ItemSheet
          item={editing}
          position={position}
          onClose={() => setEditing(undefined)}
          onKeep={keepItem}
          onRemove={() => setItems(items.filter((_, at) => at !== position))}
        />
      ) : null}
    </>
  );
}

export const NewChecklistScreen = (): ReactElement => <ChecklistForm />;

export function EditChecklistScreen({ id }: { id: string }): ReactElement {
  const listed = useChecklists().checklists.find((checklist) => checklist.id === id);
  const read = useRead(checklistApi.read, { params: { id } }, { enabled: !listed });
  const saved = listed ?? read.data;
  if (saved) return <ChecklistForm key={saved.version} saved={saved} />;
  return (
    <Page title="Edit checklist">
      <NotLoaded read={read} />
    </Page>
  );
}
