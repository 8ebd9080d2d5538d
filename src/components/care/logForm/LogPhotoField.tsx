import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import type { CareLogDraft } from '../../../utils/domain/care/careLogForm';
import type { Photo, PickedPhoto } from '../../../utils/domain/photos/photo';
import { PickedPhotoImage } from '../../photos/adding/PickedPhotoImage';
import { PhotoSourceSheet } from '../../photos/PhotoSourceSheet';
import { PhotoImage } from '../../shared/PhotoImage';
import { Field } from '../../ui/form/Field';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface LogPhotoFieldProps {
  photos: PickedPhoto[];
  /** The plant's photo of the log's day. */
  storedPhoto: Photo | undefined;
  /** Returns the form's current state, which is stored while the picker is open. */
  getDraft: () => CareLogDraft;
  onPick: (photos: PickedPhoto[]) => void;
  onRemove: () => void;
}

/** Collects photos that are added when the form is saved, and previews the last of them. */
export function LogPhotoField({
  photos,
  storedPhoto,
  getDraft,
  onPick,
  onRemove,
}: LogPhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  // Not `null` while the sheet is open.
  const [logDraft, setLogDraft] = useState<CareLogDraft | null>(null);
  const pickedPhoto = photos.at(-1);
  const label = t('plantDetail.photo');
  const valueText = pickedPhoto
    ? t('photos.count', { count: photos.length })
    : t('common.optional');

  return (
    <Field label={label}>
      <Touchable
        aria-label={`${label}, ${valueText}`}
        onPress={() => setLogDraft(getDraft())}
        style={styles.value}
      >
        {pickedPhoto && (
          <View style={styles.thumbnail}>
            <PickedPhotoImage uri={pickedPhoto.uri} />
          </View>
        )}
        {!pickedPhoto && storedPhoto && (
          <View style={styles.thumbnail}>
            <PhotoImage fileName={storedPhoto.fileName} />
          </View>
        )}
        <Text color={pickedPhoto ? 'text' : 'textSecondary'} style={styles.text}>
          {(pickedPhoto || !storedPhoto) && valueText}
        </Text>
        {!pickedPhoto && (
          <View style={styles.icon}>
            <Icon name="camera-plus-outline" size={20} color="textSecondary" />
          </View>
        )}
      </Touchable>
      {pickedPhoto && (
        <IconButton
          variant="subtle"
          icon="close-circle"
          label={t('photos.removePicked', { count: photos.length })}
          onPress={onRemove}
        />
      )}
      {logDraft && (
        <PhotoSourceSheet target={{ logDraft }} onPick={onPick} onClose={() => setLogDraft(null)} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  thumbnail: {
    width: 38,
    height: 38,
    marginLeft: 3,
    marginRight: -4,
    borderRadius: 10,
    overflow: 'hidden',
  },
  text: { flexGrow: 1, marginLeft: 12 },
  icon: { marginRight: 12 },
});
