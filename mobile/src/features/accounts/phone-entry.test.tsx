import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { SheetHost } from '@/components/layout/sheet';
import { callApi } from '@/src/lib/api/http';
import { LAUNCH_HREF } from '@/src/lib/place/launch';
import { useSession } from '@/src/lib/session';
import { ServerAddress } from './components/server-address';
import { visitProvider } from './provider-window';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('expo-linking', () => ({ getLinkingURL: () => 'branchline://tasks/t1?branchId=b' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('@/src/lib/api/http', () => ({ callApi: jest.fn() }));

test('a server address is kept only once a Branchline server has answered there', async () => {
  render(<ServerAddress />, { wrapper: SheetHost });
  fireEvent.press(screen.getByText('Server'));
  fireEvent.changeText(screen.getByLabelText('Server address'), 'ops.example.com/app/');
  callApi.mockResolvedValue('<html>');
  fireEvent.press(screen.getByText('Use this server'));
  await screen.findByText('No Branchline server answers at https://ops.example.com', {}, { timeout: 20_000 });
  callApi.mockResolvedValue({ signUp: true });
  fireEvent.press(screen.getByText('Use this server'));
  await waitFor(() => expect(useSession.getState().serverAddress).toBe('https://ops.example.com'));
});

test("the provider's answer opens the sign-on screen, and closing its page opens nothing", async () => {
  openAuthSessionAsync
    .mockResolvedValueOnce({ type: 'cancel' })
    .mockResolvedValueOnce({ type: 'success', url: 'branchline://sign-on?answer=abc' });
  await visitProvider('https://id.example.com');
  await visitProvider('https://id.example.com');
  expect(router.navigate.mock.calls).toEqual([['/sign-on?answer=abc']]);
});

test('the link that launched the app names its screen', () => expect(LAUNCH_HREF).toBe('/tasks/t1?branchId=b'));
