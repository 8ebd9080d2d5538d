import type { TFunction } from 'i18next';
import type { Translation } from '../../constants/locales/resources';
import { AppError } from '../domain/errors';

/** Maps any failure to the message that users read. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  return t(`errors.${error instanceof AppError ? error.code : 'unknown'}`);
}

/** Translates an issue of a schema in `domain/validation`, whose message is a locale key. */
export function getValidationMessage(
  issue: { message?: string } | undefined,
  t: TFunction,
): string | undefined {
  return issue && t(`validation.${issue.message as keyof Translation['validation']}`);
}
