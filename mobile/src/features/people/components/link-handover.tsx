import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import ShareIcon from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { Platform, Share } from 'react-native';
import { TextBox } from '@/components/form/text-box';
import { ActionButton } from '@/components/ui/action-button';
import { Row } from '@/components/ui/flex';
import { Words } from '@/components/ui/words';

/** A link that the user passes on by hand, because the server sends no mail. */
export function LinkHandover({ label, url, note }: { label: string; url: string; note: string }): ReactElement {
  const [copied, setCopied] = useState<string>();
  const copy = (): Promise<void> => setStringAsync(url).then((done) => setCopied(done ? url : undefined));
  return (
    <>
      <Words tone="soft">{note}</Words>
      <TextBox label={label} value={url} onChange={() => undefined} readOnly selectTextOnFocus />
      <Row>
        <ActionButton label={copied === url ? 'Copied' : 'Copy link'} icon={Copy} grow onPress={copy} />
        {Platform.OS === 'web' ? null : (
          <ActionButton
            label="Share"
            icon={ShareIcon}
            variant="secondary"
            grow
            onPress={() => Share.share({ message: url })}
          />
        )}
      </Row>
    </>
  );
}
