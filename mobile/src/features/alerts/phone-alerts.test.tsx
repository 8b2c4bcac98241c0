import notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import { router } from 'expo-router';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { callApi } from '@/src/lib/api/http';
import { onLive } from '@/src/lib/api/live-socket';
import { useSession } from '@/src/lib/session';
import { AlertBanner } from './alert-banner';
import { AlertsWatcher } from './alerts-watcher';
import { syncReminders } from './due-reminders';
import { systemTray } from './system-tray';
import { showInTray } from './tray-alerts';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: { HIGH: 4 },
  AuthorizationStatus: { AUTHORIZED: 1 },
  EventType: { PRESS: 1 },
  TriggerType: { TIMESTAMP: 0 },
  default: jest.requireActual('@notifee/react-native/jest-mock').default,
}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Available: 2 },
  getStatusAsync: async () => 2,
  registerTaskAsync: jest.fn(),
}));
jest.mock('@/src/lib/api/http', () => ({ callApi: jest.fn() }));
jest.mock('@/src/lib/api/live-socket', () => ({ onLive: jest.fn(() => () => undefined) }));
jest.mock('@/src/lib/api/query-client', () => ({ refreshReads: jest.fn() }));
jest.mock('@/src/lib/place/destination', () => ({ useKeptPlace: jest.fn() }));
jest.mock('@/src/features/tasks/use-tasks', () => ({ useMyTasks: () => ({}) }));
jest.mock('./use-alerts', () => ({ markRead: jest.fn(), openAlert: jest.fn() }));

const backgroundCheck = defineTask.mock.calls[0][1];
const account = { user: { id: 'me', role: 'staff', branchIds: [] } };
const alert = (id, title = id) => ({
  id,
  userId: 'me',
  title,
  body: '',
  targetType: 'task',
  targetId: 't1',
  read: false,
});
const task = {
  id: 't1',
  title: 'Posters',
  assigneeId: 'me',
  dueAt: new Date(Date.now() + 5 * 3_600_000).toISOString(),
};
const settle = () => act(() => new Promise((done) => setTimeout(done, 50)));
const fire = (subscribe, event, ...args) =>
  subscribe.mock.calls.filter(([name]) => name === event).forEach(([, hear]) => hear(...args));
const shownIds = () => notifee.displayNotification.mock.calls.map(([{ id }]) => id);
let onServer;

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  onServer = [alert('history')];
  callApi.mockImplementation(async ({ path }) => ({ items: path === '/notifications' ? [...onServer] : [task] }));
  isRunningInExpoGo.mockReturnValue(false);
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1 });
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.getTriggerNotificationIds.mockResolvedValue([]);
  useSession.setState({ restored: true, account });
});

test('alerts missed while the socket was down are shown once each', async () => {
  render(<AlertsWatcher />);
  await settle();
  onServer.unshift(alert('second'), alert('first'));
  fire(onLive, 'connect');
  await waitFor(() => expect(shownIds()).toEqual(['first', 'second']));
  fire(onLive, 'notification', alert('second'));
  fire(onLive, 'connect');
  await settle();
  expect(shownIds()).toHaveLength(2);
});

test('the launching notification opens its task once, after the session is ready', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: { data: { key: 'a', userId: 'me', href: '/tasks/t1' } },
  });
  useSession.setState({ account: null });
  render(<AlertsWatcher />);
  await settle();
  expect(router.push).not.toHaveBeenCalled();
  act(() => useSession.setState({ account }));
  await waitFor(() => expect(router.push).toHaveBeenCalled());
  fire(AppState.addEventListener, 'change', 'active');
  render(<AlertsWatcher />);
  await settle();
  expect(router.push.mock.calls).toEqual([['/tasks/t1']]);
});

test.each([
  ['declined', () => notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 0 })],
  ['missing, as in Expo Go', () => isRunningInExpoGo.mockReturnValue(true)],
])('with notifications %s, an alert shows as a banner', async (_case, arrange) => {
  arrange();
  render([<AlertsWatcher key="watcher" />, <AlertBanner key="banner" />]);
  fire(onLive, 'notification', alert('a', 'New task'));
  await screen.findByText('New task');
  expect(shownIds()).toEqual([]);
});

test("a due reminder is scheduled once, silences the server's, and is withdrawn with its task", async () => {
  const sync = (tasks) => syncReminders(systemTray(), 'me', tasks);
  await sync([task, { ...task, id: 'theirs', assigneeId: 'other' }]);
  await sync([task]);
  expect(notifee.createTriggerNotification.mock.calls).toMatchObject([
    [{ id: 'due:t1' }, { timestamp: Date.parse(task.dueAt) - 3_600_000 }],
  ]);
  await showInTray(alert('a', 'Due soon: Posters'));
  expect(shownIds()).toEqual([]);
  await sync([{ ...task, cancelledAt: task.dueAt }]);
  expect(notifee.cancelNotification.mock.calls).toEqual([['due:t1']]);
});

test('the background check shows new alerts, schedules reminders, and reports a failure', async () => {
  await backgroundCheck();
  onServer.unshift(alert('new'));
  expect(await backgroundCheck()).toBe(1);
  expect(shownIds()).toEqual(['new']);
  expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(1);
  callApi.mockRejectedValue(new Error('offline'));
  expect(await backgroundCheck()).toBe(2);
});
