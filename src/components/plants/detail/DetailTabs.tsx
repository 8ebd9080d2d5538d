import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { SegmentedControl } from '../../ui/SegmentedControl';

export type DetailTab = 'photos' | 'careLog' | 'details';

interface DetailTabsProps {
  tab: DetailTab;
  onChange: (tab: DetailTab) => void;
}

export function DetailTabs({ tab, onChange }: DetailTabsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.tabs}>
      <SegmentedControl<DetailTab>
        options={[
          { value: 'photos', label: t('photos.title') },
          { value: 'careLog', label: t('careLog.title') },
          { value: 'details', label: t('plantDetail.details') },
        ]}
        value={tab}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 } });
