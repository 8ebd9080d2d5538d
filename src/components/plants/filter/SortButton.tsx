import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PLANT_SORT_KEYS } from '../../../constants/plants';
import { useSettings, useUpdateSettings } from '../../../hooks/settings/useSettings';
import { Button } from '../../ui/Button';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { OptionSheet } from '../../ui/sheet/OptionSheet';

const LABEL_KEYS = {
  name: 'fields.name',
  nextWateringDate: 'fields.nextWatering',
  purchaseDate: 'fields.purchaseDate',
  priceAmount: 'fields.price',
  createdAt: 'sort.keys.createdAt',
} as const;

export function SortButton(): ReactElement {
  const { t } = useTranslation();
  const { sortKey, sortAsc } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const keyLabel = t(LABEL_KEYS[sortKey]);
  return (
    <>
      <Button
        variant="text"
        icon={sortAsc ? 'arrow-up' : 'arrow-down'}
        isIconRequired
        label={keyLabel}
        accessibilityLabel={t('sort.current', { key: keyLabel })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('sort.title')}
          header={
            <SegmentedControl
              options={[
                { value: true, label: t('sort.ascending') },
                { value: false, label: t('sort.descending') },
              ]}
              value={sortAsc}
              onChange={(isAscending) => updateSettings.mutate({ sortAsc: isAscending })}
            />
          }
          options={PLANT_SORT_KEYS.map((key) => ({ value: key, label: t(LABEL_KEYS[key]) }))}
          value={sortKey}
          onChange={(key) => updateSettings.mutate({ sortKey: key })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
