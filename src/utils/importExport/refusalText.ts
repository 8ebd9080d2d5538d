import type { TFunction } from 'i18next';
import type { ImportRefusalError } from './ImportRefusalError';

interface RefusalText {
  title: string;
  message: string;
}

export function getRefusalText({ code, values }: ImportRefusalError, t: TFunction): RefusalText {
  return {
    title: t(`archive.refusals.${code}.title`),
    message: t(`archive.refusals.${code}.message`, { ...values }),
  };
}
