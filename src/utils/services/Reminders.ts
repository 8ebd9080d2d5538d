import type { Reminder } from '../domain/care/reminder';

/** `denied` means that the system no longer shows its prompt, so only its settings can help. */
export type ReminderPermission = 'granted' | 'undetermined' | 'denied';

export interface ReminderTap {
  /** Unique per delivered notification. Android can report the same tap at a later launch. */
  deliveryId: string;
  /** `null` for a summary. */
  plantId: string | null;
}

export interface Reminders {
  /** Creates or renames the Android notification channel. Must precede `requestPermission`. */
  configureChannel(name: string): Promise<void>;
  permission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /**
   * Replaces the plant's notification and returns its id. Returns `null`, and schedules nothing,
   * without permission or when `fireAt` has passed.
   */
  schedule(plantId: string, title: string, fireAt: Date): Promise<string | null>;
  /** Like `schedule`, for the notification that covers all plants of one date. */
  scheduleSummary(id: string, title: string, body: string, fireAt: Date): Promise<string | null>;
  cancel(id: string): Promise<void>;
  listScheduled(): Promise<Reminder[]>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (tap: ReminderTap) => void): () => void;
}
