import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useCameraPermission } from '../../../hooks/photos/photoRound/useCameraPermission';
import { useCameraStatus } from '../../../hooks/photos/photoRound/useCameraStatus';
import { useLastPhoto } from '../../../hooks/photos/photoRound/useLastPhoto';
import type { PhotoRound } from '../../../hooks/photos/photoRound/usePhotoRound';
import { useCameraOptionsStore } from '../../../hooks/stores/useCameraOptionsStore';
import { useBackButton } from '../../../hooks/ui/useBackButton';
import type { Plant } from '../../../utils/domain/plants/plant';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { StepProgress } from '../../ui/feedback/StepProgress';
import { IconButton } from '../../ui/IconButton';
import { KeepAwake } from '../../ui/KeepAwake';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { Camera, type CameraHandle } from '../camera/Camera';
import { CameraDeniedView, CameraFailedView } from '../camera/CameraProblems';
import { CameraControls } from './CameraControls';
import { PlantBanner } from './PlantBanner';
import { Viewfinder } from './Viewfinder';

interface CameraStepProps {
  title: string;
  round: PhotoRound;
  plant: Plant;
}

/** Stays mounted from one plant to the next, so that the camera keeps running. */
export function CameraStep({ title, round, plant }: CameraStepProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { permission, requestPermission } = useCameraPermission();
  const camera = useCameraStatus(permission === 'granted' && (isFocused || round.isCapturing));
  const cameraRef = useRef<CameraHandle>(null);
  const isFlashOn = useCameraOptionsStore((options) => options.isFlashOn);
  const lastPhoto = useLastPhoto(plant.id, round.shots);
  const reviewedShot =
    round.step?.mode === 'review' ? round.shotsByPlantId.get(plant.id) : undefined;
  const plantCount = round.plants.length;
  const position = t('photos.position', {
    current: round.plants.indexOf(plant) + 1,
    total: plantCount,
  });
  useBackButton(isFocused, round.closeCamera);

  function captureShot(): void {
    if (cameraRef.current) round.captureShot(plant.id, cameraRef.current.takePicture);
  }

  function renderBody(): ReactElement {
    if (permission === 'denied' || permission === 'blocked') {
      return <CameraDeniedView permission={permission} onRequest={requestPermission} />;
    }
    if (camera.status === 'failed') return <CameraFailedView onRetry={camera.restartCamera} />;
    return (
      <>
        <Viewfinder
          lastPhoto={lastPhoto}
          reviewedShot={reviewedShot}
          isCapturing={round.isCapturing}
          banner={
            <PlantBanner
              plant={plant}
              lastPhoto={lastPhoto}
              isRetake={!reviewedShot && round.shotsByPlantId.has(plant.id)}
              onPress={plantCount > 1 ? round.openOverview : undefined}
            />
          }
        >
          {camera.status !== 'off' && (
            <Camera
              ref={cameraRef}
              isFlashOn={isFlashOn}
              onReady={camera.handleReady}
              onError={camera.handleError}
            />
          )}
        </Viewfinder>
        <CameraControls
          round={round}
          plantId={plant.id}
          lastPhoto={lastPhoto}
          isReviewing={reviewedShot !== undefined}
          isCameraReady={camera.status === 'ready'}
          onCapture={captureShot}
        />
      </>
    );
  }

  return (
    <>
      {camera.status === 'ready' && <KeepAwake />}
      <ScreenHeader
        title={title}
        subtitle={plantCount > 1 ? joinDetails([position, plant.location]) : undefined}
        leading={<IconButton icon="close" label={t('common.close')} onPress={round.closeCamera} />}
        trailing={
          <IconButton
            icon={isFlashOn ? 'flash' : 'flash-off'}
            variant={isFlashOn ? 'filled' : 'muted'}
            label={isFlashOn ? t('photoRound.flashOff') : t('photoRound.flashOn')}
            isDisabled={camera.status !== 'ready'}
            isRepeatable
            onPress={() => useCameraOptionsStore.setState({ isFlashOn: !isFlashOn })}
          />
        }
      />
      {plantCount > 1 && (
        <StepProgress
          tone="primary"
          reachedCount={Math.min(plantCount, plantCount - round.remainingCount + 1)}
          stepCount={plantCount}
        />
      )}
      {renderBody()}
    </>
  );
}
