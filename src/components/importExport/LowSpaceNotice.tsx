import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useByteSizeFormatter } from '../../hooks/importExport/useByteSizeFormatter';
import { Notice } from '../ui/feedback/Notice';

interface LowSpaceNoticeProps {
  requiredByteCount: number;
  availableByteCount: number;
}

/** A warning only: iOS omits purgeable space from the free space that it reports. */
export function LowSpaceNotice({
  requiredByteCount,
  availableByteCount,
}: LowSpaceNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const formatByteSize = useByteSizeFormatter();
  if (requiredByteCount <= availableByteCount) return null;
  const message = t('archive.lowSpace.message', {
    requiredSize: formatByteSize(requiredByteCount),
    availableSize: formatByteSize(availableByteCount),
  });
  return (
    <Notice
      icon="alert-circle-outline"
      tone="warning"
      title={t('errors.storageFull')}
      message={message}
    />
  );
}
