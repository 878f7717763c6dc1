import { concatBytes } from '@noble/hashes/utils.js';
import { minBy } from 'es-toolkit';
import { deflateSync, Inflate } from 'fflate';
import { encodeVarints, MAX_VARINT_BYTES, VarintReader } from './varint';

// A column of integers is stored as varints: difference order, bias, byte
// length, then the deflated residuals. A byte length of 0 means that every
// residual is 0. Each column is deflated alone to get its own Huffman table.

const MAX_DIFFERENCE_ORDER = 2;
const COST_SAMPLE_COUNT = 500;
/** DEFLATE expands at most 1,032-fold, so one slice yields about 4 MB at most. */
const INFLATE_SLICE_BYTES = 4096;

function predictValue(
  values: ArrayLike<number>,
  index: number,
  order: number,
): number {
  if (order === 0 || index === 0) {
    return 0;
  }
  return order === 1 || index === 1
    ? values[index - 1]!
    : 2 * values[index - 1]! - values[index - 2]!;
}

function evaluateOrder(values: readonly number[], order: number) {
  const stride = Math.ceil(values.length / COST_SAMPLE_COUNT);
  const residuals: number[] = [];
  for (let index = values.length - 1; index >= 0; index -= stride) {
    residuals.push(values[index]! - predictValue(values, index, order));
  }
  const bias =
    new Float64Array(residuals).sort()[Math.floor(residuals.length / 2)] ?? 0;
  const costBits = residuals.reduce(
    (sum, residual) => sum + Math.log2(1 + Math.abs(residual - bias)),
    0,
  );
  return { order, bias, costBits };
}

export function encodeColumn(values: readonly number[]): Uint8Array {
  const { order, bias } = minBy(
    [
      evaluateOrder(values, 0),
      evaluateOrder(values, 1),
      evaluateOrder(values, MAX_DIFFERENCE_ORDER),
    ],
    candidate => candidate.costBits,
  );
  const residuals = values.map(
    (value, index) => value - predictValue(values, index, order) - bias,
  );
  const block = residuals.some(Boolean)
    ? deflateSync(encodeVarints(residuals))
    : new Uint8Array();
  return concatBytes(encodeVarints([order, bias, block.length]), block);
}

function inflateBounded(block: Uint8Array, maxByteLength: number): Uint8Array {
  const output = new Uint8Array(maxByteLength);
  let byteLength = 0;
  const inflater = new Inflate(chunk => {
    if (byteLength + chunk.length > maxByteLength) {
      throw new RangeError(
        `inflated column exceeds maxByteLength=${maxByteLength}`,
      );
    }
    output.set(chunk, byteLength);
    byteLength += chunk.length;
  });
  for (let start = 0; start < block.length; start += INFLATE_SLICE_BYTES) {
    const end = start + INFLATE_SLICE_BYTES;
    inflater.push(block.subarray(start, end), end >= block.length);
  }
  return output.subarray(0, byteLength);
}

/** Throws unless the column holds exactly `count` values, each in [min, max]. */
export function decodeColumn(
  reader: VarintReader,
  count: number,
  min: number,
  max: number,
): Float64Array {
  const order = reader.readInRange(0, MAX_DIFFERENCE_ORDER);
  const bias = reader.readVarint();
  const block = reader.readBlock();
  const residuals =
    block.length > 0
      ? new VarintReader(inflateBounded(block, count * MAX_VARINT_BYTES))
      : null;
  const values = new Float64Array(count);
  for (let index = 0; index < count; index++) {
    const value =
      predictValue(values, index, order) +
      bias +
      (residuals ? residuals.readVarint() : 0);
    if (value < min || value > max) {
      throw new RangeError(
        `values[${index}]=${value} is outside [${min}, ${max}]`,
      );
    }
    values[index] = value;
  }
  residuals?.assertEnd();
  return values;
}
