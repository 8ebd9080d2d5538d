import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { PRO_PRODUCT_ID } from '../../constants/products';
import { withStoreTimeout } from '../../utils/commands/purchase/withStoreTimeout';
import { type RequestOutcome, usePurchaseStore } from '../stores/usePurchaseStore';
import { useServices } from '../useServices';

export type PurchaseNoticeType = RequestOutcome | 'slow' | 'pending';

export interface UpgradeOffer {
  /** `undefined` while the price loads and after the lookup has failed. */
  localizedPrice: string | undefined;
  isLoadingPrice: boolean;
  reloadPrice: () => void;
  noticeType: PurchaseNoticeType | null;
}

const SLOW_NOTICE_DELAY_MS = 4000;

function useIsSlow(isWaiting: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isWaiting) return;
    const timeoutId = setTimeout(() => setIsSlow(true), SLOW_NOTICE_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      setIsSlow(false);
    };
  }, [isWaiting]);
  return isSlow;
}

function clearRequestOutcome(): void {
  usePurchaseStore.setState({ requestOutcome: null });
}

/** The state of the offer in the open Upgrade sheet. */
export function useUpgradeOffer(): UpgradeOffer {
  const { billing } = useServices();
  const { activeRequest, requestOutcome, isAwaitingApproval } = usePurchaseStore();
  const productQuery = useQuery({
    queryKey: ['storeProduct'],
    queryFn: () => withStoreTimeout('getProduct', billing.getProduct(PRO_PRODUCT_ID)),
    // The price depends on the store account, so each opening of the sheet requests it.
    gcTime: 0,
  });
  const isSlow = useIsSlow(productQuery.isFetching || activeRequest !== null);

  useEffect(() => clearRequestOutcome, []);

  function getNoticeType(): PurchaseNoticeType | null {
    if (requestOutcome !== null) return requestOutcome;
    if (isSlow) return 'slow';
    if (productQuery.isError) return 'unreachable';
    return isAwaitingApproval ? 'pending' : null;
  }

  return {
    localizedPrice: productQuery.data?.localizedPrice,
    isLoadingPrice: productQuery.isPending,
    reloadPrice: () => {
      clearRequestOutcome();
      void productQuery.refetch();
    },
    noticeType: getNoticeType(),
  };
}
