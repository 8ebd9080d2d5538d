import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WishlistItem } from '../../utils/domain/wishlist/wishlistItem';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/layout/Card';
import { Section } from '../ui/layout/Section';
import { WishRow } from './WishRow';

const MAX_ROW_COUNT = 3;

interface SimilarWishesProps {
  wishes: WishlistItem[];
  searchText: string;
}

export function SimilarWishes({ wishes, searchText }: SimilarWishesProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (wishes.length === 0) return null;
  return (
    <Section label={t('wishlist.similar')}>
      <RowCard>
        {wishes.slice(0, MAX_ROW_COUNT).map((wish) => (
          <WishRow key={wish.id} wish={wish} />
        ))}
        {wishes.length > MAX_ROW_COUNT && (
          <Button
            variant="text"
            label={t('common.andMore', { count: wishes.length - MAX_ROW_COUNT })}
            onPress={() => navigation.navigate('Wishlist', { searchText })}
          />
        )}
      </RowCard>
    </Section>
  );
}
