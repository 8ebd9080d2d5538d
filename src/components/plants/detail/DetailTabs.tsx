import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAddPhotos } from '../../../hooks/photos/useAddPhotos';
import { PhotoSourceSheet } from '../../photos/PhotoSourceSheet';
import { Button, type ButtonProps } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { SegmentedControl } from '../../ui/SegmentedControl';

export type DetailTab = 'photos' | 'careLog';

function TabAction(props: ButtonProps): ReactElement {
  return <Button variant="tinted" size="small" style={styles.action} {...props} />;
}

interface DetailTabsProps {
  plantId: string;
  tab: DetailTab;
  photoCount: number;
  onChange: (tab: DetailTab) => void;
}

/** The tab switch and the actions of the active tab. */
export function DetailTabs({ plantId, tab, photoCount, onChange }: DetailTabsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addPhotos = useAddPhotos();
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  return (
    <>
      <SegmentedControl<DetailTab>
        options={[
          { value: 'photos', label: t('photos.title') },
          { value: 'careLog', label: t('careLog.title') },
        ]}
        value={tab}
        onChange={onChange}
      />
      <View style={styles.actions}>
        {tab === 'photos' ? (
          <>
            <TabAction
              icon="camera-outline"
              label={t('photos.add')}
              onPress={() => setIsSourceSheetOpen(true)}
            />
            <TabAction
              icon="compare-horizontal"
              label={t('compare.title')}
              isDisabled={photoCount < 2}
              onPress={() => navigation.navigate('Compare', { plantId })}
            />
          </>
        ) : (
          <TabAction
            icon="plus"
            label={t('careLog.add')}
            onPress={() => navigation.navigate('CareLogForm', { plantIds: [plantId] })}
          />
        )}
      </View>
      {isSourceSheetOpen && (
        <PhotoSourceSheet
          target={{ plantId }}
          onPick={(photos) => addPhotos(plantId, photos)}
          onClose={() => setIsSourceSheetOpen(false)}
        />
      )}
    </>
  );
}

export function EmptyTab({ tab }: { tab: DetailTab }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={tab === 'photos' ? 'image-multiple-outline' : 'notebook-outline'}
      title={t(`${tab}.emptyTitle`)}
      message={t(`${tab}.emptyMessage`)}
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, minWidth: '45%', paddingHorizontal: 12 },
});
