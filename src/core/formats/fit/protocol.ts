export const FIT_SIGNATURE = '.FIT';

/** Offsets of the fields in a file header. A 12-byte header has no checksum. */
export const HEADER_OFFSETS = {
  headerSize: 0,
  protocolVersion: 1,
  profileVersion: 2,
  dataSize: 4,
  signature: 8,
  checksum: 12,
};
export const MIN_HEADER_SIZE_BYTES = 12;
export const CHECKSUM_SIZE_BYTES = 2;

/** Set in the header byte of a definition message. */
export const DEFINITION_FLAG = 0x40;

export interface BaseType {
  id: number;
  sizeBytes: number;
  /** The unsigned value that marks a field as absent. */
  invalidValue: number;
}

export const BASE_TYPES = {
  enum: { id: 0x00, sizeBytes: 1, invalidValue: 0xff },
  uint16: { id: 0x84, sizeBytes: 2, invalidValue: 0xffff },
  sint32: { id: 0x85, sizeBytes: 4, invalidValue: 0x7fffffff },
  uint32: { id: 0x86, sizeBytes: 4, invalidValue: 0xffffffff },
} satisfies Record<string, BaseType>;

/** A zero-terminated UTF-8 string. `sizeBytes` applies to writing: a file declares its own size. */
export function defineStringType(sizeBytes: number): BaseType {
  return { id: 0x07, sizeBytes, invalidValue: 0 };
}

export interface FieldType {
  number: number;
  baseType: BaseType;
}

export interface MessageType<FieldName extends string = string> {
  globalNumber: number;
  fields: Record<FieldName, FieldType>;
}

// FIT uses CRC-16/ARC.
const CHECKSUM_TABLE = Uint16Array.from({ length: 256 }, (_, byte) => {
  let checksum = byte;
  for (let bit = 0; bit < 8; bit++) checksum = (checksum >>> 1) ^ (checksum & 1 ? 0xa001 : 0);
  return checksum;
});

/** Extends `checksum` over the bytes from `startOffset` up to, but excluding, `endOffset`. */
export function updateChecksum(
  checksum: number,
  bytes: Uint8Array,
  startOffset: number,
  endOffset: number,
): number {
  let result = checksum;
  for (let offset = startOffset; offset < endOffset; offset++) {
    result = (result >>> 8) ^ (CHECKSUM_TABLE[(result ^ (bytes[offset] ?? 0)) & 0xff] ?? 0);
  }
  return result;
}
