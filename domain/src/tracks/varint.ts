// Zigzag LEB128. Arithmetic replaces bit operators because timestamps exceed 32 bits.

export const MAX_VARINT_BYTES = 8;

export function encodeVarints(values: ArrayLike<number>): Uint8Array {
  const bytes = new Uint8Array(values.length * MAX_VARINT_BYTES);
  let offset = 0;
  for (let index = 0; index < values.length; index++) {
    const value = values[index]!;
    let remainder = value < 0 ? -2 * value - 1 : 2 * value;
    while (remainder >= 128) {
      const digit = remainder % 128;
      bytes[offset++] = digit + 128;
      remainder = (remainder - digit) / 128;
    }
    bytes[offset++] = remainder;
  }
  return bytes.subarray(0, offset);
}

/** Throws RangeError on a read past the end of `bytes`. */
export class VarintReader {
  private readonly bytes: Uint8Array;
  private offset = 0;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  readVarint(): number {
    let zigzag = 0;
    for (
      let scale = 1, byteCount = 0;
      byteCount < MAX_VARINT_BYTES;
      scale *= 128, byteCount++
    ) {
      const byte = this.bytes[this.offset++];
      if (byte === undefined) {
        break;
      }
      if (byte < 128) {
        zigzag += byte * scale;
        return zigzag % 2 === 0 ? zigzag / 2 : (zigzag + 1) / -2;
      }
      zigzag += (byte - 128) * scale;
    }
    throw new RangeError(`unterminated varint at offset=${this.offset}`);
  }

  readInRange(min: number, max: number): number {
    const value = this.readVarint();
    if (value < min || value > max) {
      throw new RangeError(`value=${value} is outside [${min}, ${max}]`);
    }
    return value;
  }

  /** Reads a byte length, then that many bytes. */
  readBlock(): Uint8Array {
    const byteLength = this.readVarint();
    const start = this.offset;
    this.offset += byteLength;
    if (byteLength < 0 || this.offset > this.bytes.length) {
      throw new RangeError(
        `invalid byteLength=${byteLength} at offset=${start}`,
      );
    }
    return this.bytes.subarray(start, this.offset);
  }

  assertEnd(): void {
    if (this.offset !== this.bytes.length) {
      throw new RangeError(`trailing bytes at offset=${this.offset}`);
    }
  }
}
