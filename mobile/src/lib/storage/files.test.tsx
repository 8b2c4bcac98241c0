import { disk, Paths } from '@/testing/file-system-stand-in';
import { cacheStore } from './cache-store';
import { photoFiles } from './photo-files';

jest.mock('expo-file-system', () => jest.requireActual('@/testing/file-system-stand-in'));

test('a queued photo survives a purged cache and a moved app folder', async () => {
  disk.set('file:///app-1/cache/shrunk.jpg', 'pixels');
  await photoFiles.keep('key.jpg', 'file:///app-1/cache/shrunk.jpg');
  const documents = [...disk].filter(([uri]) => !uri.includes('/cache/'));
  disk.clear();
  for (const [uri, content] of documents) disk.set(uri.replace('app-1', 'app-2'), content);
  Paths.document = 'file:///app-2/documents';

  const { uri } = (await photoFiles.forUpload('key.jpg')) as { uri: string };
  expect([uri, disk.get(uri)]).toEqual(['file:///app-2/documents/photos/key.jpg', 'pixels']);
  await photoFiles.remove('key.jpg');
  expect(await photoFiles.forUpload('key.jpg')).toBeUndefined();
});

test('cached answers are files, found again by their keys', async () => {
  expect(await cacheStore.keys('')).toEqual([]);
  await cacheStore.set('1/ayla/plan', 'tasks');
  await cacheStore.set('1/deniz/plan', 'other tasks');
  expect([await cacheStore.keys('1/ayla/'), await cacheStore.get('1/ayla/plan')]).toEqual([['1/ayla/plan'], 'tasks']);
  await cacheStore.remove('1/ayla/plan');
  expect(await cacheStore.get('1/ayla/plan')).toBeNull();
});
