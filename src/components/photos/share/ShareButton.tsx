import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootStackParams } from '../../navigation/routes';
import { IconButton } from '../../ui/IconButton';

export function ShareButton(params: RootStackParams['SharePhotos']): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="export-variant"
      label={t('common.share')}
      onPress={() => navigation.navigate('SharePhotos', params)}
    />
  );
}
