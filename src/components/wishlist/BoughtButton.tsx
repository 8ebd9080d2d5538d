import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenBoughtPlantForm } from '../../hooks/wishlist/useWishCommands';
import { getFullName } from '../../utils/domain/plants/plant';
import type { WishlistItem } from '../../utils/domain/wishlist/wishlistItem';
import { Button, type ButtonProps } from '../ui/Button';

interface BoughtButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  wish: WishlistItem;
}

export function BoughtButton({ wish, ...buttonProps }: BoughtButtonProps): ReactElement {
  const { t } = useTranslation();
  const openBoughtPlantForm = useOpenBoughtPlantForm();
  const label = t('wishlist.bought');
  return (
    <Button
      tone="flower"
      size="small"
      label={label}
      accessibilityLabel={`${label}, ${getFullName(wish)}`}
      onPress={() => openBoughtPlantForm(wish)}
      {...buttonProps}
    />
  );
}
