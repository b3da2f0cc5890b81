import { BASE_TYPES, type FieldType } from './protocol';

export interface MessageDefinition {
  globalNumber: number;
  isLittleEndian: boolean;
  /** Indexed by field number. An offset counts from the first field. */
  fields: ({ offset: number; sizeBytes: number } | undefined)[];
  sizeBytes: number;
}

/** A data message whose fields are decoded on request. */
export class DataMessage {
  constructor(
    private readonly view: DataView,
    private readonly offset: number,
    readonly definition: MessageDefinition,
  ) {}

  /** Returns null when the field is absent, too short or marked as invalid. */
  readNumber({ number, baseType }: FieldType): number | null {
    const field = this.definition.fields[number];
    if (!field || field.sizeBytes < baseType.sizeBytes) return null;
    const value = this.readUnsigned(this.offset + field.offset, baseType.sizeBytes);
    if (value === baseType.invalidValue) return null;
    return baseType === BASE_TYPES.sint32 ? value | 0 : value;
  }

  readString({ number }: FieldType): string {
    const field = this.definition.fields[number];
    if (!field) return '';
    const { buffer, byteOffset } = this.view;
    const bytes = new Uint8Array(buffer, byteOffset + this.offset + field.offset, field.sizeBytes);
    const [text = ''] = new TextDecoder().decode(bytes).split('\0', 1);
    // Some writers cut a long name in the middle of a character.
    return text.replace(/\uFFFD$/, '');
  }

  private readUnsigned(offset: number, sizeBytes: number): number {
    if (sizeBytes === 4) return this.view.getUint32(offset, this.definition.isLittleEndian);
    if (sizeBytes === 2) return this.view.getUint16(offset, this.definition.isLittleEndian);
    return this.view.getUint8(offset);
  }
}
