import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../ui/Button';

interface AddWishButtonProps extends Pick<ButtonProps, 'variant'> {
  /** The name that the form opens with. */
  name?: string;
}

export function AddWishButton({ name, variant }: AddWishButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      tone="flower"
      icon="heart-outline"
      label={t('wishlist.add')}
      onPress={() => navigation.navigate('WishForm', { name: name?.trim() })}
    />
  );
}
