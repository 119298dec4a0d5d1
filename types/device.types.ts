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
  /** In base64. The system works it out, since JavaScript would take seconds over a few photos. */
  sha256(bytes: Uint8Array): Promise<string>;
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
