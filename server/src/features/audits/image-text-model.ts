import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Tensor } from '@huggingface/transformers';
import sharp from 'sharp';
import type { ModelSettings, PhotoChecker } from './photo-checker';

/** CLIP's learned temperature; SigLIP's is close to it. */
const LOGIT_SCALE = 100;
const TEXTS_PER_RUN = 32;
const MOST_KEPT_TEXTS = 20_000;
/** Above the input size of these models, and far below a camera's. */
const LONGEST_SIDE = 768;

/** Each row of a tensor, scaled to length 1. */
const unitRows = (tensor: Tensor): Float32Array[] =>
  (tensor.normalize().tolist() as number[][]).map((row) => Float32Array.from(row));

/** Loads a CLIP or SigLIP export. It computes for a long time, so call it only in a worker thread. */
export async function loadImageTextModel(settings: ModelSettings): Promise<PhotoChecker['score']> {
  // An optional dependency: where it did not install, there is no model.
  const { AutoImageProcessor, AutoModel, AutoTokenizer, RawImage, env } = await import('@huggingface/transformers');
  const isFolder = existsSync(settings.model) || /^[./\\]/.test(settings.model);
  const source = isFolder ? resolve(settings.model) : settings.model;
  env.allowRemoteModels = !isFolder;
  env.cacheDir = settings.downloadsFolder;
  const tokenizer = await AutoTokenizer.from_pretrained(source);
  const processor = await AutoImageProcessor.from_pretrained(source);
  // Two threads leave the other cores to requests.
  const model = await AutoModel.from_pretrained(source, { dtype: 'fp32', session_options: { intraOpNumThreads: 2 } });
  const padding = model.config.model_type === 'siglip' ? 'max_length' : true;
  // A checklist's texts are embedded once, and not again for each photo.
  const textVectors = new Map<string, Float32Array | undefined>();

  async function pixelsOf(photo: Uint8Array): Promise<Tensor> {
    const { data, info } = await sharp(photo)
      .rotate()
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return (await processor(new RawImage(new Uint8ClampedArray(data), info.width, info.height, 3))).pixel_values;
  }

  /** The exported graph takes the photo and at least one text together. Returns the photo's vector. */
  async function embed(pixels: Tensor, texts: string[]): Promise<Float32Array | undefined> {
    const prompts = texts.map((text) => `a photo of ${text}`);
    const output = await model({ ...tokenizer(prompts, { padding, truncation: true }), pixel_values: pixels });
    const vectors = unitRows(output.text_embeds);
    texts.forEach((text, at) => textVectors.set(text, vectors[at]));
    return unitRows(output.image_embeds)[0];
  }

  return async (photo, descriptions) => {
    const pixels = await pixelsOf(photo);
    if (textVectors.size > MOST_KEPT_TEXTS) textVectors.clear();
    const unseen = descriptions.filter((text) => !textVectors.has(text));
    let image = unseen.length === 0 ? await embed(pixels, descriptions.slice(0, 1)) : undefined;
    while (unseen.length > 0) image = await embed(pixels, unseen.splice(0, TEXTS_PER_RUN));
    return descriptions.map((text) => {
      const cosine = textVectors.get(text)?.reduce((sum, value, at) => sum + value * (image?.[at] ?? NaN), 0);
      return LOGIT_SCALE * (cosine ?? NaN);
    });
  };
}
