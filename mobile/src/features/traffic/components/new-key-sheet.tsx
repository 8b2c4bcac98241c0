import { feedKeyApi, feedKeySchema } from '@branchline/domain/traffic/api';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { FormField, FormFooter } from '@/components/form/form-field';
import { TextBox } from '@/components/form/text-box';
import { useDraftForm } from '@/components/form/use-draft-form';
import { Sheet } from '@/components/layout/sheet';
import { ActionButton } from '@/components/ui/action-button';
import { Notice } from '@/components/ui/notice';
import { callApi } from '@/src/lib/api/http';

export function NewKeySheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useDraftForm(feedKeySchema, { name: '' });
  const [key, setKey] = useState<string>();
  const [copied, setCopied] = useState(false);
  const create = async (body: { name: string }): Promise<void> =>
    setKey((await callApi(feedKeyApi.create, { body })).key);
  const footer = key ? (
    <ActionButton
      label={copied ? 'Copied' : 'Copy key'}
      icon={Copy}
      onPress={() => setStringAsync(key).then(setCopied)}
    />
  ) : (
    <FormFooter form={form} label="Create key" save={create} />
  );
  return (
    <Sheet open onClose={onClose} title="New counter key" footer={footer}>
      {key ? (
        <>
          <Notice tone="caution" message="Copy this key now. It is not shown again." />
          <TextBox
            label="Key"
            value={key}
            onChange={setKey}
            readOnly
            multiline
            selectTextOnFocus
            hint="The counter sends it as the bearer token to /traffic/feed."
          />
        </>
      ) : (
        <FormField form={form} name="name">
          {(field) => <TextBox label="Name" placeholder="Door counters" {...field} />}
        </FormField>
      )}
    </Sheet>
  );
}
