import { createPlantReminder, type Reminder } from '../src/utils/domain/care/reminder';
import type { Clock } from '../src/utils/services/Clock';
import type { ReminderPermission, Reminders, ReminderTap } from '../src/utils/services/Reminders';

/** iOS silently drops pending requests past this count. */
const PENDING_REQUEST_LIMIT = 64;

export class FakeReminders implements Reminders {
  permissionState: ReminderPermission = 'granted';
  /** The result of the system permission prompt. */
  promptResult: ReminderPermission = 'granted';
  channelName: string | null = null;
  /** Reported to each new subscriber, like the tap that launched the app. */
  launchTap: ReminderTap | null = null;
  private readonly remindersById = new Map<string, Reminder>();
  private remindersWithoutAlarm = new Set<Reminder>();
  private readonly tapListeners = new Set<(tap: ReminderTap) => void>();

  constructor(private readonly clock: Clock) {}

  /** The notifications that will fire. */
  get scheduled(): Reminder[] {
    return [...this.remindersById.values()].filter(
      (reminder) => !this.remindersWithoutAlarm.has(reminder),
    );
  }

  /** Android cancels the alarms of a force-stopped app, but still lists their requests. */
  simulateForceStop(): void {
    this.remindersWithoutAlarm = new Set(this.remindersById.values());
  }

  async configureChannel(name: string): Promise<void> {
    this.channelName = name;
  }

  async permission(): Promise<ReminderPermission> {
    return this.permissionState;
  }

  async requestPermission(): Promise<ReminderPermission> {
    if (this.permissionState === 'undetermined') {
      this.permissionState = this.promptResult;
    }
    return this.permissionState;
  }

  async schedule(plantId: string, title: string, fireAt: Date): Promise<string | null> {
    return this.addReminder(createPlantReminder(plantId, title, fireAt));
  }

  async scheduleSummary(
    id: string,
    title: string,
    body: string,
    fireAt: Date,
  ): Promise<string | null> {
    return this.addReminder({ id, plantId: null, title, body, fireAt });
  }

  async cancel(id: string): Promise<void> {
    this.remindersById.delete(id);
  }

  async listScheduled(): Promise<Reminder[]> {
    return [...this.remindersById.values()];
  }

  subscribeToTaps(listener: (tap: ReminderTap) => void): () => void {
    this.tapListeners.add(listener);
    if (this.launchTap) listener(this.launchTap);
    return () => this.tapListeners.delete(listener);
  }

  emitTap(tap: ReminderTap): void {
    this.tapListeners.forEach((listener) => listener(tap));
  }

  private addReminder(reminder: Reminder): string | null {
    if (this.permissionState !== 'granted' || reminder.fireAt <= this.clock.getNow()) {
      return null;
    }
    if (this.remindersById.has(reminder.id) || this.remindersById.size < PENDING_REQUEST_LIMIT) {
      this.remindersById.set(reminder.id, reminder);
    }
    return reminder.id;
  }
}
