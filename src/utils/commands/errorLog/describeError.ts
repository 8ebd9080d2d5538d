import { getTableName, isTable } from 'drizzle-orm';
import { LOGGED_ERROR_PHRASES } from '../../../constants/errorLog';
import * as schema from '../../database/schema';
import { AppError } from '../../domain/errors';
import { ImportRefusalError } from '../../importExport/ImportRefusalError';

const MAX_CAUSE_COUNT = 4;
const MAX_FRAME_COUNT = 12;

const NATIVE_CODE_PATTERN = /^ERR_[A-Z\d_]+$/;
/** Expo starts the message of a rejected native call with one of these prefixes. */
const NATIVE_FUNCTION_PATTERN = /^(?:Call to function|Calling the) '([\w.]+)'/;
const FRAME_PATTERN = /^\s+at /;
const DIRECTORY_PATTERN = /[^\s(]*\//g;

const SQL_PHRASES = Object.values(schema)
  .filter(isTable)
  .map(getTableName)
  .flatMap((name) => [`insert into "${name}"`, `update "${name}"`, `from "${name}"`]);

function getErrorCode(error: Error): string | undefined {
  if (error instanceof AppError || error instanceof ImportRefusalError) return error.code;
  return 'code' in error ? NATIVE_CODE_PATTERN.exec(String(error.code))?.[0] : undefined;
}

/** The stack starts with the message, whose lines can resemble frames. */
function listStackFrames({ stack, message }: Error): string[] {
  if (!stack?.includes(message)) return [];
  return stack
    .split('\n')
    .slice(message.split('\n').length)
    .filter((line) => FRAME_PATTERN.test(line))
    .slice(0, MAX_FRAME_COUNT)
    .map((line) => line.replace(DIRECTORY_PATTERN, ''));
}

function summarizeError(error: Error): string {
  const { name, message } = error;
  const functionName = NATIVE_FUNCTION_PATTERN.exec(message)?.[1];
  const phrases = [...SQL_PHRASES, ...LOGGED_ERROR_PHRASES].filter((phrase) =>
    message.includes(phrase),
  );
  return [name, getErrorCode(error), functionName, ...phrases].filter(Boolean).join(', ');
}

/**
 * Describes `error` and its causes using only text that originates in code: type, code, native
 * function, constant phrases and stack frames. Messages and other properties are never copied,
 * because they can hold query parameters, spreadsheet cells and file names.
 */
export function describeError(error: unknown, remainingCauseCount = MAX_CAUSE_COUNT): string {
  if (!(error instanceof Error)) return `Thrown ${typeof error}`;
  const lines = [summarizeError(error), ...listStackFrames(error)];
  if (error.cause !== undefined && remainingCauseCount > 0) {
    lines.push(`Caused by: ${describeError(error.cause, remainingCauseCount - 1)}`);
  }
  return lines.join('\n');
}
