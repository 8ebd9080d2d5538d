import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { useGenusSchedules } from '../../../hooks/care/useGenusSchedules';
import { PLANT_LIST_PARAMS, type RootScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { getSegmentPosition } from '../../ui/layout/Card';
import { List } from '../../ui/layout/List';
import { ActionBar, Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { Text } from '../../ui/Text';
import { GenusWateringRow } from './GenusWateringRow';

/** Gives imported plants their intervals, one genus at a time or all at once. */
export function GenusWateringScreen({
  navigation,
  route,
}: RootScreenProps<'GenusWatering'>): ReactElement {
  const { t } = useTranslation();
  const { schedules, isSaving, applySuggestions } = useGenusSchedules(route.params.plantIds);
  const suggestedSchedules = schedules.filter(({ suggestion }) => suggestion !== null);
  const pendingSchedules = suggestedSchedules.filter(({ isSet }) => !isSet);
  const count = pendingSchedules.length;
  return (
    <Screen>
      <ScreenHeader title={t('genusWatering.title')} />
      <List
        data={schedules}
        keyExtractor={({ genus }) => genus ?? 'unknown'}
        ListHeaderComponent={
          <View style={styles.header}>
            <Text variant="callout" color="textSecondary">
              {t('genusWatering.hint')}
            </Text>
            {suggestedSchedules.length > 1 && (
              <Button
                tone="water"
                icon={count > 0 ? 'water' : 'check'}
                label={
                  count > 0 ? t('genusWatering.useAll', { count }) : t('genusWatering.allInUse')
                }
                isDisabled={count === 0}
                isBusy={isSaving}
                onPress={() => applySuggestions(pendingSchedules)}
              />
            )}
          </View>
        }
        renderItem={({ item, index }) => (
          <GenusWateringRow
            schedule={item}
            onApply={() => applySuggestions([item])}
            onEdit={() =>
              navigation.navigate('BulkEdit', { plantIds: item.plantIds, kind: 'intervals' })
            }
            {...getSegmentPosition(index, schedules.length)}
          />
        )}
      />
      <ActionBar>
        <Button
          variant="tinted"
          label={t('common.done')}
          onPress={() => navigation.navigate('Tabs', PLANT_LIST_PARAMS, { pop: true })}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
