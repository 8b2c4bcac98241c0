import type { DocumentPickerAsset } from 'expo-document-picker';

export const readPickedFile = async (asset: DocumentPickerAsset): Promise<ArrayBuffer> =>
  (asset.file ?? (await fetch(asset.uri))).arrayBuffer();
