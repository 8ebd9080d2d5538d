import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII } from '../../../constants/theme';
import { useImageUri } from '../../../hooks/photos/useImageUri';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import type { PickedPhoto } from '../../../utils/domain/photos/photo';
import type { PlantDraft } from '../../../utils/domain/plants/plantForm';
import { PhotoSourceSheet } from '../../photos/PhotoSourceSheet';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

interface FormPhotoButtonProps {
  photos: PickedPhoto[];
  /** Returns the form's current state, which is stored while the picker is open. */
  getDraft: () => PlantDraft;
  onPick: (photos: PickedPhoto[]) => void;
  onRemove: () => void;
}

/** Collects photos that are added when the form is saved. */
export function FormPhotoButton({
  photos,
  getDraft,
  onPick,
  onRemove,
}: FormPhotoButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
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
        style={styles.button}
      >
        {previewUri ? (
          <Image
            source={previewUri}
            cachePolicy="none"
            enforceEarlyResizing
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name="camera-plus-outline" size={28} color="primary" />
        )}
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
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.primaryTint,
    overflow: 'hidden',
  },
  count: { position: 'absolute', right: 4, bottom: 4 },
}));
