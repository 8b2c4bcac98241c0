import { randomUUID } from 'node:crypto';
import { urlOf, type AnyInput, type Endpoint, type InputOf } from '@branchline/domain/core/endpoint';
import { Refusal } from '@branchline/domain/core/refusal';
import { toInstant } from '@branchline/domain/core/time';
import { QueryClient } from '@tanstack/react-query';
import type { Person } from '../../server/testing/franchise';
import { testPhoto, uploadFile } from '../../server/testing/media';
import { waitUntil } from '../../server/testing/programs';
import { unreachable } from '../src/lib/api/failures';
import { describeWrite } from '../src/lib/queue/describe-write';
import { photoGone } from '../src/lib/queue/photo-lane';
import type { QueuedWrite } from '../src/lib/queue/queued-write';
import { openWriteQueue, type QueueContents, type Surroundings, type WriteQueue } from '../src/lib/queue/write-queue';
import { joinTabs } from '../src/lib/storage/other-tabs';
import { memoryStore } from './memory-store';

/** Stands between a device and the server. It may fail before or after calling `request`. */
export type Network = <Result>(request: () => Promise<Result>) => Promise<Result>;

/** The app's real queue on a pretend device, talking to a real server. */
export class TestDevice {
  online = true;
  clockErrorMs = 0;
  network: Network = (request) => request();
  contents: QueueContents = { writes: [], photos: [] };
  readonly files = new Map<string, Buffer>();
  readonly problems: string[] = [];
  queue!: WriteQueue;
  private kill = (): void => undefined;

  constructor(
    readonly person: Person,
    readonly storage = new Map<string, string>(),
    private readonly overrides: Partial<Surroundings> = {},
  ) {}

  /** Starts the app. One that is running is killed first: whatever it had under way never reaches storage. */
  async start(): Promise<this> {
    this.stop();
    let alive = true;
    const disk = memoryStore(this.storage);
    const whileAlive = <Result>(act: () => Promise<Result>): Promise<Result> => (alive ? act() : new Promise(() => {}));
    const overNetwork = <Result>(request: () => Promise<Result>): Promise<Result> =>
      whileAlive(() => this.network(request)).catch((error: unknown) =>
        Promise.reject(error instanceof Refusal ? error : unreachable()),
      );
    const queue = await openWriteQueue({
      userId: this.person.id,
      client: new QueryClient(),
      store: {
        ...disk,
        set: (key, value) => whileAlive(() => disk.set(key, value)),
        remove: (key) => whileAlive(() => disk.remove(key)),
      },
      joinTabs,
      isOnline: () => this.online,
      retryDelay: () => 2,
      send: (write) => overNetwork(() => this.send(write)),
      upload: async ({ key, file }) => {
        const content = this.files.get(file);
        if (!content) throw photoGone();
        await overNetwork(() => uploadFile(this.person, content, key));
      },
      removeFile: async (name) => void this.files.delete(name),
      onChange: (contents) => (this.contents = contents),
      onSent: () => undefined,
      onProblem: (message) => this.problems.push(message),
      ...this.overrides,
    });
    this.queue = queue;
    this.kill = () => {
      alive = false;
      queue.close();
    };
    return this;
  }

  stop(): void {
    this.kill();
  }

  setOnline(online: boolean): void {
    this.online = online;
    this.queue.wake();
  }

  describe<E extends Endpoint>(endpoint: E, input: InputOf<E>): QueuedWrite {
    const device = { newId: randomUUID, madeAt: toInstant(Date.now() + this.clockErrorMs) };
    return describeWrite(endpoint, input as AnyInput, { label: endpoint.summary }, device);
  }

  async write<E extends Endpoint>(endpoint: E, input: InputOf<E>): Promise<QueuedWrite> {
    const write = this.describe(endpoint, input);
    await this.queue.add(write);
    return write;
  }

  async takePhoto(content = testPhoto()): Promise<string> {
    const key = randomUUID();
    this.files.set(`${key}.jpg`, content);
    await this.queue.addPhoto(key, `${key}.jpg`);
    return key;
  }

  writesThatAre(state: QueuedWrite['state']): QueuedWrite[] {
    return this.contents.writes.filter((write) => write.state === state);
  }

  /** Resolves when nothing is waiting any more. */
  settled(): Promise<void> {
    return waitUntil(async () => {
      const waiting = [...this.contents.writes, ...this.contents.photos].filter(({ state }) => state === 'waiting');
      if (waiting.length > 0) throw new Error(`Still waiting: ${JSON.stringify(waiting[0])}`);
    }, 100_000);
  }

  private async send({ key, method, path, input }: QueuedWrite): Promise<unknown> {
    const response = await this.person.send(method, urlOf(path, input), input.body, { 'idempotency-key': key });
    const answer = (response.status === 204 ? {} : await response.json()) as Refusal;
    if (!response.ok) throw new Refusal(response.status, answer.code, answer.message);
    return answer;
  }
}
