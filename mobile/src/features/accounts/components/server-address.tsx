import { accountApi } from '@branchline/domain/accounts/api';
import { shortText } from '@branchline/domain/core/fields';
import { invalidField } from '@branchline/domain/core/refusal';
import Server from 'lucide-react-native/icons/server';
import { useState, type ReactElement } from 'react';
import { object } from 'yup';
import { FormField } from '@/components/form/form-field';
import { TextBox } from '@/components/form/text-box';
import { useDraftForm } from '@/components/form/use-draft-form';
import { Sheet } from '@/components/layout/sheet';
import { LineItem } from '@/components/ui/line-item';
import { callApi } from '@/src/lib/api/http';
import { keepServerAddress, useSession } from '@/src/lib/session';
import { CardSubmit } from './card-submit';

const schema = object({ address: shortText().required('Enter the address of your server') });

/** Accepts a bare host name, and any link into the browser app, such as an invite. */
const originOf = (typed: string): string =>
  (/^https?:\/\//i.test(typed) ? typed : `https://${typed}`).replace(/^(https?:\/\/[^/?#]+).*$/i, '$1');

function AddressForm({ onSaved }: { onSaved: () => void }): ReactElement {
  const form = useDraftForm(schema, { address: useSession.getState().serverAddress });
  async function save({ address }: { address: string }): Promise<void> {
    const baseURL = originOf(address);
    const options = await callApi(accountApi.options, {}, { baseURL }).catch(() => undefined);
    if (typeof options?.signUp !== 'boolean')
      throw invalidField('address', `No Branchline server answers at ${baseURL}`);
    await keepServerAddress(baseURL);
    onSaved();
  }
  return (
    <>
      <FormField form={form} name="address">
        {(field) => (
          <TextBox
            label="Server address"
            hint="Such as https://branchline.example.com"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            {...field}
          />
        )}
      </FormField>
      <CardSubmit form={form} label="Use this server" save={save} />
    </>
  );
}

export function ServerAddress(): ReactElement {
  const [open, setOpen] = useState(false);
  const address = useSession((session) => session.serverAddress);
  return (
    <>
      <LineItem icon={Server} title="Server" detail={address} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title="Change server">
        <AddressForm onSaved={() => setOpen(false)} />
      </Sheet>
    </>
  );
}
