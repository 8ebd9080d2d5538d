import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings, useUpdateSettings } from '../../../hooks/settings/useSettings';
import { IconButton } from '../../ui/IconButton';

/** Switches between rows and the gallery. */
export function LayoutButton(): ReactElement {
  const { t } = useTranslation();
  const isGallery = useSettings().plantLayout === 'gallery';
  const updateSettings = useUpdateSettings();
  return (
    <IconButton
      variant="plain"
      icon={isGallery ? 'format-list-bulleted' : 'view-grid-outline'}
      label={isGallery ? t('plants.showList') : t('plants.showGallery')}
      onPress={() =>
        updateSettings.mutate(({ plantLayout }) => ({
          plantLayout: plantLayout === 'gallery' ? 'list' : 'gallery',
        }))
      }
    />
  );
}
