import { File, Paths } from 'expo-file-system';
import { ERROR_LOG_FILE_NAME, type ErrorLogFile } from '../../services/ErrorLogFile';

const file = new File(Paths.document, ERROR_LOG_FILE_NAME);

export const nativeErrorLogFile: ErrorLogFile = {
  uri: file.uri,
  readText: () => (file.exists ? file.textSync() : ''),
  writeText: (text) => file.write(text),
};
