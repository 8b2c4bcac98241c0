import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

// A CLIP-shaped model small enough to write by hand. A picture's vector is its mean red, green and blue; a text's is
// the sum of its words' vectors. So "red" fits a red photo, and everything around the weights is the real code.

const WORDS: Record<string, number[]> = {
  '[pad]': [0, 0, 0],
  // Unknown words lean to grey, so that a grey photo fits the unrelated descriptions.
  '[unk]': [0.01, 0.01, 0.01],
  red: [1, 0, 0],
  green: [0, 1, 0],
  blue: [0, 0, 1],
};

// The two protobuf wire types that onnx.proto needs here. The field numbers below are that file's.
const varint = (value: number): number[] => (value < 128 ? [value] : [(value % 128) + 128, ...varint(value >> 7)]);
const whole = (field: number, value: number): Buffer => Buffer.from([...varint(field * 8), ...varint(value)]);
function part(field: number, ...content: (Buffer | string)[]): Buffer {
  const bytes = Buffer.concat(content.map((each) => Buffer.from(each)));
  return Buffer.concat([Buffer.from([...varint(field * 8 + 2), ...varint(bytes.length)]), bytes]);
}

const [FLOAT, INT64] = [1, 7];
const [INPUT, OUTPUT] = [11, 12];
const port = (field: number, name: string, type: number, axes: string[]): Buffer =>
  part(field, part(1, name), part(2, part(1, whole(1, type), part(2, ...axes.map((axis) => part(1, part(2, axis)))))));
const step = (operator: string, inputs: string[], output: string, ...attributes: Buffer[]): Buffer =>
  part(1, ...inputs.map((input) => part(1, input)), part(2, output), part(4, operator), ...attributes);
const meanOver = (input: string, axes: number[], output: string): Buffer =>
  step(
    'ReduceMean',
    [input],
    output,
    part(5, part(1, 'axes'), ...axes.map((axis) => whole(8, axis)), whole(20, 7)),
    part(5, part(1, 'keepdims'), whole(3, 0), whole(20, 2)),
  );

function onnxModel(): Buffer {
  const rows = Object.values(WORDS);
  const weights = Buffer.from(Float32Array.from(rows.flat()).buffer);
  const graph = part(
    7,
    step('Gather', ['words', 'input_ids'], 'word_vectors'),
    meanOver('word_vectors', [1], 'text_embeds'),
    meanOver('pixel_values', [2, 3], 'image_embeds'),
    part(2, 'tiny'),
    part(5, whole(1, rows.length), whole(1, 3), whole(2, FLOAT), part(8, 'words'), part(9, weights)),
    port(INPUT, 'input_ids', INT64, ['texts', 'tokens']),
    port(INPUT, 'pixel_values', FLOAT, ['images', 'channels', 'height', 'width']),
    port(OUTPUT, 'text_embeds', FLOAT, ['texts', 'channels']),
    port(OUTPUT, 'image_embeds', FLOAT, ['images', 'channels']),
  );
  return Buffer.concat([whole(1, 8), graph, part(8, whole(2, 13))]);
}

/** Writes the model in the layout of a published export. */
export async function writeTinyModel(folder: string, modelType: 'clip' | 'siglip' = 'clip'): Promise<void> {
  const vocab = Object.fromEntries(Object.keys(WORDS).map((word, id) => [word, id]));
  const files = {
    'config.json': { model_type: modelType },
    'preprocessor_config.json': {
      image_processor_type: 'CLIPImageProcessor',
      do_resize: true,
      size: { shortest_edge: 8 },
      do_center_crop: true,
      crop_size: 8,
      do_rescale: true,
      do_normalize: false,
    },
    'tokenizer_config.json': { tokenizer_class: 'PreTrainedTokenizer', pad_token: '[pad]', model_max_length: 32 },
    'tokenizer.json': {
      added_tokens: [],
      normalizer: { type: 'Lowercase' },
      pre_tokenizer: { type: 'Whitespace' },
      post_processor: null,
      decoder: null,
      model: { type: 'WordPiece', vocab, unk_token: '[unk]', continuing_subword_prefix: '##' },
    },
  };
  await mkdir(join(folder, 'onnx'), { recursive: true });
  await writeFile(join(folder, 'onnx/model.onnx'), onnxModel());
  for (const [name, content] of Object.entries(files)) await writeFile(join(folder, name), JSON.stringify(content));
}
