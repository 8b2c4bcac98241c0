import type { AxiosProgressEvent, AxiosRequestConfig } from 'axios';
import { expect, onTestFinished, test, vi } from 'vitest';
import { signedRequest } from './http';
import { sendUpload, STALL_MS } from './upload';

vi.mock('./http', () => ({ signedRequest: vi.fn(() => new Promise(() => {})) }));

test('an upload may take any time while bytes move, and is given up only when they stop', () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  void sendUpload(new Blob(['photo']), { key: 'key' });
  const { signal, timeout, onUploadProgress }: AxiosRequestConfig = vi.mocked(signedRequest).mock.calls[0][0];
  for (let percent = 1; percent < 100; percent += 1) {
    vi.advanceTimersByTime(STALL_MS - 1);
    onUploadProgress!({ progress: percent / 100 } as AxiosProgressEvent);
  }
  expect([timeout, signal!.aborted]).toEqual([0, false]);
  vi.advanceTimersByTime(STALL_MS);
  expect(signal!.aborted).toBe(true);
});
