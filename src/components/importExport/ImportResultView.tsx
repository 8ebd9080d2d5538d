import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportResult } from '../../utils/importExport/importPlan';
import { PLANT_LIST_PARAMS } from '../navigation/routes';
import { Button } from '../ui/Button';
import { ScreenContent, ScreenFooter } from '../ui/layout/Screen';
import { RecordCounts } from './RecordCounts';
import { SkippedRecordList } from './SkippedRecordList';
import { StepHeading } from './StepHeading';

/** The last step of an import. Fills a `Screen` below its header. */
export function ImportResultView({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { addedCounts, skippedRecords, areSettingsRestored } = result;
  const hasAddedPlants = addedCounts.plants > 0;
  return (
    <>
      <ScreenContent>
        <StepHeading
          icon={hasAddedPlants ? 'check' : 'alert-circle-outline'}
          tone={hasAddedPlants ? 'primary' : 'warning'}
          title={hasAddedPlants ? t('archive.result.title') : t('archive.result.emptyTitle')}
          message={
            areSettingsRestored ? t('archive.result.settingsRestored') : t('archive.result.message')
          }
        />
        <RecordCounts variant="added" counts={addedCounts} />
        <SkippedRecordList title={t('archive.result.skipped')} skippedRecords={skippedRecords} />
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t('archive.result.viewPlants')}
          onPress={() => navigation.navigate('Tabs', PLANT_LIST_PARAMS, { pop: true })}
        />
      </ScreenFooter>
    </>
  );
}
