import fs from 'node:fs';
import path from 'node:path';

import { ERROR_LOG_FILE_NAME, type ErrorLogFile } from '../../src/utils/services/ErrorLogFile';
import { toFilePath, toFileUri } from './NodeFileStore';

export class NodeErrorLogFile implements ErrorLogFile {
  readonly uri: string;

  constructor(directory: string) {
    this.uri = toFileUri(path.join(directory, ERROR_LOG_FILE_NAME));
  }

  readText(): string {
    const filePath = toFilePath(this.uri);
    return fs.existsSync(filePath) ? fs.readFileSync(filePath, 'utf8') : '';
  }

  writeText(text: string): void {
    fs.writeFileSync(toFilePath(this.uri), text);
  }
}
