import { LIMITS } from '@branchline/domain/core/limits';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Labelled, type LabelledProps } from '@/components/form/labelled';
import { ActionButton } from '@/components/ui/action-button';
import { Column, Row } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { capturePhoto, useRecoveredPhoto, type PhotoSource } from './capture';
import { openSettings } from './open-settings';
import { PhotoStrip } from './photo-strip';

interface PhotoFieldProps extends LabelledProps {
  value: string[] | undefined;
  onChange: (keys: string[]) => void;
  /** Names this field, such as `issue.new`, so that a photo finds it again if Android ends the app meanwhile. */
  purpose?: string;
}

/**
 * A form's photos.
 * @example <FormField form={form} name="photoKeys">{(field) => <PhotoField label="Photos" {...field} />}</FormField>
 */
export function PhotoField({ value = [], onChange, purpose, hint, ...labels }: PhotoFieldProps): ReactElement {
  const [denied, setDenied] = useState(false);
  // Shrinking takes a moment, in which the list may change.
  const latest = useRef({ value, onChange });
  useEffect(() => void (latest.current = { value, onChange }));
  const addKey = (key: string): void => latest.current.onChange([...latest.current.value, key]);
  const exactPurpose = purpose && `${purpose}/`;
  useRecoveredPhoto(exactPurpose, addKey);

  async function add(source: PhotoSource): Promise<void> {
    const photo = await capturePhoto(source, exactPurpose);
    setDenied(photo === 'denied');
    if (typeof photo === 'object') addKey(photo.key);
  }

  const full = value.length >= LIMITS.photosPerRecord;
  const look = { variant: 'secondary', compact: true, grow: true, disabled: full } as const;
  return (
    <Labelled {...labels} hint={full ? `The limit is ${LIMITS.photosPerRecord} photos` : hint}>
      <Column>
        <PhotoStrip keys={value} onRemove={(key) => onChange(value.filter((other) => other !== key))} />
        <Row wrap>
          <ActionButton label="Take photo" icon={Camera} {...look} onPress={() => add('camera')} />
          <ActionButton label="Choose photo" icon={Images} {...look} onPress={() => add('library')} />
        </Row>
        {denied ? (
          <Notice tone="caution" message="Camera access needed to take photos">
            <ActionButton label="Open settings" variant="secondary" compact onPress={openSettings} />
          </Notice>
        ) : null}
      </Column>
    </Labelled>
  );
}
