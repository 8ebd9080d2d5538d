import { useTranslation } from 'react-i18next';
import type { Plant } from '../../utils/domain/plants/plant';
import { type Excerpt, findExcerpt } from '../../utils/domain/search/findExcerpt';
import { joinDetails } from '../../utils/localization/joinDetails';
import { useSearchStore } from '../stores/useSearchStore';
import { useFormatters } from '../useFormatters';
import { useHistoryIndex } from './useHistoryIndex';

export interface LabelledExcerpt extends Excerpt {
  /** Names `origin`: a field, or a log or photo with its date. */
  label: string;
}

/** Returns the text outside the plant's name that matches the list's search. */
export function useExcerpt(plant: Plant): LabelledExcerpt | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const searchText = useSearchStore((state) => state.searchText);
  const history = useHistoryIndex({ shouldLoad: false }).data?.get(plant.id);

  function describeOrigin({ origin }: Excerpt): string {
    if (origin === 'statusReason' && plant.status === 'sold') return t('fields.buyer');
    if (typeof origin === 'string') return t(`fields.${origin}`);
    const { source, date } = origin;
    const sourceName = source === 'photo' ? t('plantDetail.photo') : t(`careType.${source}`);
    return joinDetails([sourceName, formatDate(date)]);
  }

  const excerpt = findExcerpt(plant, searchText ?? '', history?.notes);
  return excerpt && { ...excerpt, label: describeOrigin(excerpt) };
}
