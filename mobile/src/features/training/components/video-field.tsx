import { formatPercent } from '@branchline/domain/core/format';
import { launchImageLibraryAsync } from 'expo-image-picker';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement } from 'react';
import { Labelled } from '@/components/form/labelled';
import { ActionButton } from '@/components/ui/action-button';
import { Column } from '@/components/ui/flex';
import { Meter } from '@/components/ui/meter';
import { Words } from '@/components/ui/words';
import { uploadVideo } from '@/src/features/media/video';
import { ModuleVideo } from './module-video';

interface VideoFieldProps {
  value: string | null | undefined;
  onChange: (videoKey: string) => void;
  error?: string;
  /** Set while a video uploads. The form holds it, since it must not be saved meanwhile. */
  percent: number | null;
  onProgress: (percent: number | null) => void;
}

export function VideoField({ value, onChange, error, percent, onProgress }: VideoFieldProps): ReactElement {
  const [problem, setProblem] = useState<string>();
  async function choose(): Promise<void> {
    setProblem(undefined);
    try {
      const asset = (await launchImageLibraryAsync({ mediaTypes: ['videos'] })).assets?.[0];
      if (!asset) return;
      onProgress(0);
      onChange(await uploadVideo(asset, (share) => onProgress(Math.floor(100 * share))));
    } catch (failure) {
      setProblem(`The video was not uploaded. ${(failure as Error).message}`);
    } finally {
      onProgress(null);
    }
  }
  return (
    <Labelled label="Video" hint="Up to 1 GB. An MP4 (H.264) plays on every device." error={problem ?? error}>
      <Column>
        {value ? <ModuleVideo key={value} videoKey={value} /> : null}
        {percent === null ? (
          <ActionButton
            label={value ? 'Replace the video' : 'Choose a video'}
            variant="secondary"
            icon={Upload}
            onPress={() => void choose()}
          />
        ) : (
          <>
            <Words variant="strong">Uploading: {formatPercent(percent)}</Words>
            <Meter percent={percent} label="Video upload" />
          </>
        )}
      </Column>
    </Labelled>
  );
}
