import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { useEffect } from 'react';
import { flashMessage } from '@/src/lib/feedback';
import { newId } from '@/src/lib/new-id';
import { currentQueue } from '@/src/lib/queue/use-queue';
import { photoFiles } from '@/src/lib/storage/photo-files';
import { recall, remember, useRemembered } from '@/src/lib/storage/remembered';

export type PhotoSource = 'camera' | 'library';
interface RecoveredPhoto {
  key: string;
  purpose: string;
}

const LONG_EDGE = 1600;
const CAMERA_OPEN_FOR = 'photos.purpose';
const RECOVERED = 'photos.recovered';
const NONE: RecoveredPhoto[] = [];

/** Always a JPEG: the server reads no HEIC. */
async function shrink({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const work = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONG_EDGE) work.resize(width >= height ? { width: LONG_EDGE } : { height: LONG_EDGE });
  const image = await work.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.75 })).uri;
}

const failWith = (message: string) => (): never => {
  throw new Error(message);
};
const unreadable = failWith('That file is not a photo that can be read. Take or choose another.');

async function keepPhoto(asset: ImagePicker.ImagePickerAsset): Promise<string> {
  const key = newId();
  const file = `${key}.jpg`;
  const uri = await shrink(asset).catch(unreadable);
  await photoFiles.keep(file, uri).catch(failWith('The photo was not saved. This device has no storage space left.'));
  await currentQueue().addPhoto(key, file);
  return key;
}

/**
 * Takes or picks a photo, keeps it on the device and queues its upload. The key can go into a write at once.
 * `purpose` comes back through `useRecoveredPhoto` if Android ends the app while the camera is open.
 * A photo that cannot be used is reported to the user here, and counts as cancelled.
 */
export async function capturePhoto(
  source: PhotoSource,
  purpose?: string,
): Promise<{ key: string } | 'denied' | 'cancelled'> {
  remember(CAMERA_OPEN_FOR, purpose);
  try {
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
    const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const asset = (await launch({ mediaTypes: ['images'] }).catch(unreadable)).assets?.[0];
    return asset ? { key: await keepPhoto(asset) } : 'cancelled';
  } catch (error) {
    flashMessage((error as Error).message, 'bad');
    return 'cancelled';
  } finally {
    remember(CAMERA_OPEN_FOR, undefined);
  }
}

/** At start: keeps the photo that Android hands back after it ended the app, until its screen takes it. */
export async function recoverPendingPhoto(): Promise<void> {
  const purpose = recall<string>(CAMERA_OPEN_FOR);
  if (!purpose) return;
  remember(CAMERA_OPEN_FOR, undefined);
  const pending = await ImagePicker.getPendingResultAsync();
  const asset = pending && 'assets' in pending ? pending.assets?.[0] : undefined;
  if (!asset) return;
  const key = await keepPhoto(asset);
  remember(RECOVERED, [...(recall<RecoveredPhoto[]>(RECOVERED) ?? NONE), { key, purpose }]);
}

/**
 * Hands over, once, each recovered photo whose purpose starts with `prefix`.
 * @example useRecoveredPhoto(`audit/${audit.id}/`, (key, purpose) => addPhoto(purpose.split('/')[2], key));
 */
export function useRecoveredPhoto(prefix: string | undefined, take: (key: string, purpose: string) => void): void {
  const [recovered] = useRemembered(RECOVERED, NONE);
  useEffect(() => {
    // Read afresh: another screen may have taken it since this one rendered.
    const all = recall<RecoveredPhoto[]>(RECOVERED) ?? NONE;
    const photo = prefix === undefined ? undefined : all.find(({ purpose }) => purpose.startsWith(prefix));
    if (!photo) return;
    const rest = all.filter((other) => other !== photo);
    remember(RECOVERED, rest);
    take(photo.key, photo.purpose);
  }, [recovered, prefix, take]);
}
