import { openDraft } from '@branchline/domain/audits/draft';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { recoverPendingPhoto } from '@/src/features/media/capture';
import { useQueue } from '@/src/lib/queue/use-queue';
import { loadRemembered } from '@/src/lib/storage/remembered';
import { RunItem } from './components/run-item';
import { useAuditPhotos } from './use-audit-photos';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: {},
  ImageManipulator: {
    manipulate: () => ({ renderAsync: async () => ({ saveAsync: async () => ({ uri: 'small' }) }) }),
  },
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('@/src/lib/storage/photo-files', () => ({ photoFiles: { keep: async () => {} } }));

const TAKEN = { assets: [{ uri: 'file:///camera.jpg', width: 800, height: 600 }] };
const audit = openDraft(
  { id: 'audit', branchId: 'branch', templateId: 'list', auditorId: 'me', startedAt: '2026-06-01T09:00:00.000Z' },
  {
    version: 1,
    name: 'Opening',
    type: 'opening',
    items: ['floor', 'fridge'].map((id) => ({ id, text: id, weight: 1, requiresPhoto: true })),
  },
  'Europe/London',
);
const queue = { add: jest.fn(), addPhoto: jest.fn() };

function Draft() {
  const { deniedAt, take, move } = useAuditPhotos(audit);
  const shared = { showGap: false, onNote: () => {}, onTakePhoto: take, onMovePhoto: move };
  return audit.items.map((item) => (
    <RunItem key={item.itemId} item={item} cameraDenied={deniedAt === item.itemId} {...shared} />
  ));
}
function photographFridge() {
  render(<Draft />);
  fireEvent.press(screen.getByLabelText('Take a photo of item 2'));
}
async function expectOnePhotoOnFridge() {
  await waitFor(() => expect(queue.add).toHaveBeenCalledTimes(1));
  const photoKeys = [queue.addPhoto.mock.calls[0][0]];
  expect(queue.add.mock.calls[0][0]).toMatchObject({
    photoKeys,
    input: { params: { id: 'audit', itemId: 'fridge' }, body: { photoKeys } },
  });
}

beforeEach(async () => {
  jest.clearAllMocks();
  useQueue.setState({ queue });
  await loadRemembered('me');
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('a photo attaches to the item whose camera was opened', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(TAKEN);
  photographFridge();
  await expectOnePhotoOnFridge();
});

test('a denied camera says so and links to the settings', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  photographFridge();
  await screen.findByText('Camera access needed for photo items');
  fireEvent.press(screen.getByText('Open settings'));
  expect(openSettings).toHaveBeenCalled();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('when the app is killed with the camera open, the photo lands on its item once', async () => {
  ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  ImagePicker.getPendingResultAsync.mockResolvedValue(TAKEN);
  photographFridge();
  await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled());
  for (let start = 0; start < 2; start += 1) {
    screen.unmount();
    await act(() => loadRemembered('me').then(recoverPendingPhoto));
    render(<Draft />);
    await expectOnePhotoOnFridge();
  }
});
