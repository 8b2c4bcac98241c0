import { act, renderHook } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { useQueue } from '@/src/lib/queue/use-queue';
import type { WriteQueue } from '@/src/lib/queue/write-queue';
import { loadRemembered } from '@/src/lib/storage/remembered';
import { capturePhoto, recoverPendingPhoto, useRecoveredPhoto } from './capture';

const mockResize = jest.fn();
jest.mock('expo-file-system', () => jest.requireActual('@/testing/file-system-stand-in'));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({ saveAsync: async () => ({ uri: 'file:///cache/shrunk.jpg' }) }),
    }),
  },
}));

const picker = ImagePicker as unknown as Record<string, jest.Mock>;
const SHOT = { canceled: false, assets: [{ uri: 'file:///cache/shot.heic', width: 3000, height: 4000 }] };
const addPhoto = jest.fn();

beforeEach(async () => {
  jest.clearAllMocks();
  useQueue.setState({ queue: { addPhoto } as unknown as WriteQueue });
  await loadRemembered('ayla');
});

test('a photo is shrunk and queued by a relative name', async () => {
  picker.launchCameraAsync.mockResolvedValueOnce(SHOT);
  const { key } = (await capturePhoto('camera')) as { key: string };
  expect(mockResize).toHaveBeenCalledWith({ height: 1600 });
  expect(addPhoto).toHaveBeenCalledWith(key, `${key}.jpg`);
});

test('without permission the camera stays shut', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await capturePhoto('camera')).toBe('denied');
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('when Android ends the app while the camera is open, the photo lands on its item once', async () => {
  await new Promise((opened) => {
    picker.launchCameraAsync.mockImplementationOnce(() => new Promise(() => opened(null)));
    void capturePhoto('camera', 'audit/1/fridge');
  });
  picker.getPendingResultAsync.mockResolvedValue(SHOT);
  async function restart(): Promise<void> {
    await loadRemembered('ayla');
    await recoverPendingPhoto();
  }
  await restart();

  const [rightAudit, otherAudit] = [jest.fn(), jest.fn()];
  renderHook(() => useRecoveredPhoto('audit/2/', otherAudit));
  renderHook(() => useRecoveredPhoto('audit/1/', rightAudit));
  renderHook(() => useRecoveredPhoto('audit/1/', rightAudit));
  await act(restart);
  expect(addPhoto).toHaveBeenCalledTimes(1);
  expect(rightAudit.mock.calls).toEqual([[addPhoto.mock.calls[0][0], 'audit/1/fridge']]);
  expect(otherAudit).not.toHaveBeenCalled();
});
