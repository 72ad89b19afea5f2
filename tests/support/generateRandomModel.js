// Writes an untrained llama model and vision projector for protocol tests. Output tokens are random.
import { writeFileSync } from 'node:fs';
const outputDirectory = process.argv[2] ?? '.';
const encodeUint32 = (value) => Buffer.from(Uint32Array.of(value).buffer);
const encodeUint64 = (value) => Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
const encodeFloat32 = (value) => Buffer.from(Float32Array.of(value).buffer);
const encodeString = (value) =>
  Buffer.concat([encodeUint64(Buffer.byteLength(value)), Buffer.from(value)]);
const VALUE_TYPES = {
  uint32: [4, encodeUint32],
  int32: [5, encodeUint32],
  float32: [6, encodeFloat32],
  bool: [7, (value) => Buffer.of(+value)],
  string: [8, encodeString],
};
const alignBuffer = (buffer) =>
  Buffer.concat([buffer, Buffer.alloc((32 - (buffer.length % 32)) % 32)]);
let randomState = 1;
const generateWeight = () =>
  ((randomState = (randomState * 48271) % 2147483647) / 2147483647 - 0.5) * 0.2;

function writeGguf(path, metadata, tensors) {
  const header = [
    Buffer.from('GGUF'),
    encodeUint32(3),
    encodeUint64(tensors.length),
    encodeUint64(metadata.length),
  ];
  for (const [key, type, value] of metadata) {
    const [typeId, encodeValue] = VALUE_TYPES[type];
    header.push(
      encodeString(key),
      ...(Array.isArray(value)
        ? [
            encodeUint32(9),
            encodeUint32(typeId),
            encodeUint64(value.length),
            ...value.map(encodeValue),
          ]
        : [encodeUint32(typeId), encodeValue(value)]),
    );
  }
  let offset = 0;
  const tensorData = tensors.map(([name, ...shape]) => {
    header.push(
      encodeString(name),
      encodeUint32(shape.length),
      ...shape.map(encodeUint64),
      encodeUint32(0),
      encodeUint64(offset),
    );
    const isNormWeight = shape.length === 1 && name.endsWith('.weight');
    const values = Float32Array.from({ length: shape.reduce((a, b) => a * b) }, () =>
      isNormWeight ? 1 : generateWeight(),
    );
    // Dimension 0 acts as a logit bias against byte tokens >= 0x80: random high bytes form invalid UTF-8, which llama-server rejects with HTTP 500.
    if (name === 'token_embd.weight')
      for (let tokenId = 0; tokenId < shape[1]; tokenId++) values[tokenId * shape[0]] = 4;
    if (name === 'output.weight')
      for (let tokenId = 0; tokenId < shape[1]; tokenId++)
        values[tokenId * shape[0]] = tokenId >= 3 + 0x80 ? -3 : 0;
    const buffer = alignBuffer(Buffer.from(values.buffer));
    offset += buffer.length;
    return buffer;
  });
  writeFileSync(path, Buffer.concat([alignBuffer(Buffer.concat(header)), ...tensorData]));
}

const byteTokens = Array.from({ length: 256 }, (_, byte) => [
  `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`,
  6,
]);
const vocabulary = [['<unk>', 2], ['<s>', 3], ['</s>', 3], ...byteTokens, ['\u2581', 1]];
const chatTemplate =
  "{% for message in messages %}{{'<|im_start|>' + message['role'] + '\n' + message['content'] + '<|im_end|>' + '\n'}}{% endfor %}{% if add_generation_prompt %}{{ '<|im_start|>assistant\n' }}{% endif %}";
writeGguf(
  `${outputDirectory}/random-model.gguf`,
  [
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
    ['tokenizer.ggml.tokens', 'string', vocabulary.map(([token]) => token)],
    ['tokenizer.ggml.scores', 'float32', vocabulary.map(() => 0)],
    ['tokenizer.ggml.token_type', 'int32', vocabulary.map(([, type]) => type)],
    ['tokenizer.chat_template', 'string', chatTemplate],
  ],
  [
    ['token_embd.weight', 64, vocabulary.length],
    ['output_norm.weight', 64],
    ['output.weight', 64, vocabulary.length],
    ['blk.0.attn_norm.weight', 64],
    ['blk.0.ffn_norm.weight', 64],
    ...['q', 'k', 'v', 'output'].map((name) => [`blk.0.attn_${name}.weight`, 64, 64]),
    ['blk.0.ffn_gate.weight', 64, 128],
    ['blk.0.ffn_up.weight', 64, 128],
    ['blk.0.ffn_down.weight', 128, 64],
  ],
);
writeGguf(
  `${outputDirectory}/random-mmproj.gguf`,
  [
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
  [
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
);
