import fs from 'node:fs';
import path from 'node:path';

import { DATABASE_FILE_NAME, type DatabaseFiles } from '../../src/utils/services/DatabaseFiles';

/** Real files in `directory`. */
export class NodeDatabaseFiles implements DatabaseFiles {
  constructor(private readonly directory: string) {
    fs.mkdirSync(directory);
  }

  getFilePath(fileName = DATABASE_FILE_NAME): string {
    return path.join(this.directory, fileName);
  }

  async listFileNames(): Promise<string[]> {
    return [...fs.readdirSync(this.directory)];
  }

  async getByteSize(fileName: string): Promise<number | null> {
    return fs.statSync(this.getFilePath(fileName), { throwIfNoEntry: false })?.size ?? null;
  }

  async moveFile(sourceFileName: string, targetFileName: string): Promise<void> {
    if (fs.existsSync(this.getFilePath(targetFileName))) {
      throw new Error(`targetFileName "${targetFileName}" already exists`);
    }
    fs.renameSync(this.getFilePath(sourceFileName), this.getFilePath(targetFileName));
  }

  async deleteFile(fileName: string): Promise<void> {
    fs.rmSync(this.getFilePath(fileName));
  }
}
