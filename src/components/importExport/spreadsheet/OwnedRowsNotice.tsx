import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlantFormatters } from '../../../hooks/plants/usePlantFormatters';
import { getFullName, isActiveStatus } from '../../../utils/domain/plants/plant';
import type { OwnedRow } from '../../../utils/importExport/spreadsheet/listOwnedRows';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { RowListNotice } from './RowListNotice';

/** Lists the rows that "Add only new" leaves out. */
export function OwnedRowsNotice({ ownedRows }: { ownedRows: OwnedRow[] }): ReactElement {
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

  return (
    <RowListNotice
      icon="content-copy"
      tone="warning"
      title={t('spreadsheet.preview.ownedTitle', { count: ownedRows.length })}
      message={t('spreadsheet.preview.ownedMessage')}
      rows={ownedRows}
      formatRow={formatRow}
    />
  );
}
