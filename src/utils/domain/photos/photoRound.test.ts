import fc from 'fast-check';
import { createRoundState, getCurrentStep, reduceRound } from './photoRound';

const PLANT_IDS = ['a', 'b', 'c', 'd'];

const completeStep = (plantId) => ({ type: 'completeStep', plantId });
const openStep = (plantId, mode = 'camera') => ({ type: 'openStep', step: { plantId, mode } });

function getStepAfter(actions, existingIds = PLANT_IDS) {
  const state = actions.reduce(reduceRound, createRoundState(PLANT_IDS));
  return getCurrentStep(state, new Set(existingIds));
}

it.each([
  ['moves on after a step', [completeStep('a')], 'b'],
  ['stays after a failed capture', [{ type: 'startCapture' }, { type: 'failCapture' }], 'a'],
  ['continues from a plant that was opened out of order', [openStep('c'), completeStep('c')], 'd'],
  ['wraps around to the plants that were passed over', [openStep('d'), completeStep('d')], 'a'],
  [
    'returns to its position after a retake',
    [completeStep('a'), openStep('c'), openStep('a'), completeStep('a')],
    'c',
  ],
  [
    'delays the overview during a capture',
    [{ type: 'startCapture' }, { type: 'openOverview' }],
    'a',
  ],
])('%s', (_, actions, expectedId) => {
  expect(getStepAfter(actions)).toEqual({ plantId: expectedId, mode: 'camera' });
});

it('shows a delayed overview once the capture has ended', () => {
  const actions = [{ type: 'startCapture' }, { type: 'openOverview' }, completeStep('a')];

  expect(getStepAfter(actions)).toBeNull();
});

it('passes over a deleted plant', () => {
  expect(getStepAfter([completeStep('a')], ['a', 'c', 'd']).plantId).toBe('c');
});

it('leaves the review of a deleted plant', () => {
  const actions = [completeStep('a'), openStep('a', 'review')];

  expect(getStepAfter(actions, ['b'])).toEqual({ plantId: 'b', mode: 'camera' });
});

it('ends only after every plant was visited, whichever plants are opened', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...PLANT_IDS)), (openedIds) => {
      const actions = openedIds.flatMap((id) => [openStep(id), completeStep(id)]);
      for (let step = getStepAfter(actions); step; step = getStepAfter(actions)) {
        actions.push(completeStep(step.plantId));
      }

      expect(new Set(actions.flatMap(({ plantId }) => plantId ?? []))).toEqual(new Set(PLANT_IDS));
    }),
  );
});
