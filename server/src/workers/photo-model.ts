// The thread that runs the photo check's model, one photo at a time.
import { parentPort, workerData } from 'node:worker_threads';
import { loadImageTextModel } from '../features/audits/image-text-model';
import type { ModelAnswer, ModelQuestion, ModelSettings, PhotoChecker } from '../features/audits/photo-checker';

const RELOAD_AFTER_MS = 5 * 60_000;
let loading: Promise<PhotoChecker['score']> | undefined;

/** A failed load is remembered for a while, so that a queue of photos does not repeat a hopeless download. */
function load(): Promise<PhotoChecker['score']> {
  loading ??= loadImageTextModel(workerData as ModelSettings).catch((error: unknown) => {
    setTimeout(() => (loading = undefined), RELOAD_AFTER_MS);
    throw error;
  });
  return loading;
}

async function answer({ id, photo, descriptions }: ModelQuestion): Promise<ModelAnswer> {
  let loaded = false;
  try {
    const score = await load();
    loaded = true;
    return { id, logits: await score(photo, descriptions) };
  } catch (error) {
    return { id, loaded, problem: error instanceof Error ? error.message : String(error) };
  }
}

let turn = Promise.resolve();
parentPort?.on('message', (question: ModelQuestion) => {
  turn = turn.then(async () => parentPort?.postMessage(await answer(question)));
});
