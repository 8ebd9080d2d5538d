import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFullName } from '../../../utils/domain/plants/plant';
import type { ImportPlan } from '../../../utils/importExport/importPlan';
import { Notice } from '../../ui/feedback/Notice';
import { PagedLines } from '../PagedLines';

/** Lists the rows that become wishes. Renders nothing when there are none. */
export function WishlistNotice({
  wishlistItems,
}: Pick<ImportPlan, 'wishlistItems'>): ReactElement | null {
  const { t } = useTranslation();
  if (wishlistItems.length === 0) return null;
  return (
    <Notice
      icon="heart-outline"
      tone="flower"
      title={t('spreadsheet.preview.wishTitle', { count: wishlistItems.length })}
      message={t('spreadsheet.preview.wishMessage')}
      detail={
        <View style={styles.rows}>
          <PagedLines
            items={wishlistItems}
            formatItem={({ rowNumber, record }) =>
              t('spreadsheet.preview.ownedRow', { rowNumber, name: getFullName(record) })
            }
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ rows: { gap: 2, paddingTop: 6 } });
