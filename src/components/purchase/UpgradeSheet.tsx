import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { Sheet } from '../ui/sheet/Sheet';
import { UpgradeHeader } from './UpgradeHeader';
import { UpgradeOfferView } from './UpgradeOfferView';

interface UpgradeSheetProps {
  isUnlocked: boolean;
  onClose: () => void;
}

export function UpgradeSheet({ isUnlocked, onClose }: UpgradeSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet onClose={onClose}>
      {isUnlocked ? (
        <>
          <UpgradeHeader
            illustration="unlocked"
            title={t('purchase.unlocked.title')}
            message={t('purchase.unlocked.message')}
          />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      ) : (
        <UpgradeOfferView />
      )}
    </Sheet>
  );
}
