import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasRecords } from '../../utils/importExport/archive/format/archiveTables';

import type { ImportResult } from '../../utils/importExport/importPlan';
import { GenusWateringOffer } from '../care/genusWatering/GenusWateringOffer';
import { PLANT_LIST_PARAMS } from '../navigation/routes';
import { PhotoSortingOffer } from '../photoSorting/PhotoSortingOffer';
import { Button } from '../ui/Button';
import { Notice } from '../ui/feedback/Notice';
import { ActionBar, ScreenContent } from '../ui/layout/Screen';
import { RecordCounts } from './RecordCounts';
import { SkippedRecordList } from './SkippedRecordList';
import { StepHeading } from './StepHeading';

/** The last step of an import. Fills a `Screen` below its header. */
export function ImportResultView({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { addedCounts, skippedRecords, areSettingsRestored } = result;
  const { unlinkedPlantCount, relinkedPlantCount } = result;
  const { missingBreedingLinkCount, restoredBreedingLinkCount } = result;
  const hasAddedRecords = hasRecords(addedCounts);

  function getMessage(): string {
    if (areSettingsRestored) return t('archive.result.settingsRestored');
    if (restoredBreedingLinkCount > 0) {
      return t('archive.result.linksRestored', {
        count: restoredBreedingLinkCount + relinkedPlantCount,
      });
    }
    return relinkedPlantCount > 0
      ? t('archive.result.relinked', { count: relinkedPlantCount })
      : t('archive.result.message');
  }

  function openPlantList(): void {
    navigation.navigate('Tabs', PLANT_LIST_PARAMS, { pop: true });
  }

  function openWishlist(): void {
    openPlantList();
    navigation.navigate('Wishlist');
  }

  return (
    <>
      <ScreenContent>
        <StepHeading
          icon={hasAddedRecords ? 'check' : 'alert-circle-outline'}
          tone={hasAddedRecords ? 'primary' : 'warning'}
          title={hasAddedRecords ? t('archive.result.title') : t('archive.result.emptyTitle')}
          message={getMessage()}
        />
        <RecordCounts variant="added" counts={addedCounts} />
        {unlinkedPlantCount > 0 && (
          <Notice
            icon="link-variant-off"
            tone="warning"
            title={t('archive.result.unlinkedTitle', { count: unlinkedPlantCount })}
            message={t('archive.result.unlinkedMessage')}
          />
        )}
        {missingBreedingLinkCount > 0 && (
          <Notice
            icon="link-variant-off"
            tone="warning"
            title={t('archive.result.missingLinksTitle', { count: missingBreedingLinkCount })}
            message={t('archive.result.unlinkedMessage')}
          />
        )}
        <GenusWateringOffer importedPlantIds={result.plants.map(({ id }) => id)} />
        <PhotoSortingOffer importedPlantIds={result.plants.map(({ id }) => id)} />
        <SkippedRecordList title={t('archive.result.skipped')} skippedRecords={skippedRecords} />
      </ScreenContent>
      <ActionBar>
        {addedCounts.plants === 0 && addedCounts.wishlistItems > 0 ? (
          <Button label={t('archive.result.viewWishlist')} onPress={openWishlist} />
        ) : (
          <Button label={t('plants.view')} onPress={openPlantList} />
        )}
      </ActionBar>
    </>
  );
}
