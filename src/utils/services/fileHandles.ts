import {
  FILE_CHUNK_BYTE_SIZE,
  type FileStore,
  type ReadHandle,
  type WriteHandle,
} from './FileStore';

/** Opens `uri` for the duration of `task`. */
export async function withReadHandle<Result>(
  fileStore: FileStore,
  uri: string,
  task: (handle: ReadHandle) => Promise<Result>,
): Promise<Result> {
  const handle = await fileStore.openForReading(uri);
  return task(handle).finally(() => handle.close());
}

/** Creates or truncates `uri`, and keeps it open for the duration of `task`. */
export async function withWriteHandle<Result>(
  fileStore: FileStore,
  uri: string,
  task: (handle: WriteHandle) => Promise<Result>,
): Promise<Result> {
  const handle = await fileStore.openForWriting(uri);
  return task(handle).finally(() => handle.close());
}

/** Like `handle.readBytes`, for a range within the file that can exceed `FILE_CHUNK_BYTE_SIZE`. */
export async function readBytesInChunks(
  handle: ReadHandle,
  byteOffset: number,
  byteCount: number,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(byteCount);
  for (let index = 0; index < byteCount; index += FILE_CHUNK_BYTE_SIZE) {
    const chunkByteSize = Math.min(FILE_CHUNK_BYTE_SIZE, byteCount - index);
    bytes.set(await handle.readBytes(byteOffset + index, chunkByteSize), index);
  }
  return bytes;
}
