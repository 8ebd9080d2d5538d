import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WishlistItem } from '../../utils/domain/wishlist/wishlistItem';
import { PlantName } from '../shared/PlantName';
import { Button } from '../ui/Button';
import { Notice } from '../ui/feedback/Notice';
import { Text } from '../ui/Text';
import { BoughtButton } from './BoughtButton';

/** The answer to a search for a wished name. */
export function WishNotice({ wish }: { wish: WishlistItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      icon="heart"
      tone="flower"
      titleVariant="title"
      title={t('wishlist.listed')}
      detail={
        <>
          <PlantName plant={wish} />
          {wish.note !== null && <Text variant="callout">{wish.note}</Text>}
          <View style={styles.actions}>
            <BoughtButton wish={wish} style={styles.action} />
            <Button
              variant="text"
              tone="flower"
              label={t('wishlist.edit')}
              onPress={() => navigation.navigate('WishForm', { wish })}
              style={styles.action}
            />
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, marginTop: 8 },
  action: { flexGrow: 1 },
});
