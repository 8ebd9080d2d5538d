export interface Reminder {
  /** Derived from the plant id or the date, so that scheduling again replaces the request. */
  id: string;
  /** `null` for a summary of waterings or of follow-ups. */
  plantId: string | null;
  title: string;
  /** Empty except in a summary. */
  body: string;
  fireAt: Date;
}

export function createPlantReminder(plantId: string, title: string, fireAt: Date): Reminder {
  return { id: `plant-${plantId}`, plantId, title, body: '', fireAt };
}
