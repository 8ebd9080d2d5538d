export interface RoundStep {
  plantId: string;
  /** `review` shows the plant's new photo in place of the camera. */
  mode: 'camera' | 'review';
}

export interface RoundState {
  /** Fixed at the start, so it can name plants that have since been deleted. */
  plantIds: string[];
  /** The round continues with the first unvisited plant at or after this index, and wraps around. */
  cursorIndex: number;
  /** The plants that were photographed or skipped. */
  visitedIds: ReadonlySet<string>;
  /** A step for a visited plant. It leaves `cursorIndex` unchanged. */
  repeatedStep: RoundStep | null;
  isOverviewOpen: boolean;
  isCapturing: boolean;
}

export type RoundAction =
  | { type: 'startCapture' | 'failCapture' | 'openOverview' | 'closeOverview' }
  | { type: 'completeStep'; plantId: string }
  | { type: 'openStep'; step: RoundStep };

export function createRoundState(plantIds: string[]): RoundState {
  return {
    plantIds,
    cursorIndex: 0,
    visitedIds: new Set(),
    repeatedStep: null,
    isOverviewOpen: false,
    isCapturing: false,
  };
}

function openStep(state: RoundState, step: RoundStep): RoundState {
  return state.visitedIds.has(step.plantId)
    ? { ...state, repeatedStep: step }
    : { ...state, repeatedStep: null, cursorIndex: state.plantIds.indexOf(step.plantId) };
}

export function reduceRound(state: RoundState, action: RoundAction): RoundState {
  switch (action.type) {
    case 'startCapture':
      return { ...state, isCapturing: true };
    case 'failCapture':
      return { ...state, isCapturing: false };
    case 'completeStep': {
      const visitedIds = new Set(state.visitedIds).add(action.plantId);
      return { ...state, visitedIds, repeatedStep: null, isCapturing: false };
    }
    case 'openStep':
      return { ...openStep(state, action.step), isOverviewOpen: false };
    case 'openOverview':
      return { ...state, isOverviewOpen: true };
    case 'closeOverview':
      return { ...state, isOverviewOpen: false, repeatedStep: null };
  }
}

/** Returns the plants in the order in which the round will name them. */
export function listUnvisitedIds({
  plantIds,
  cursorIndex,
  visitedIds,
}: Pick<RoundState, 'plantIds' | 'cursorIndex' | 'visitedIds'>): string[] {
  const rotatedIds = [...plantIds.slice(cursorIndex), ...plantIds.slice(0, cursorIndex)];
  return rotatedIds.filter((id) => !visitedIds.has(id));
}

/** Returns `null` when the overview is shown. */
export function getCurrentStep(
  state: RoundState,
  existingIds: Pick<ReadonlySet<string>, 'has'>,
): RoundStep | null {
  const { isOverviewOpen, isCapturing, repeatedStep } = state;
  // Unmounting the camera would lose the picture that it is taking.
  if (isOverviewOpen && !isCapturing) return null;
  if (repeatedStep && existingIds.has(repeatedStep.plantId)) return repeatedStep;
  const plantId = listUnvisitedIds(state).find((id) => existingIds.has(id));
  return plantId === undefined ? null : { plantId, mode: 'camera' };
}
