import { useTranslation } from 'react-i18next';
import { createGrowthTexts, type GrowthTexts } from '../../utils/localization/growthTexts';
import { useFormatters } from '../useFormatters';

export function useGrowthTexts(): GrowthTexts {
  const { t } = useTranslation();
  return createGrowthTexts(t, useFormatters());
}
