import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { useAlignmentEditor } from '../../../hooks/photos/compare/useAlignmentEditor';
import { useAlignPhotos } from '../../../hooks/photos/usePhotos';
import { useDiscardGuard } from '../../../hooks/ui/useDiscardGuard';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Photo } from '../../../utils/domain/photos/photo';
import { PAIR_ROLES, type PairRole } from '../../../utils/domain/photos/photoPair';
import type { RootScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { MeasuredView } from '../../ui/layout/MeasuredView';
import { ScreenFooter } from '../../ui/layout/Screen';
import { BackButton, ScreenHeader } from '../../ui/layout/ScreenHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { PhotoScreenLoader } from '../PhotoScreenLoader';
import { AlignControls } from './AlignControls';
import { AlignStage } from './AlignStage';

interface PairAlignmentProps {
  photos: Record<PairRole, Photo>;
  initialRole: PairRole;
}

function PairAlignment({ photos, initialRole }: PairAlignmentProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const isStacked = useIsStackedLayout();
  const alignPhotos = useAlignPhotos();
  const [movingRole, setMovingRole] = useState(initialRole);
  const editors = {
    older: useAlignmentEditor(photos.older),
    newer: useAlignmentEditor(photos.newer),
  };
  const disableGuard = useDiscardGuard(editors.older.hasChanges || editors.newer.hasChanges);

  const resetProps = {
    icon: 'restore',
    label: t('compare.reset'),
    onPress: editors[movingRole].resetAlignment,
  } as const;

  function closeScreen(): void {
    disableGuard();
    navigation.goBack();
  }

  function saveAlignments(): void {
    const alignedPhotos = Object.values(editors).map(({ photo, alignment }) => ({
      id: photo.id,
      alignment: alignment.get(),
    }));
    alignPhotos.mutate(
      { plantId: photos.older.plantId, photos: alignedPhotos },
      { onSuccess: closeScreen },
    );
  }

  return (
    <>
      <ScreenHeader
        title={t('compare.align')}
        subtitle={formatDate(photos[movingRole].takenAt)}
        leading={<BackButton icon="close" />}
      />
      <View style={styles.roles}>
        <SegmentedControl
          options={PAIR_ROLES.map((value) => ({ value, label: t(`compare.${value}`) }))}
          value={movingRole}
          onChange={setMovingRole}
        />
      </View>
      <MeasuredView style={styles.stage}>
        {(stageSize) => (
          <AlignStage editors={editors} movingRole={movingRole} stageSize={stageSize} />
        )}
      </MeasuredView>
      <ScreenFooter>
        {!isStacked && (
          <Text variant="callout" color="textSecondary" align="center">
            {t('compare.gestureHint')}
          </Text>
        )}
        <AlignControls
          isDisabled={!editors[movingRole].aspectRatio}
          onChange={editors[movingRole].changeAlignment}
        />
        <View style={styles.buttons}>
          {isStacked ? <IconButton {...resetProps} /> : <Button variant="tinted" {...resetProps} />}
          <Button
            label={t('common.save')}
            isBusy={alignPhotos.isPending}
            onPress={saveAlignments}
            style={styles.saveButton}
          />
        </View>
      </ScreenFooter>
    </>
  );
}

export function AlignPhotosScreen({ route }: RootScreenProps<'AlignPhotos'>): ReactElement {
  const { plantId, photoIds, initialRole } = route.params;
  return (
    <PhotoScreenLoader plantId={plantId} photoIds={photoIds} minimumPhotoCount={2}>
      {(_, [newer, older]) => (
        <PairAlignment
          photos={{ older: older as Photo, newer: newer as Photo }}
          initialRole={initialRole}
        />
      )}
    </PhotoScreenLoader>
  );
}

const styles = StyleSheet.create({
  roles: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  stage: { flex: 1 },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  saveButton: { flexGrow: 1 },
});
