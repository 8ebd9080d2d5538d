import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePickPhotos } from '../../hooks/photos/usePhotoPicker';
import type { PickedPhoto } from '../../utils/domain/photos/photo';
import type { PhotoTarget } from '../../utils/domain/settings/settings';
import { Button } from '../ui/Button';
import { Notice } from '../ui/feedback/Notice';
import { Sheet } from '../ui/sheet/Sheet';
import { SystemSettingsButton } from '../ui/SystemSettingsButton';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'image-multiple-outline' },
] as const;

interface PhotoSourceSheetProps {
  target: PhotoTarget;
  onPick: (photos: PickedPhoto[]) => void;
  /** Without it, the sheet does not offer the in-app camera. */
  onMatchLastPhoto?: () => void;
  onClose: () => void;
  /** Further actions, shown below the sources. */
  children?: ReactNode;
}

/** Stays open behind the system picker, to show its busy state or a denied permission. */
export function PhotoSourceSheet({
  target,
  onPick,
  onMatchLastPhoto,
  onClose,
  children,
}: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const pickPhotos = usePickPhotos((result) => {
    if (result.status === 'picked') {
      onClose();
      onPick(result.photos);
    }
  });
  const deniedSource =
    pickPhotos.data?.status === 'denied' ? pickPhotos.variables?.source : undefined;

  return (
    <Sheet title={t('photos.add')} onClose={onClose}>
      {deniedSource && (
        <Notice
          icon="lock-outline"
          tone="warning"
          title={t(`photos.denied.${deniedSource}.title`)}
          message={t(`photos.denied.${deniedSource}.message`)}
        >
          <SystemSettingsButton />
        </Notice>
      )}
      {SOURCES.map(({ source, icon }) => (
        <Button
          key={source}
          variant={deniedSource && source !== deniedSource ? 'filled' : 'tinted'}
          icon={icon}
          label={t(`photos.sources.${source}`)}
          isDisabled={pickPhotos.isPending}
          isBusy={pickPhotos.isPending && pickPhotos.variables.source === source}
          onPress={() => pickPhotos.mutate({ source, target })}
        />
      ))}
      {onMatchLastPhoto && (
        <Button
          variant="tinted"
          icon="image-filter-center-focus"
          label={t('photoRound.matchLast')}
          isDisabled={pickPhotos.isPending}
          onPress={onMatchLastPhoto}
        />
      )}
      {children}
    </Sheet>
  );
}
