import type { CalendarDate } from '../calendar/calendarDate';
import type { CareType } from '../care/careLog';
import type { Plant } from '../plants/plant';
import { normalizeSearchText } from './searchText';

/** The note of a care log, or the caption of a photo. */
export interface HistoryNote {
  source: CareType | 'photo';
  date: CalendarDate;
  text: string;
}

export interface PlantHistory {
  notes: HistoryNote[];
  /** The normalized text of all `notes`, so that one scan rules a plant out. */
  searchText: string;
}

/** By plant id. */
export type HistoryIndex = ReadonlyMap<string, PlantHistory>;

/** The ASCII record separator. A note can contain line breaks. */
const NOTE_SEPARATOR = '\u001e';

export function createPlantHistory(notes: HistoryNote[]): PlantHistory {
  const joinedText = notes.map(({ text }) => text).join(NOTE_SEPARATOR);
  return { notes, searchText: normalizeSearchText(joinedText) };
}

export function listHistoryTexts(plants: Plant[], historyIndex: HistoryIndex): string[] {
  return plants.map(({ id }) => historyIndex.get(id)?.searchText ?? '');
}

function containsTerms(normalizedText: string, terms: string[]): boolean {
  return terms.every((term) => normalizedText.includes(term));
}

/** The terms must be in one note: "root" in one log and "rot" in another is not root rot. */
export function hasNoteWithTerms(searchText: string, terms: string[]): boolean {
  return searchText.split(NOTE_SEPARATOR).some((noteText) => containsTerms(noteText, terms));
}

/** Returns the latest note that contains all of the normalized `terms`. */
export function findLatestNote(notes: HistoryNote[], terms: string[]): HistoryNote | null {
  let latestNote: HistoryNote | null = null;
  for (const note of notes) {
    const isLater = latestNote === null || note.date > latestNote.date;
    if (isLater && containsTerms(normalizeSearchText(note.text), terms)) latestNote = note;
  }
  return latestNote;
}
