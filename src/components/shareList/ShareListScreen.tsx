import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_LISTED_PLANT_COUNT } from '../../constants/paper';
import { usePlantsWithIds } from '../../hooks/plants/usePlants';
import { usePaperSize } from '../../hooks/printing/usePaperSize';
import { usePrintPlantList } from '../../hooks/printing/usePrinting';
import { useFormatters } from '../../hooks/useFormatters';
import { splitIntoPages } from '../../utils/documents/plantList';
import { filterPlantsToPrint } from '../../utils/documents/printedPlants';
import { sortPlantsByName } from '../../utils/domain/plants/plantSort';
import { joinDetails } from '../../utils/localization/joinDetails';
import type { RootScreenProps } from '../navigation/routes';
import { PaperSizeField } from '../printing/PaperSizeField';
import { PrintFooter } from '../printing/PrintFooter';
import { Notice } from '../ui/feedback/Notice';
import { Screen, ScreenContent } from '../ui/layout/Screen';
import { ScreenHeader } from '../ui/layout/ScreenHeader';
import { Text } from '../ui/Text';
import { ListPreview } from './ListPreview';

export function ShareListScreen({ route }: RootScreenProps<'ShareList'>): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const paperSize = usePaperSize();
  const printCommand = usePrintPlantList();
  const selectedPlants = usePlantsWithIds(route.params.plantIds);
  const plants = useMemo(
    () => sortPlantsByName(filterPlantsToPrint(selectedPlants), formatters.collator),
    [selectedPlants, formatters.collator],
  );
  const excludedPlantCount = selectedPlants.length - plants.length;
  const isTooLong = plants.length > MAX_LISTED_PLANT_COUNT;
  return (
    <Screen>
      <ScreenHeader
        title={t('shareList.title')}
        subtitle={joinDetails([
          t('plants.count', { count: plants.length }),
          isTooLong ? null : t('labels.pages', { count: splitIntoPages(plants).length }),
        ])}
      />
      <ScreenContent>
        {isTooLong && (
          <Notice
            icon="alert-circle-outline"
            tone="danger"
            title={t('errors.listTooLong')}
            message={t('shareList.limitMessage', { limit: MAX_LISTED_PLANT_COUNT })}
          />
        )}
        <Text color="textSecondary">{t('shareList.hint')}</Text>
        {excludedPlantCount > 0 && (
          <Notice
            icon="information-outline"
            tone="neutral"
            title={t('shareList.excluded', { count: excludedPlantCount })}
          />
        )}
        <PaperSizeField />
        <ListPreview plants={plants} />
      </ScreenContent>
      <PrintFooter
        printCommand={printCommand}
        mainOutput="share"
        progressLabel={t('shareList.preparing')}
        isDisabled={isTooLong || plants.length === 0}
        onStart={(output) =>
          printCommand.startCommand({ plants, output, paperSize, t, formatters })
        }
      />
    </Screen>
  );
}
