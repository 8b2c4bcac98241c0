// Opens every file under app/ against the real server's demo chain. Only native code is stood in for.
import { demoApi } from '@branchline/domain/demo/api';
import axios from 'axios';
import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import { getMockContext } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { callApi, signedRequest } from '@/src/lib/api/http';
import { queryClient } from '@/src/lib/api/query-client';
import { useDestination } from '@/src/lib/place/destination';
import { forgetSession, keepServerAddress, keepSession } from '@/src/lib/session';
import { overNodeHttp, startDemoServer } from '@/testing/demo-server';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => true }));
jest.mock('expo-font', () => ({ useFonts: () => [true] }));
jest.mock('expo-video', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-file-system', () => jest.requireActual('@/testing/file-system-stand-in'));
jest.mock('expo-secure-store', () => {
  const store = jest.requireMock('@react-native-async-storage/async-storage');
  return {
    getItemAsync: (key) => store.getItem(key),
    setItemAsync: (key, value) => store.setItem(key, value),
    deleteItemAsync: (key) => store.removeItem(key),
  };
});
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(700),
    measureFirstChildLayout: sized(700),
    measureItemLayout: sized(200),
  };
});
// jest cannot follow a dynamic import.
jest.mock('@/src/features/training/components/markdown-view', () => ({
  MarkdownView: jest.requireActual('@/src/features/training/components/rendered-markdown').RenderedMarkdown,
}));
jest.mock('@/src/lib/api/live-socket', () => ({ onLive: () => () => {}, openLiveSocket: () => () => {} }));

const APP = join(__dirname, '../../../app');
const ROUTES = readdirSync(APP, { recursive: true })
  .map((file) => file.replaceAll('\\', '/'))
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .sort();

/** The list whose first record fills a route's parameter, where the folder's name is not that list's. */
const LISTS = {
  performance: '/branches',
  people: '/users',
  'training/learners': '/users',
  'training/modules': '/training-modules',
  checklists: '/checklist-templates',
  schedules: '/schedule-templates',
};

// The first route compiles the whole app.
jest.setTimeout(300_000);

let server;
let session;

async function pathOf(route) {
  const path = `/${route}`
    .replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '')
    .replace('[role]', 'staff')
    .replace('+', '');
  const folder = /^\/(.+?)\/\[/.exec(path)?.[1];
  if (!folder) return path || '/';
  const { items } = await signedRequest({ url: LISTS[folder] ?? `/${folder}` });
  return path.replace(/\[\w+\]/, items[0].id);
}

function enter(route) {
  if (route === '(auth)/welcome.tsx') return keepSession({ ...session, organisation: null });
  return route.startsWith('(auth)') ? forgetSession() : keepSession(session);
}

/** A browser draws text that stands outside `Text`. A phone crashes on it. */
function bareStrings(node) {
  if (typeof node === 'string') return node ? [node] : [];
  if (!node || /^(RNSVG)?(Text|TSpan)/.test(node.type)) return [];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap(bareStrings);
}

/** Waits in real time, outside `act`, since answers keep arriving from the server. */
async function until(isSo) {
  const deadline = Date.now() + 120_000;
  do await new Promise((done) => setTimeout(done, 50));
  while (!isSo() && Date.now() < deadline);
  expect(isSo()).toBe(true);
}

beforeAll(async () => {
  server = await startDemoServer();
  axios.defaults.adapter = overNodeHttp;
  await keepServerAddress(server.url);
  session = await callApi(demoApi.enter, { body: { role: 'hq_admin' } });
});

afterAll(() => server?.stop());

test.each(ROUTES)('%s shows its screen', async (route) => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await enter(route);
  const path = await pathOf(route);
  useDestination.setState({ href: null, resume: false });
  // Not `renderRouter`, which freezes the timers that real requests need.
  const screen = render(<ExpoRoot context={getMockContext(APP)} location={path} />);
  await until(() => screen.queryAllByRole('heading').length > 0);
  await until(() => queryClient.isFetching() === 0);

  expect(screen.queryByText('This screen stopped working')).toBeNull();
  expect(screen.queryByText('This could not be loaded')).toBeNull();
  expect(screen.queryByText('There is nothing here') !== null).toBe(route === '+not-found.tsx');
  if (route !== '+not-found.tsx') expect(store.getRouteInfo().pathname).toBe(path);
  expect(bareStrings(screen.toJSON())).toEqual([]);
});
