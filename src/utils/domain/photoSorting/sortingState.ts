import { toggleSetValue } from '../../common/toggleSetValue';
import type { CalendarDate } from '../calendar/calendarDate';
import type { Plant } from '../plants/plant';
import type { SortingPhoto } from './libraryPhoto';

/** What one press of Undo takes back. */
export interface SortingStep {
  id: string;
  /** `null` for photos that were left out. */
  plant: Plant | null;
  photoUris: string[];
}

export interface SortingState {
  photos: SortingPhoto[];
  /** In the order of selection. */
  selectedUris: ReadonlySet<string>;
  /** The oldest first. */
  steps: SortingStep[];
  /** The assigned photos whose storing has finished. */
  storedUris: string[];
}

export type SortingAction =
  | { type: 'toggled'; uri: string }
  | { type: 'deselected' }
  | { type: 'dated'; takenAt: CalendarDate }
  | { type: 'stepAdded'; step: SortingStep }
  | { type: 'stored'; uri: string }
  | { type: 'unreadable'; uri: string }
  /** The step's photos that are not stored return to the grid. */
  | { type: 'storingEnded'; stepId: string }
  | { type: 'stepUndone'; stepId: string };

export function createSortingState(photos: SortingPhoto[]): SortingState {
  return { photos, selectedUris: new Set(), steps: [], storedUris: [] };
}

/** Drops the steps that keep no photo. */
function filterStepPhotos(
  steps: SortingStep[],
  shouldKeep: (uri: string, step: SortingStep) => boolean,
): SortingStep[] {
  return steps
    .map((step) => ({ ...step, photoUris: step.photoUris.filter((uri) => shouldKeep(uri, step)) }))
    .filter(({ photoUris }) => photoUris.length > 0);
}

/** Selects the step's photos, so that one tap gives them to the right plant. */
function undoStep(state: SortingState, stepId: string): SortingState {
  const returnedUris = new Set(state.steps.find(({ id }) => id === stepId)?.photoUris);
  return {
    ...state,
    selectedUris: returnedUris,
    steps: state.steps.filter(({ id }) => id !== stepId),
    storedUris: state.storedUris.filter((uri) => !returnedUris.has(uri)),
  };
}

export function reduceSortingState(state: SortingState, action: SortingAction): SortingState {
  const { photos, selectedUris, steps, storedUris } = state;
  switch (action.type) {
    case 'toggled':
      return { ...state, selectedUris: toggleSetValue(selectedUris, action.uri) };
    case 'deselected':
      return { ...state, selectedUris: new Set() };
    case 'dated':
      return {
        ...state,
        photos: photos.map((photo) =>
          selectedUris.has(photo.uri) ? { ...photo, takenAt: action.takenAt } : photo,
        ),
      };
    case 'stepAdded':
      return { ...state, selectedUris: new Set(), steps: [...steps, action.step] };
    case 'stored':
      return { ...state, storedUris: [...storedUris, action.uri] };
    case 'unreadable':
      return {
        ...state,
        photos: photos.filter(({ uri }) => uri !== action.uri),
        steps: filterStepPhotos(steps, (uri) => uri !== action.uri),
      };
    case 'storingEnded':
      return {
        ...state,
        steps: filterStepPhotos(
          steps,
          (uri, step) => step.id !== action.stepId || storedUris.includes(uri),
        ),
      };
    case 'stepUndone':
      return undoStep(state, action.stepId);
  }
}

export function listUnsortedPhotos(photos: SortingPhoto[], steps: SortingStep[]): SortingPhoto[] {
  const sortedUris = new Set(steps.flatMap(({ photoUris }) => photoUris));
  return photos.filter(({ uri }) => !sortedUris.has(uri));
}

export function countStepPhotos(steps: SortingStep[]): number {
  return steps.reduce((count, { photoUris }) => count + photoUris.length, 0);
}
