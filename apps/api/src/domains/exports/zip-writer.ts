// Writes stored (uncompressed) entries per PKWARE's APPNOTE. The ZIP libraries
// compute CRC-32 in JavaScript, which dominates their time on photos.
import { setImmediate } from "node:timers/promises";
import { crc32 } from "node:zlib";

export type ZipEntry = { filename: string; chunks: Buffer[] };

const ZIP64_VERSION = 45;
const STORED_VERSION = 10;
const UTF8_FILENAME_FLAG = 0x0800;
const MAX_UINT16 = 0xffff;
const MAX_UINT32 = 0xffffffff;
const SLICE_BYTES = 512 * 1024;

type IntegerField = [byteCount: 2 | 4 | 8, value: number];

function packIntegers(fields: Record<string, IntegerField>): Buffer {
  return Buffer.concat(
    Object.values(fields).map(([byteCount, value]) => {
      const bytes = Buffer.alloc(8);
      bytes.writeBigUInt64LE(BigInt(value));
      return bytes.subarray(0, byteCount);
    }),
  );
}

function countBytes(chunks: Buffer[]): number {
  return chunks.reduce((total, chunk) => total + chunk.length, 0);
}

/** Yields to the event loop between slices, so that a fast download does not delay other requests. */
async function* sliceChunks(chunks: Buffer[]): AsyncGenerator<Buffer> {
  for (const chunk of chunks) {
    for (let start = 0; start < chunk.length; start += SLICE_BYTES) {
      if (start > 0) await setImmediate();
      yield chunk.subarray(start, start + SLICE_BYTES);
    }
  }
}

async function computeChecksum(chunks: Buffer[]): Promise<number> {
  let checksum = 0;
  for await (const slice of sliceChunks(chunks))
    checksum = crc32(slice, checksum);
  return checksum;
}

function buildHeaders(
  { filename, chunks }: ZipEntry,
  checksum: number,
  offset: number,
  date: Date,
): { localHeader: Buffer; directoryHeader: Buffer } {
  const name = Buffer.from(filename);
  const size = countBytes(chunks);
  const isZip64 = offset >= MAX_UINT32;
  const extraField = isZip64
    ? packIntegers({ tag: [2, 1], size: [2, 8], offset: [8, offset] })
    : Buffer.alloc(0);
  const sharedFields: Record<string, IntegerField> = {
    versionNeeded: [2, isZip64 ? ZIP64_VERSION : STORED_VERSION],
    flags: [2, UTF8_FILENAME_FLAG],
    compressionMethod: [2, 0],
    dosTime: [2, (date.getHours() << 11) | (date.getMinutes() << 5)],
    dosDate: [
      2,
      ((date.getFullYear() - 1980) << 9) |
        ((date.getMonth() + 1) << 5) |
        date.getDate(),
    ],
    checksum: [4, checksum],
    compressedSize: [4, size],
    uncompressedSize: [4, size],
    nameLength: [2, name.length],
  };
  const localFields = packIntegers({
    signature: [4, 0x04034b50],
    ...sharedFields,
    extraLength: [2, 0],
  });
  const directoryFields = packIntegers({
    signature: [4, 0x02014b50],
    versionMadeBy: [2, ZIP64_VERSION],
    ...sharedFields,
    extraLength: [2, extraField.length],
    commentLength: [2, 0],
    diskNumber: [2, 0],
    internalAttributes: [2, 0],
    externalAttributes: [4, 0],
    offset: [4, Math.min(offset, MAX_UINT32)],
  });
  return {
    localHeader: Buffer.concat([localFields, name]),
    directoryHeader: Buffer.concat([directoryFields, name, extraField]),
  };
}

function buildEndRecords(
  entryCount: number,
  directoryOffset: number,
  directorySize: number,
): Buffer[] {
  const endRecord = packIntegers({
    signature: [4, 0x06054b50],
    diskNumbers: [4, 0],
    diskEntryCount: [2, Math.min(entryCount, MAX_UINT16)],
    entryCount: [2, Math.min(entryCount, MAX_UINT16)],
    directorySize: [4, directorySize],
    directoryOffset: [4, Math.min(directoryOffset, MAX_UINT32)],
    commentLength: [2, 0],
  });
  if (entryCount < MAX_UINT16 && directoryOffset < MAX_UINT32)
    return [endRecord];

  const zip64Record = packIntegers({
    signature: [4, 0x06064b50],
    remainingRecordSize: [8, 44],
    versionMadeBy: [2, ZIP64_VERSION],
    versionNeeded: [2, ZIP64_VERSION],
    diskNumbers: [8, 0],
    diskEntryCount: [8, entryCount],
    entryCount: [8, entryCount],
    directorySize: [8, directorySize],
    directoryOffset: [8, directoryOffset],
  });
  const zip64Locator = packIntegers({
    signature: [4, 0x07064b50],
    diskNumber: [4, 0],
    recordOffset: [8, directoryOffset + directorySize],
    diskCount: [4, 1],
  });
  return [zip64Record, zip64Locator, endRecord];
}

/** Streams a ZIP, with Zip64 records past 4 GiB or 65,534 entries. Each entry must be under 4 GiB. */
export async function* generateZip(
  entries: AsyncIterable<ZipEntry>,
): AsyncGenerator<Buffer> {
  const date = new Date();
  const directory: Buffer[] = [];
  let offset = 0;
  for await (const entry of entries) {
    const checksum = await computeChecksum(entry.chunks);
    const { localHeader, directoryHeader } = buildHeaders(
      entry,
      checksum,
      offset,
      date,
    );
    directory.push(directoryHeader);
    offset += localHeader.length + countBytes(entry.chunks);
    yield localHeader;
    yield* sliceChunks(entry.chunks);
  }
  yield Buffer.concat([
    ...directory,
    ...buildEndRecords(directory.length, offset, countBytes(directory)),
  ]);
}
