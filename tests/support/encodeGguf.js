const GGUF_VERSION = 3;
const ALIGNMENT_BYTES = 32;
const ARRAY_TYPE_ID = 9;
const FLOAT32_TENSOR_TYPE_ID = 0;

const encodeUint32 = (value) => Buffer.from(Uint32Array.of(value).buffer);
const encodeUint64 = (value) => Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
const encodeFloat32 = (value) => Buffer.from(Float32Array.of(value).buffer);
const encodeString = (value) =>
  Buffer.concat([encodeUint64(Buffer.byteLength(value)), Buffer.from(value)]);

/** The GGUF type id and the encoder of each metadata type. */
const VALUE_TYPES = {
  uint32: [4, encodeUint32],
  int32: [5, encodeUint32],
  float32: [6, encodeFloat32],
  bool: [7, (value) => Buffer.of(Number(value))],
  string: [8, encodeString],
};

const alignBuffer = (buffer) =>
  Buffer.concat([buffer], Math.ceil(buffer.length / ALIGNMENT_BYTES) * ALIGNMENT_BYTES);

function encodeMetadataEntry([key, type, value]) {
  const [typeId, encodeValue] = VALUE_TYPES[type];
  if (!Array.isArray(value)) return [encodeString(key), encodeUint32(typeId), encodeValue(value)];
  return [
    encodeString(key),
    encodeUint32(ARRAY_TYPE_ID),
    encodeUint32(typeId),
    encodeUint64(value.length),
    ...value.map(encodeValue),
  ];
}

/**
 * Returns the bytes of a GGUF model file.
 * @param {Array[]} metadata `[key, type, value]` entries; `type` is a key of `VALUE_TYPES`.
 * @param {{name: string, shape: number[], values: Float32Array}[]} tensors
 */
export function encodeGguf(metadata, tensors) {
  const header = [
    Buffer.from('GGUF'),
    encodeUint32(GGUF_VERSION),
    encodeUint64(tensors.length),
    encodeUint64(metadata.length),
    ...metadata.flatMap(encodeMetadataEntry),
  ];
  const tensorBuffers = [];
  let offsetBytes = 0;
  for (const { name, shape, values } of tensors) {
    header.push(
      encodeString(name),
      encodeUint32(shape.length),
      ...shape.map(encodeUint64),
      encodeUint32(FLOAT32_TENSOR_TYPE_ID),
      encodeUint64(offsetBytes),
    );
    const buffer = alignBuffer(Buffer.from(values.buffer));
    tensorBuffers.push(buffer);
    offsetBytes += buffer.length;
  }
  return Buffer.concat([alignBuffer(Buffer.concat(header)), ...tensorBuffers]);
}
