import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { useImageUri } from '../../../hooks/photos/useImageUri';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import type { PickedPhoto } from '../../../utils/domain/photos/photo';
import { getGrowthForm } from '../../../utils/domain/plants/growthForm';
import type { PlantDraft, PlantFormValues } from '../../../utils/domain/plants/plantForm';
import { PhotoSourceSheet } from '../../photos/PhotoSourceSheet';
import { PhotoImage } from '../../shared/PhotoImage';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { GrowthFormImage } from '../../ui/GrowthFormImage';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

function NameDrawing(): ReactElement {
  const { control } = useFormContext<PlantFormValues>();
  const growthForm = useWatch({ control, name: 'name', compute: getGrowthForm });
  return <GrowthFormImage form={growthForm} />;
}

interface FormPhotoButtonProps {
  /** The edited plant's cover. */
  coverFileName: string | null;
  photos: PickedPhoto[];
  /** Returns the form's current state, which is stored while the picker is open. */
  getDraft: () => PlantDraft;
  onPick: (photos: PickedPhoto[]) => void;
  onRemove: () => void;
}

/**
 * Collects photos that are added when the form is saved. Shows the first of them, or else the
 * cover, or else the drawing for the typed name.
 */
export function FormPhotoButton({
  coverFileName,
  photos,
  getDraft,
  onPick,
  onRemove,
}: FormPhotoButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  // Not `null` while the sheet is open.
  const [draft, setDraft] = useState<PlantDraft | null>(null);
  const previewUri = useImageUri(photos[0]?.uri ?? null).data;

  function removePhotos(): void {
    setDraft(null);
    onRemove();
  }

  return (
    <>
      <Touchable
        aria-label={t('photos.add')}
        onPress={() => setDraft(getDraft())}
        style={[styles.button, isStacked && styles.stackedButton]}
      >
        {previewUri && (
          <Image
            source={previewUri}
            cachePolicy="none"
            enforceEarlyResizing
            style={StyleSheet.absoluteFill}
          />
        )}
        {!previewUri && (coverFileName ? <PhotoImage fileName={coverFileName} /> : <NameDrawing />)}
        <View style={styles.cameraBadge}>
          <Icon name="camera-plus-outline" size={20} color="onPrimary" />
        </View>
        {photos.length > 1 && (
          <Badge tone="overlay" label={String(photos.length)} style={styles.count} />
        )}
      </Touchable>
      {draft && (
        <PhotoSourceSheet target={{ draft }} onPick={onPick} onClose={() => setDraft(null)}>
          {photos.length > 0 && (
            <Button
              variant="text"
              tone="danger"
              label={t('photos.removePicked', { count: photos.length })}
              onPress={removePhotos}
            />
          )}
        </PhotoSourceSheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    height: 152,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  stackedButton: { height: 96 },
  cameraBadge: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    padding: 8,
    borderRadius: RADII.round,
    backgroundColor: colors.primary,
  },
  count: { position: 'absolute', top: 6, right: 6 },
}));
