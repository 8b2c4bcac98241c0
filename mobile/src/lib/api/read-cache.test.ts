import { notAllowed } from '@branchline/domain/core/refusal';
import { QueryClient } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { memoryStore } from '../../../testing/memory-store';
import { openReadCache } from './read-cache';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function startApp(store: ReturnType<typeof memoryStore>, userId = 'ayla') {
  const client = new QueryClient();
  const cache = await openReadCache(client, store, userId);
  async function answer(name: string, queryFn: () => unknown): Promise<void> {
    await client.prefetchQuery({ queryKey: [name], queryFn, meta: { topics: ['tasks'] }, gcTime: Infinity });
    await vi.advanceTimersByTimeAsync(20_000);
  }
  return { client, cache, answer, cached: (name: string) => client.getQueryData([name]) };
}

test('3 MB of lists come back after a restart, marked stale, and no stored value is near 2 MB', async () => {
  const store = memoryStore();
  const list = '東京🍜'.repeat(750_000);
  await (await startApp(store)).answer('branches', () => list);
  const stored = [...store.values.values()];
  expect(Math.max(...stored.map((value) => Buffer.byteLength(value)))).toBeLessThan(1_000_000);
  expect(stored.every((value) => Buffer.from(value).toString() === value)).toBe(true);
  const { client, cached } = await startApp(store);
  expect(cached('branches') === list).toBe(true);
  expect(client.getQueryState(['branches'])?.isInvalidated).toBe(true);
});

test('the oldest answers make room for new ones', async () => {
  const store = memoryStore();
  const { answer } = await startApp(store);
  for (const name of 'abcd') await answer(name, () => name.repeat(2_500_000));
  const { cached } = await startApp(store);
  expect([...'abcd'].map((name) => cached(name) !== undefined)).toEqual([false, true, true, true]);
});

test('a save that was cut short leaves the earlier answer', async () => {
  const store = memoryStore();
  const { answer } = await startApp(store);
  await answer('plan', () => 'earlier');
  vi.spyOn(store, 'set').mockRejectedValueOnce(new Error('Killed'));
  await answer('plan', () => 'later'.repeat(100_000));
  expect((await startApp(store)).cached('plan')).toBe('earlier');
  expect(store.values.size).toBe(1);
});

test('an answer that the server now refuses is forgotten', async () => {
  const store = memoryStore();
  const { answer } = await startApp(store);
  await answer('plan', () => 'tasks');
  await answer('plan', () => Promise.reject(notAllowed()));
  expect(store.values.size).toBe(0);
});

test("the next user never gets the last one's answers, even when sign-out could not clear them", async () => {
  const store = memoryStore();
  await (await startApp(store)).answer('plan', () => 'tasks');
  const next = await startApp(store, 'deniz');
  expect([next.cached('plan'), store.values.size]).toEqual([undefined, 0]);
  await next.answer('plan', () => 'other tasks');
  await next.cache.wipe();
  expect(store.values.size).toBe(0);
});
