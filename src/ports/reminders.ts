export type ReminderPermission = 'granted' | 'denied' | 'unasked';

export interface Reminder {
  id: string;
  /** ISO time. */
  dueAt: string;
  title: string;
  body: string;
}

export interface RemindersPort {
  permission(): Promise<ReminderPermission>;
  /** `channelName` is how Android's settings list these reminders. */
  requestPermission(channelName: string): Promise<ReminderPermission>;
  /** False where the system may deliver late until the user allows exact alarms. */
  isExact(): Promise<boolean>;
  openSettings(page: 'notifications' | 'exact-alarms'): Promise<void>;
  scheduled(): Promise<Reminder[]>;
  /** Those that have been delivered and are still on show. */
  onShow(): Promise<Reminder[]>;
  /** Changes the words of one that is on show, without alerting again. */
  reword(reminder: Reminder): Promise<void>;
  /** Replaces any reminder with the same id. */
  schedule(reminder: Reminder, channelName: string): Promise<void>;
  /** Also clears it if it is already shown. An unknown id is no error. */
  cancel(id: string): Promise<void>;
  /** Cancels every pending reminder and clears those already shown. */
  clear(): Promise<void>;
  /** Also reports the tap that launched the app. */
  onOpen(listener: (id: string) => void): () => void;
}
