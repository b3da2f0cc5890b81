import { createDataView, hasSignature } from '../bytes';
import type { ReportProgress } from '../progress';
import { RouteFileError } from '../routeFileError';
import { DataMessage, type MessageDefinition } from './dataMessage';
import {
  CHECKSUM_SIZE_BYTES,
  DEFINITION_FLAG,
  FIT_SIGNATURE,
  HEADER_OFFSETS,
  MIN_HEADER_SIZE_BYTES,
  updateChecksum,
} from './protocol';

const COMPRESSED_TIMESTAMP_FLAG = 0x80;
const DEVELOPER_FIELDS_FLAG = 0x20;
const LOCAL_TYPE_MASK = 0x0f;
const FIELD_DEFINITION_SIZE_BYTES = 3;

const BYTES_PER_PROGRESS_REPORT = 16_384;
// What storage and transfer tools append to a file: zeros, erased flash memory and line breaks.
const PADDING_BYTES = [0x00, 0xff, 0x0a, 0x0d];

export interface FitVisitor {
  onMessage(message: DataMessage): void;
  onFileEnd(): void;
}

export function isFit(bytes: Uint8Array): boolean {
  const headerSizeBytes = bytes[HEADER_OFFSETS.headerSize];
  return (
    (headerSizeBytes === MIN_HEADER_SIZE_BYTES ||
      headerSizeBytes === MIN_HEADER_SIZE_BYTES + CHECKSUM_SIZE_BYTES) &&
    hasSignature(bytes, FIT_SIGNATURE, HEADER_OFFSETS.signature)
  );
}

/** Visits the data messages of one FIT file, or of several that are chained. */
export async function decodeMessages(
  bytes: Uint8Array,
  visitor: FitVisitor,
  reportProgress: ReportProgress,
): Promise<void> {
  let fileOffset = 0;
  const reportOffset = (offset: number) => reportProgress((fileOffset + offset) / bytes.length);
  do {
    fileOffset += await decodeFile(bytes.subarray(fileOffset), visitor, reportOffset);
    visitor.onFileEnd();
  } while (fileOffset < bytes.length && !isPadding(bytes.subarray(fileOffset)));
}

function isPadding(bytes: Uint8Array): boolean {
  return bytes.subarray(0, MIN_HEADER_SIZE_BYTES).every((byte) => PADDING_BYTES.includes(byte));
}

/** Decodes the file at the start of `bytes`, and resolves to its size. */
async function decodeFile(
  bytes: Uint8Array,
  visitor: FitVisitor,
  reportOffset: (offset: number) => Promise<void>,
): Promise<number> {
  const view = createDataView(bytes);
  const { startOffset, endOffset } = locateMessages(bytes, view);
  const definitions: (MessageDefinition | undefined)[] = [];

  /** Decodes the message at `offset`, and returns the offset of the next one. */
  function decodeMessage(offset: number): number {
    const header = view.getUint8(offset);
    const isCompressed = (header & COMPRESSED_TIMESTAMP_FLAG) !== 0;
    // A compressed timestamp header holds the local message type in bits 5 and 6.
    const localType = isCompressed ? (header >> 5) & 0b11 : header & LOCAL_TYPE_MASK;

    if (!isCompressed && header & DEFINITION_FLAG) {
      const { definition, nextOffset } = readDefinition(bytes, offset);
      definitions[localType] = definition;
      return nextOffset;
    }

    const definition = definitions[localType];
    const nextOffset = offset + 1 + (definition?.sizeBytes ?? 0);
    if (!definition || nextOffset > endOffset) {
      throw new RouteFileError(
        'malformed',
        `FIT message at offset ${offset} is undefined or too long`,
      );
    }
    visitor.onMessage(new DataMessage(view, offset + 1, definition));
    return nextOffset;
  }

  let offset = startOffset;
  let checksum = updateChecksum(0, bytes, 0, startOffset);
  do {
    await reportOffset(offset);
    const batchOffset = offset;
    const batchEndOffset = Math.min(offset + BYTES_PER_PROGRESS_REPORT, endOffset);
    while (offset < batchEndOffset) offset = decodeMessage(offset);
    checksum = updateChecksum(checksum, bytes, batchOffset, offset);
  } while (offset < endOffset);

  if (offset !== endOffset || checksum !== view.getUint16(endOffset, true)) {
    throw new RouteFileError('malformed', 'FIT messages do not match the data size and checksum');
  }
  return endOffset + CHECKSUM_SIZE_BYTES;
}

function locateMessages(bytes: Uint8Array, view: DataView) {
  if (!isFit(bytes)) {
    const cause = bytes.length < MIN_HEADER_SIZE_BYTES ? 'truncated' : 'malformed';
    throw new RouteFileError(cause, 'Chained FIT file has no valid header');
  }
  const startOffset = view.getUint8(HEADER_OFFSETS.headerSize);
  const dataSizeBytes = view.getUint32(HEADER_OFFSETS.dataSize, true);
  const endOffset = startOffset + dataSizeBytes;
  // A device sets the data size when it finishes the recording.
  if (dataSizeBytes === 0 || endOffset + CHECKSUM_SIZE_BYTES > bytes.length) {
    throw new RouteFileError(
      'truncated',
      `FIT data size is ${dataSizeBytes} in a file of ${bytes.length} bytes`,
    );
  }
  return { startOffset, endOffset };
}

function readDefinition(bytes: Uint8Array, startOffset: number) {
  let offset = startOffset;
  // A definition that runs past the end of the data fails the caller's check of the final offset.
  const readByte = () => bytes[offset++] ?? 0;

  const hasDeveloperFields = (readByte() & DEVELOPER_FIELDS_FLAG) !== 0;
  readByte(); // Reserved.
  const isLittleEndian = readByte() === 0;
  const globalNumber = isLittleEndian
    ? readByte() | (readByte() << 8)
    : (readByte() << 8) | readByte();
  const definition: MessageDefinition = { globalNumber, isLittleEndian, fields: [], sizeBytes: 0 };

  function readFields(): MessageDefinition['fields'] {
    const fields: MessageDefinition['fields'] = [];
    for (let remainingCount = readByte(); remainingCount > 0; remainingCount--) {
      const [number = 0, sizeBytes = 0] = bytes.subarray(
        offset,
        offset + FIELD_DEFINITION_SIZE_BYTES,
      );
      fields[number] = { offset: definition.sizeBytes, sizeBytes };
      definition.sizeBytes += sizeBytes;
      offset += FIELD_DEFINITION_SIZE_BYTES;
    }
    return fields;
  }

  definition.fields = readFields();
  // Developer fields count only towards the size of the message.
  if (hasDeveloperFields) readFields();
  return { definition, nextOffset: offset };
}
