import type { FileStore, ReadHandle, WriteHandle } from './FileStore';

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
