/** One mounted photo. A photo that is shown again gets a new `id`. */
export interface PlaybackLayer {
  id: number;
  photoIndex: number;
}

/**
 * A photo fades in over the previous one once it has loaded. One photo loads at a time, so a fast
 * seek skips photos instead of decoding each.
 */
export interface PlaybackState {
  targetIndex: number;
  previousLayer: PlaybackLayer | null;
  visibleLayer: PlaybackLayer | null;
  loadingLayer: PlaybackLayer | null;
}

export const INITIAL_PLAYBACK_STATE: PlaybackState = {
  targetIndex: 0,
  previousLayer: null,
  visibleLayer: null,
  loadingLayer: { id: 0, photoIndex: 0 },
};

export function seekToPhoto(state: PlaybackState, targetIndex: number): PlaybackState {
  const { visibleLayer, loadingLayer } = state;
  if (loadingLayer || !visibleLayer || visibleLayer.photoIndex === targetIndex) {
    return { ...state, targetIndex };
  }
  return {
    ...state,
    targetIndex,
    loadingLayer: { id: visibleLayer.id + 1, photoIndex: targetIndex },
  };
}

/** Ignores a `layerId` that is not loading, because an image can report its load again. */
export function completeLoad(state: PlaybackState, layerId: number): PlaybackState {
  const { targetIndex, visibleLayer, loadingLayer } = state;
  if (loadingLayer?.id !== layerId) return state;
  return seekToPhoto(
    { targetIndex, previousLayer: visibleLayer, visibleLayer: loadingLayer, loadingLayer: null },
    targetIndex,
  );
}

/** Returns the mounted layers, bottom first. */
export function listLayers(state: PlaybackState): PlaybackLayer[] {
  return [state.previousLayer, state.visibleLayer, state.loadingLayer].filter(
    (layer) => layer !== null,
  );
}
