import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { descriptionsFor, judgePhoto, type Finding } from '@branchline/domain/audits/photo-check';
import { builtPath } from '#server/platform/built-files';
import type { Config } from '#server/platform/config';
import { oncePerServer } from '#server/platform/services';

/** All that the server knows of the model. */
export interface PhotoChecker {
  /** One logit for each description: the higher, the better the photo fits it. */
  score: (photo: Uint8Array, descriptions: string[]) => Promise<number[]>;
  close: () => Promise<void>;
}

export class NoModel extends Error {}
export class CheckerClosed extends Error {}

export interface ModelSettings {
  model: string;
  downloadsFolder: string;
}
export interface ModelQuestion {
  id: number;
  photo: Uint8Array;
  descriptions: string[];
}
export type ModelAnswer = { id: number } & ({ logits: number[] } | { problem: string; loaded: boolean });

/** Runs the configured model in a thread of its own, which starts with the first photo. */
export function openPhotoChecker(config: Pick<Config, 'PHOTO_CHECK_MODEL' | 'DATA_DIR'>): PhotoChecker {
  const workerData: ModelSettings = {
    model: config.PHOTO_CHECK_MODEL,
    downloadsFolder: join(config.DATA_DIR, 'models'),
  };
  const waiting = new Map<number, { resolve: (logits: number[]) => void; reject: (error: Error) => void }>();
  let thread: Worker | undefined;
  let [lastId, closed] = [0, false];

  function failAll(error: Error): void {
    for (const { reject } of waiting.values()) reject(error);
    waiting.clear();
  }
  function settle(answer: ModelAnswer): void {
    const asker = waiting.get(answer.id);
    waiting.delete(answer.id);
    if ('logits' in answer) asker?.resolve(answer.logits);
    else asker?.reject(answer.loaded ? new Error(answer.problem) : new NoModel(answer.problem));
  }
  const startThread = (): Worker =>
    new Worker(builtPath('workers/photo-model.js'), { workerData, execArgv: [] })
      .on('message', settle)
      .on('error', failAll)
      .on('exit', () => {
        thread = undefined;
        failAll(new Error("The model's thread stopped"));
      });

  return {
    score: (photo, descriptions) =>
      new Promise((resolve, reject) => {
        if (closed) throw new CheckerClosed();
        if (workerData.model === 'off') throw new NoModel('PHOTO_CHECK_MODEL is off');
        const question: ModelQuestion = { id: (lastId += 1), photo, descriptions };
        waiting.set(question.id, { resolve, reject });
        (thread ??= startThread()).postMessage(question);
      }),
    async close() {
      closed = true;
      failAll(new CheckerClosed());
      await thread?.terminate();
    },
  };
}

export const photoChecker = oncePerServer(({ config }) => openPhotoChecker(config));

type Items = Parameters<typeof descriptionsFor>[0];

/** Scores a photo once, and returns the finding for any item that it might be attached to. */
export async function examinePhoto(
  checker: PhotoChecker,
  photo: Uint8Array,
  items: Items,
): Promise<(own: Items[number]) => Finding> {
  const descriptions = descriptionsFor(items);
  const logits = await checker.score(photo, descriptions);
  const logitOf = new Map(descriptions.map((text, at) => [text, logits[at]]));
  return (own) => judgePhoto(own, items, (text) => logitOf.get(text) ?? NaN);
}
