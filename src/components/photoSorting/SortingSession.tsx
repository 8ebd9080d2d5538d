import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { usePhotoSorting } from '../../hooks/photoSorting/usePhotoSorting';
import { useScreenQueryPause } from '../../hooks/stores/useQueryPauseStore';
import { useBackButton } from '../../hooks/ui/useBackButton';
import { useExitGuard } from '../../hooks/ui/useDiscardGuard';
import type { SortingPhoto } from '../../utils/domain/photoSorting/libraryPhoto';
import { Button } from '../ui/Button';
import { BackButton, ScreenHeader } from '../ui/layout/ScreenHeader';
import { SortingGrid } from './SortingGrid';
import { SortingPanel } from './SortingPanel';
import { SortingSummary } from './SortingSummary';

/** The plants must have loaded, because this component pauses the queries. */
export function SortingSession({ sessionPhotos }: { sessionPhotos: SortingPhoto[] }): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const sorting = usePhotoSorting(sessionPhotos);
  const { photos, unsortedPhotos, selectedUris, dispatch } = sorting;
  const unsortedCount = unsortedPhotos.length;

  // New covers still show: each command ends with a state change, which rereads the cached plants.
  useScreenQueryPause();
  useBackButton(isFocused && selectedUris.size > 0, () => dispatch({ type: 'deselected' }));
  useExitGuard(unsortedCount > 0, {
    title: t('photoSorting.exit.title', { count: unsortedCount }),
    message: t('photoSorting.exit.message'),
    confirmLabel: t('photoSorting.exit.confirm'),
    cancelLabel: t('photoSorting.exit.cancel'),
    isDestructive: false,
  });

  return (
    <>
      <ScreenHeader
        title={t('photoSorting.title')}
        subtitle={t('photoSorting.progress', {
          current: photos.length - unsortedCount,
          total: photos.length,
        })}
        leading={<BackButton icon="close" />}
        trailing={
          <Button
            variant="text"
            label={t('common.undo')}
            isDisabled={sorting.steps.length === 0 || sorting.isUndoing}
            onPress={sorting.undoLastStep}
          />
        }
      />
      {unsortedCount > 0 ? (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>
            <SortingGrid {...sorting} />
          </View>
          <SortingPanel sorting={sorting} />
        </KeyboardAvoidingView>
      ) : (
        <SortingSummary sorting={sorting} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
