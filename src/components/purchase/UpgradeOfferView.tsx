import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FREE_PLANT_LIMIT } from '../../constants/limits';
import { useStoreRequest } from '../../hooks/purchase/useStoreRequest';
import { type UpgradeOffer, useUpgradeOffer } from '../../hooks/purchase/useUpgradeOffer';
import { usePurchaseStore } from '../../hooks/stores/usePurchaseStore';
import { Button } from '../ui/Button';
import { IconBadge } from '../ui/IconBadge';
import { Text } from '../ui/Text';
import { PurchaseNotice } from './PurchaseNotice';
import { UpgradeHeader } from './UpgradeHeader';

const BENEFITS = [
  { name: 'unlimited', icon: 'infinity' },
  { name: 'oneTime', icon: 'credit-card-check-outline' },
  { name: 'offline', icon: 'shield-check-outline' },
] as const;

/** In a shorter window a notice replaces the illustration, so that the buttons stay visible. */
const MIN_FULL_LAYOUT_HEIGHT = 740;

function BuyButton({ offer }: { offer: UpgradeOffer }): ReactElement {
  const { t } = useTranslation();
  const { activeRequest } = usePurchaseStore();
  const startRequest = useStoreRequest();
  const { localizedPrice, isLoadingPrice, reloadPrice } = offer;

  if (localizedPrice === undefined) {
    const label = t(isLoadingPrice ? 'purchase.loadingPrice' : 'common.retry');
    return <Button label={label} icon="refresh" isBusy={isLoadingPrice} onPress={reloadPrice} />;
  }
  const isBuying = activeRequest === 'buy';
  return (
    <Button
      label={isBuying ? t('purchase.buying') : t('purchase.buy', { price: localizedPrice })}
      // Stays enabled while pending, because the store's list can lag behind a refusal.
      variant={offer.noticeType === 'pending' ? 'tinted' : 'filled'}
      isBusy={isBuying}
      isDisabled={activeRequest === 'restore'}
      onPress={() => startRequest('buy')}
    />
  );
}

function RestoreButton(): ReactElement {
  const { t } = useTranslation();
  const { activeRequest } = usePurchaseStore();
  const startRequest = useStoreRequest();
  const isRestoring = activeRequest === 'restore';
  return (
    <Button
      variant="text"
      label={t(isRestoring ? 'purchase.restoring' : 'purchase.restore')}
      isBusy={isRestoring}
      isDisabled={activeRequest === 'buy'}
      onPress={() => startRequest('restore')}
    />
  );
}

export function UpgradeOfferView(): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const offer = useUpgradeOffer();
  const { noticeType } = offer;
  return (
    <>
      <UpgradeHeader
        illustration={noticeType !== null && height < MIN_FULL_LAYOUT_HEIGHT ? 'none' : 'offer'}
        title={t('purchase.offer.title')}
        message={t('purchase.offer.message', { limit: FREE_PLANT_LIMIT })}
      />
      <View style={styles.benefits}>
        {BENEFITS.map(({ name, icon }) => (
          <View key={name} style={styles.benefit}>
            <IconBadge icon={icon} />
            <Text>{t(`purchase.benefits.${name}`)}</Text>
          </View>
        ))}
      </View>
      {noticeType !== null && <PurchaseNotice type={noticeType} />}
      <View style={styles.actions}>
        <BuyButton offer={offer} />
        {noticeType !== 'slow' && <RestoreButton />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  benefits: { alignSelf: 'center', maxWidth: '100%', gap: 8, marginBottom: 4 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  actions: { gap: 4 },
});
