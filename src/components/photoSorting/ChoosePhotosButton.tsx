import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePickPhotos } from '../../hooks/photos/usePhotoPicker';
import { useStartPhotoSorting } from '../../hooks/photoSorting/useStartPhotoSorting';
import { Button, type ButtonProps } from '../ui/Button';
import { Notice } from '../ui/feedback/Notice';
import { SystemSettingsButton } from '../ui/SystemSettingsButton';

/** Opens the library, and stays busy while the picker copies the chosen photos. */
export function ChoosePhotosButton(props: Pick<ButtonProps, 'label' | 'variant'>): ReactElement {
  const { t } = useTranslation();
  const startSorting = useStartPhotoSorting();
  const pickPhotos = usePickPhotos((result) => {
    if (result.status === 'picked') startSorting.mutate(result.photos);
  });
  return (
    <>
      <Button
        {...props}
        icon="image-multiple-outline"
        isBusy={pickPhotos.isPending || startSorting.isPending}
        onPress={() => pickPhotos.mutate({ source: 'library', target: { isSorting: true } })}
      />
      {pickPhotos.data?.status === 'denied' && (
        <View style={styles.notice}>
          <Notice
            icon="lock-outline"
            tone="warning"
            title={t('photos.denied.library.title')}
            message={t('photoSorting.denied')}
          >
            <SystemSettingsButton />
          </Notice>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: 12 } });
