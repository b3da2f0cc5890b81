import type { TimeSlicer } from '@core/async/timeSlicer';

import { createDataView } from '../bytes';
import { removeUnprintable, truncateUtf8 } from '../plainText';
import {
  type BaseType,
  CHECKSUM_SIZE_BYTES,
  DEFINITION_FLAG,
  FIT_SIGNATURE,
  HEADER_OFFSETS,
  type MessageType,
  MIN_HEADER_SIZE_BYTES,
  updateChecksum,
} from './protocol';

const HEADER_SIZE_BYTES = MIN_HEADER_SIZE_BYTES + CHECKSUM_SIZE_BYTES;
// Version 1.0, which every device reads.
const PROTOCOL_VERSION = 0x10;
const PROFILE_VERSION = 21_222;
const LITTLE_ENDIAN_ARCHITECTURE = 0;

const INITIAL_CAPACITY_BYTES = 4096;
const CHECKSUM_RANGE_SIZE_BYTES = 65_536;

/** Appends one data message. A null value marks its field as absent. */
export type WriteMessage<FieldName extends string> = (
  values: Record<FieldName, number | string | null>,
) => void;

/** Writes one little-endian FIT file with at most 16 message types. */
export class FitEncoder {
  private bytes = new Uint8Array(INITIAL_CAPACITY_BYTES);
  private sizeBytes = HEADER_SIZE_BYTES;
  private definitionCount = 0;

  /** Appends the definition of a message type, and returns the function that writes its messages. */
  defineMessage<FieldName extends string>({
    globalNumber,
    fields,
  }: MessageType<FieldName>): WriteMessage<FieldName> {
    const localType = this.definitionCount++;
    const fieldNames = Object.keys(fields) as FieldName[];

    this.writeInteger(DEFINITION_FLAG | localType, 1);
    this.writeInteger(0, 1); // Reserved.
    this.writeInteger(LITTLE_ENDIAN_ARCHITECTURE, 1);
    this.writeInteger(globalNumber, 2);
    this.writeInteger(fieldNames.length, 1);
    for (const name of fieldNames) {
      const { number, baseType } = fields[name];
      for (const byte of [number, baseType.sizeBytes, baseType.id]) this.writeInteger(byte, 1);
    }

    return (values) => {
      this.writeInteger(localType, 1);
      for (const name of fieldNames) this.writeValue(values[name], fields[name].baseType);
    };
  }

  /** Adds the header and the checksum, and returns the file. */
  async finishFile(slicer: TimeSlicer): Promise<Uint8Array> {
    const { bytes } = this;
    const view = createDataView(bytes);
    view.setUint8(HEADER_OFFSETS.headerSize, HEADER_SIZE_BYTES);
    view.setUint8(HEADER_OFFSETS.protocolVersion, PROTOCOL_VERSION);
    view.setUint16(HEADER_OFFSETS.profileVersion, PROFILE_VERSION, true);
    view.setUint32(HEADER_OFFSETS.dataSize, this.sizeBytes - HEADER_SIZE_BYTES, true);
    bytes.set(new TextEncoder().encode(FIT_SIGNATURE), HEADER_OFFSETS.signature);
    view.setUint16(
      HEADER_OFFSETS.checksum,
      updateChecksum(0, bytes, 0, MIN_HEADER_SIZE_BYTES),
      true,
    );

    let checksum = 0;
    const addRange = (startOffset: number, endOffset: number) => {
      checksum = updateChecksum(checksum, bytes, startOffset, endOffset);
    };
    await slicer.forEachRange(this.sizeBytes, addRange, CHECKSUM_RANGE_SIZE_BYTES);
    this.writeInteger(checksum, CHECKSUM_SIZE_BYTES);
    return this.bytes.slice(0, this.sizeBytes);
  }

  private writeValue(value: number | string | null, { sizeBytes, invalidValue }: BaseType): void {
    if (typeof value === 'string') {
      // The last byte of the field stays zero, as the terminator.
      const text = truncateUtf8(removeUnprintable(value), sizeBytes - 1);
      const offset = this.allocateBytes(sizeBytes);
      this.bytes.set(new TextEncoder().encode(text), offset);
    } else {
      // The invalid value is the largest of each numeric type, so a larger value becomes absent.
      this.writeInteger(value === null || value > invalidValue ? invalidValue : value, sizeBytes);
    }
  }

  private writeInteger(value: number, sizeBytes: number): void {
    const offset = this.allocateBytes(sizeBytes);
    const { bytes } = this;
    for (let index = 0; index < sizeBytes; index++) bytes[offset + index] = value >> (8 * index);
  }

  /** Appends `sizeBytes` zeros, and returns their offset. */
  private allocateBytes(sizeBytes: number): number {
    const offset = this.sizeBytes;
    this.sizeBytes += sizeBytes;
    if (this.sizeBytes > this.bytes.length) {
      const largerBytes = new Uint8Array(this.sizeBytes * 2);
      largerBytes.set(this.bytes);
      this.bytes = largerBytes;
    }
    return offset;
  }
}
