export type HapticCue = 'lift' | 'tick' | 'success';

export interface Device {
  /** Such as `en-GB`. */
  locale: string;
  /** Such as `GB`. */
  country: string | null;
  weekStart: 0 | 1;
  /** Null when the locale decides. */
  uses24HourClock: boolean | null;
  now(): number;
  newId(): string;
  haptic(cue: HapticCue): void;
  /** Reports each time that the app leaves or returns to the foreground. Returns a way to stop. */
  watchForeground(listener: (isForeground: boolean) => void): () => void;
}

export interface MomentPickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  onPick(value: Date): void;
  onClose(): void;
}
