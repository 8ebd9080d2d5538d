import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlantFormatters } from '../../../hooks/plants/usePlantFormatters';
import { getFullName, isActiveStatus } from '../../../utils/domain/plants/plant';
import type { OwnedRow } from '../../../utils/importExport/spreadsheet/listOwnedRows';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { Notice } from '../../ui/feedback/Notice';
import { PagedLines } from '../PagedLines';

/** Lists the rows that "Add only new" leaves out. Renders nothing when there are none. */
export function OwnedRowsNotice({ ownedRows }: { ownedRows: OwnedRow[] }): ReactElement | null {
  const { t } = useTranslation();
  const { describeAccessionNumber } = usePlantFormatters();

  function formatRow({ rowNumber, record, existingPlant, isRenamed }: OwnedRow): string {
    const name = getFullName(record);
    const existingName = getFullName(existingPlant);
    return joinDetails([
      t('spreadsheet.preview.ownedRow', { rowNumber, name }),
      describeAccessionNumber(existingPlant),
      isRenamed ? t('spreadsheet.preview.ownedName', { name: existingName }) : null,
      isActiveStatus(existingPlant.status) ? null : t(`status.${existingPlant.status}`),
    ]);
  }

  if (ownedRows.length === 0) return null;
  return (
    <Notice
      icon="content-copy"
      tone="warning"
      title={t('spreadsheet.preview.ownedTitle', { count: ownedRows.length })}
      message={t('spreadsheet.preview.ownedMessage')}
      detail={
        <View style={styles.rows}>
          <PagedLines items={ownedRows} formatItem={formatRow} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ rows: { gap: 2, paddingTop: 6 } });
