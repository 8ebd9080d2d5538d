import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout';
import { Button } from './Button';
import { IconButton } from './IconButton';

/** "Cancel" in a header. In a compact layout it becomes an icon. */
export function CancelButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return useIsCompactLayout() ? (
    <IconButton icon="close" label={t('common.cancel')} onPress={onPress} />
  ) : (
    <Button variant="text" label={t('common.cancel')} onPress={onPress} />
  );
}
