import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFullName } from '../../../utils/domain/plants/plant';
import type { ImportPlan } from '../../../utils/importExport/importPlan';
import { RowListNotice } from './RowListNotice';

/** Lists the rows that become wishes. */
export function WishlistNotice({ wishlistItems }: Pick<ImportPlan, 'wishlistItems'>): ReactElement {
  const { t } = useTranslation();
  return (
    <RowListNotice
      icon="heart-outline"
      tone="flower"
      title={t('spreadsheet.preview.wishTitle', { count: wishlistItems.length })}
      message={t('spreadsheet.preview.wishMessage')}
      rows={wishlistItems}
      formatRow={({ rowNumber, record }) =>
        t('spreadsheet.preview.ownedRow', { rowNumber, name: getFullName(record) })
      }
    />
  );
}
