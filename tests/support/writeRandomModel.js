import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { hashToFraction } from '@tsugimeshi/core';
import { encodeGguf } from './encodeGguf.js';

/** Three special tokens precede the byte tokens. */
const FIRST_NON_ASCII_TOKEN_ID = 3 + 0x80;

const BYTE_TOKENS = Array.from({ length: 256 }, (_, byte) => [
  `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`,
  6,
]);
const VOCABULARY = [['<unk>', 2], ['<s>', 3], ['</s>', 3], ...BYTE_TOKENS, ['\u2581', 1]];
const CHAT_TEMPLATE =
  "{% for message in messages %}{{'<|im_start|>' + message['role'] + '\n' + message['content'] + '<|im_end|>' + '\n'}}{% endfor %}{% if add_generation_prompt %}{{ '<|im_start|>assistant\n' }}{% endif %}";

const LANGUAGE_MODEL = {
  fileName: 'random-model.gguf',
  metadata: [
    ['general.architecture', 'string', 'llama'],
    ['general.file_type', 'uint32', 0],
    ['llama.context_length', 'uint32', 8192],
    ['llama.embedding_length', 'uint32', 64],
    ['llama.block_count', 'uint32', 1],
    ['llama.feed_forward_length', 'uint32', 128],
    ['llama.attention.head_count', 'uint32', 1],
    ['llama.attention.head_count_kv', 'uint32', 1],
    ['llama.attention.layer_norm_rms_epsilon', 'float32', 1e-5],
    ['tokenizer.ggml.model', 'string', 'llama'],
    ['tokenizer.ggml.add_space_prefix', 'bool', false],
    ['tokenizer.ggml.tokens', 'string', VOCABULARY.map(([token]) => token)],
    ['tokenizer.ggml.scores', 'float32', VOCABULARY.map(() => 0)],
    ['tokenizer.ggml.token_type', 'int32', VOCABULARY.map(([, type]) => type)],
    ['tokenizer.chat_template', 'string', CHAT_TEMPLATE],
  ],
  tensorShapes: [
    ['token_embd.weight', 64, VOCABULARY.length],
    ['output_norm.weight', 64],
    ['output.weight', 64, VOCABULARY.length],
    ['blk.0.attn_norm.weight', 64],
    ['blk.0.ffn_norm.weight', 64],
    ...['q', 'k', 'v', 'output'].map((name) => [`blk.0.attn_${name}.weight`, 64, 64]),
    ['blk.0.ffn_gate.weight', 64, 128],
    ['blk.0.ffn_up.weight', 64, 128],
    ['blk.0.ffn_down.weight', 128, 64],
  ],
};

const VISION_PROJECTOR = {
  fileName: 'random-mmproj.gguf',
  metadata: [
    ['general.architecture', 'string', 'clip'],
    ['clip.projector_type', 'string', 'gemma3'],
    ['clip.has_vision_encoder', 'bool', true],
    ['clip.use_gelu', 'bool', true],
    ...Object.entries({
      image_size: 64,
      patch_size: 8,
      embedding_length: 64,
      feed_forward_length: 128,
      projection_dim: 64,
      block_count: 1,
      'attention.head_count': 1,
    }).map(([key, value]) => [`clip.vision.${key}`, 'uint32', value]),
    ['clip.vision.attention.layer_norm_epsilon', 'float32', 1e-6],
    ['clip.vision.image_mean', 'float32', [0.5, 0.5, 0.5]],
    ['clip.vision.image_std', 'float32', [0.5, 0.5, 0.5]],
  ],
  tensorShapes: [
    ['v.patch_embd.weight', 8, 8, 3, 64],
    ['v.patch_embd.bias', 64],
    ['v.position_embd.weight', 64, 64],
    ...['v.post_ln', 'v.blk.0.ln1', 'v.blk.0.ln2'].flatMap((name) => [
      [`${name}.weight`, 64],
      [`${name}.bias`, 64],
    ]),
    ...['q', 'k', 'v', 'out'].map((name) => [`v.blk.0.attn_${name}.weight`, 64, 64]),
    ['v.blk.0.ffn_up.weight', 64, 128],
    ['v.blk.0.ffn_down.weight', 128, 64],
    ['mm.input_projection.weight', 64, 64],
    ['mm.soft_emb_norm.weight', 64],
  ],
};

// Dimension 0 is a logit bias against non-ASCII bytes, which at random form invalid UTF-8 that
// llama-server rejects with HTTP 500.
const BIAS_GETTERS = {
  'token_embd.weight': () => 4,
  'output.weight': (tokenId) => (tokenId >= FIRST_NON_ASCII_TOKEN_ID ? -3 : 0),
};

function createTensor([name, ...shape]) {
  const isNormWeight = shape.length === 1 && name.endsWith('.weight');
  const getBias = BIAS_GETTERS[name];
  const length = shape.reduce((product, size) => product * size);
  const values = Float32Array.from({ length }, (_, index) => {
    if (getBias && index % shape[0] === 0) return getBias(index / shape[0]);
    return isNormWeight ? 1 : (hashToFraction(`${name}:${index}`) - 0.5) * 0.2;
  });
  return { name, shape, values };
}

/** Writes an untrained llama model and vision projector, for protocol tests, to `outputDirectory`. */
export async function writeRandomModel(outputDirectory) {
  for (const { fileName, metadata, tensorShapes } of [LANGUAGE_MODEL, VISION_PROJECTOR]) {
    const bytes = encodeGguf(metadata, tensorShapes.map(createTensor));
    await writeFile(join(outputDirectory, fileName), bytes);
  }
}
