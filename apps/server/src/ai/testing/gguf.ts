export type Tensor = [shape: number[], values: Float32Array];
type Value = string | number | string[] | number[];

const ALIGNMENT = 32;
const TYPES = { uint32: 4, int32: 5, float32: 6, string: 8, array: 9 };

const u32 = (value: number): Buffer => Buffer.from(Uint32Array.of(value).buffer);
const u64 = (value: number): Buffer => Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
const f32 = (value: number): Buffer => Buffer.from(Float32Array.of(value).buffer);
const text = (value: string): Buffer =>
  Buffer.concat([u64(Buffer.byteLength(value)), Buffer.from(value)]);

function encode(value: Value): Buffer[] {
  if (typeof value === 'string') return [u32(TYPES.string), text(value)];
  if (typeof value === 'number') {
    return Number.isInteger(value)
      ? [u32(TYPES.uint32), u32(value)]
      : [u32(TYPES.float32), f32(value)];
  }
  const type = typeof value[0] === 'string' ? TYPES.string : TYPES.int32;
  const items = value.map((item) => (typeof item === 'string' ? text(item) : u32(item)));
  return [u32(TYPES.array), u32(type), u64(value.length), ...items];
}

/** GGUF version 3. Each tensor's size in bytes must be a multiple of 32. */
export function ggufOf(tensors: Record<string, Tensor>, metadata: Record<string, Value>): Buffer {
  let offset = 0;
  const header = Buffer.concat([
    Buffer.from('GGUF'),
    u32(3),
    u64(Object.keys(tensors).length),
    u64(Object.keys(metadata).length),
    ...Object.entries(metadata).flatMap(([key, value]) => [text(key), ...encode(value)]),
    ...Object.entries(tensors).flatMap(([name, [shape, values]]) => {
      const at = offset;
      offset += values.byteLength;
      return [text(`${name}.weight`), u32(shape.length), ...shape.map(u64), u32(0), u64(at)];
    }),
  ]);
  const padding = Buffer.alloc((ALIGNMENT - (header.length % ALIGNMENT)) % ALIGNMENT);
  const data = Object.values(tensors).map(([, values]) => Buffer.from(values.buffer));
  return Buffer.concat([header, padding, ...data]);
}
