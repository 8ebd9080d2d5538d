import fc from 'fast-check';
import { completeLoad, INITIAL_PLAYBACK_STATE, listLayers, seekToPhoto } from './playback';

/** A number seeks to that index among 200 photos. */
const eventsArbitrary = fc.array(fc.oneof(fc.constant('load'), fc.nat(199)), { size: 'medium' });

function applyEvents(events) {
  return events.reduce(
    (state, event) =>
      event === 'load'
        ? completeLoad(state, state.loadingLayer?.id ?? 0)
        : seekToPhoto(state, event),
    INITIAL_PLAYBACK_STATE,
  );
}

function listMountedIndexes(state) {
  return listLayers(state).map(({ photoIndex }) => photoIndex);
}

it('mounts only the last three of 200 played photos', () => {
  const events = Array.from({ length: 199 }, (_, index) => ['load', index + 1]).flat();

  expect(listMountedIndexes(applyEvents(events))).toEqual([197, 198, 199]);
});

it('keeps a photo visible until the next one has loaded', () => {
  expect(applyEvents(['load', 1]).visibleLayer.photoIndex).toBe(0);
});

it('skips the photos that a seek passes during a load', () => {
  expect(listMountedIndexes(applyEvents(['load', 1, 2, 3, 4, 'load']))).toEqual([0, 1, 4]);
});

it('ignores a repeated load event of the visible photo', () => {
  const state = applyEvents(['load', 1]);

  expect(completeLoad(state, state.visibleLayer.id)).toBe(state);
});

it('shows the target of the last seek after at most two loads', () => {
  fc.assert(
    fc.property(eventsArbitrary, fc.nat(199), (events, targetIndex) => {
      const state = applyEvents([...events, targetIndex, 'load', 'load']);

      expect(state.visibleLayer.photoIndex).toBe(targetIndex);
    }),
  );
});
