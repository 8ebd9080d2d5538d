import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { RADII } from '../../../constants/theme';
import { useSetPhotoCaption } from '../../../hooks/photos/usePhotos';
import { useFormSubmission } from '../../../hooks/ui/useFormSubmission';
import { useFormatters } from '../../../hooks/useFormatters';
import { typedCaptionSchema } from '../../../utils/domain/validation';
import type { RootScreenProps } from '../../navigation/routes';
import { PhotoImage } from '../../shared/PhotoImage';
import { FormScreen } from '../../ui/form/FormScreen';
import { TextField } from '../../ui/form/TextField';
import { DarkScheme } from '../../ui/layout/DarkScheme';

const formSchema = z.object({ caption: typedCaptionSchema });

export function PhotoCaptionScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoCaption'>): ReactElement {
  const { photo } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const setPhotoCaption = useSetPhotoCaption();
  const form = useForm({
    defaultValues: { caption: photo.caption ?? '' },
    resolver: zodResolver(formSchema),
    mode: 'onChange',
  });
  const { isSaving, submitForm } = useFormSubmission(form);

  function saveCaption(): void {
    submitForm(
      ({ caption }) => setPhotoCaption.mutateAsync({ photoId: photo.id, caption }),
      () => navigation.goBack(),
    );
  }

  return (
    <DarkScheme>
      <FormProvider {...form}>
        <FormScreen
          title={formatDate(photo.takenAt, 'long')}
          isSaveDisabled={isSaving || !form.formState.isDirty}
          onSave={saveCaption}
        >
          <View style={styles.thumbnail}>
            <PhotoImage fileName={photo.fileName} />
          </View>
          <TextField
            autoFocus
            multiline
            name="caption"
            label={t('viewer.caption')}
            placeholder={t('viewer.captionPlaceholder')}
          />
        </FormScreen>
      </FormProvider>
    </DarkScheme>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    alignSelf: 'center',
    width: 128,
    height: 128,
    marginTop: 4,
    borderRadius: RADII.field,
    overflow: 'hidden',
  },
});
