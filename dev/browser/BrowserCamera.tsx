import { Asset } from 'expo-asset';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
} from 'react';
import type { CameraProps } from '../../src/components/photos/camera/Camera';
import { DEMO_IMAGES } from '../scenarios/demoImages';
import { loadDevOptions } from './devOptions';

const PICTURE_WIDTH = 900;
const PICTURE_HEIGHT = 1200;
/** The scene differs slightly from the last photo, as a hand-held shot would. */
const SCENE_SIZE = PICTURE_HEIGHT * 1.08;
const SCENE_ROTATION = 0.04;

function subscribeToDocument(onChange: () => void): () => void {
  const observer = new MutationObserver(onChange);
  observer.observe(document.body, { subtree: true, childList: true, characterData: true });
  return () => observer.disconnect();
}

function readPlantName(): string {
  return document.querySelector('[data-testid="named-plant"]')?.textContent ?? '';
}

/** Returns the latest demo image of the plant's genus, or else one that its name determines. */
function getSceneUri(plantName: string): string {
  const scenes = Object.entries(DEMO_IMAGES);
  const genusScene = scenes.find(([genus]) => plantName.toLowerCase().startsWith(genus));
  const [, images = []] = genusScene ?? scenes[plantName.length % scenes.length] ?? [];
  return Asset.fromModule(images.at(-1)).uri;
}

function drawScene(canvas: HTMLCanvasElement, image: HTMLImageElement): void {
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.resetTransform();
  context.translate(PICTURE_WIDTH / 2, PICTURE_HEIGHT / 2);
  context.rotate(SCENE_ROTATION);
  context.drawImage(image, -SCENE_SIZE / 2, -SCENE_SIZE / 2, SCENE_SIZE, SCENE_SIZE);
}

/** Shows a demo image of the plant that the screen names, so that the preview needs no webcam. */
export function BrowserCamera({ ref, onReady, onError }: CameraProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const sceneUri = getSceneUri(useSyncExternalStore(subscribeToDocument, readPlantName));

  const showScene = useEffectEvent((image: HTMLImageElement) => {
    if (loadDevOptions().photoAccess === 'cameraBusy') {
      onError(new Error('The photoAccess option is "cameraBusy"'));
    } else if (canvasRef.current) {
      drawScene(canvasRef.current, image);
      onReady();
    }
  });

  useEffect(() => {
    const image = new Image();
    image.onload = () => showScene(image);
    image.src = sceneUri;
    return () => {
      image.onload = null;
    };
  }, [sceneUri]);

  useImperativeHandle(ref, () => ({
    takePicture: () =>
      new Promise((resolve) =>
        canvasRef.current?.toBlob(
          (blob) => resolve(URL.createObjectURL(blob as Blob)),
          'image/jpeg',
        ),
      ),
  }));

  return (
    <canvas
      ref={canvasRef}
      width={PICTURE_WIDTH}
      height={PICTURE_HEIGHT}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
