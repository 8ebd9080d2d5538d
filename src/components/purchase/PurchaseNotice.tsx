import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/theme';
import type { PurchaseNoticeType } from '../../hooks/purchase/useUpgradeOffer';
import { Notice } from '../ui/feedback/Notice';
import type { IconName } from '../ui/Icon';

const APPEARANCES: Record<PurchaseNoticeType, { icon: IconName; tone: Tone }> = {
  slow: { icon: 'timer-sand', tone: 'neutral' },
  pending: { icon: 'clock-outline', tone: 'warning' },
  approvalRequested: { icon: 'clock-outline', tone: 'neutral' },
  notCompleted: { icon: 'information-outline', tone: 'warning' },
  notFound: { icon: 'information-outline', tone: 'neutral' },
  unreachable: { icon: 'cloud-off-outline', tone: 'danger' },
  notSaved: { icon: 'alert-circle-outline', tone: 'danger' },
};

export function PurchaseNotice({ type }: { type: PurchaseNoticeType }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      {...APPEARANCES[type]}
      title={t(`purchase.notices.${type}.title`)}
      message={t(`purchase.notices.${type}.message`)}
    />
  );
}
