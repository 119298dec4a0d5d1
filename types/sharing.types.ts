import type { Day } from '@/types/calendar.types';
import type { Change } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import type { RecordKind, Stamped, Task } from '@/types/records.types';

export interface ReceivedPlan {
  /** With the sender's ids. An import gives it fresh ones. */
  project: Project;
  /** What had to be left out or changed, a sentence each. */
  notes: string[];
}

/** A `long` link is better sent as a file, and one that is `tooLong` has to be. */
export type LinkOffer = { fit: 'fine' | 'long'; link: string } | { fit: 'tooLong' };

export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface IncomingFile {
  /** Empty when the system does not tell it, as with Android's "Open with". */
  name: string;
  bytes: Uint8Array;
}

/** Pages as HTML, and the size of their paper in points. */
export interface Printout {
  html: string;
  width: number;
  height: number;
}

export interface Files {
  /** Settles alike whether the file was sent or the share sheet was closed. */
  share(file: OutgoingFile): Promise<void>;
  /** Opens the system's save dialog. Gives the name that was used, or null when cancelled. */
  save(file: OutgoingFile): Promise<string | null>;
  /** Null when cancelled. */
  pick(): Promise<{ name: string; url: string } | null>;
  /**
   * Reads a picked file or that of "Open with", once. One over its size limit is refused unread,
   * with a `PlanError`.
   */
  open(url: string): Promise<IncomingFile>;
}

export interface Printer {
  sharePdf(printout: Printout, fileName: string): Promise<void>;
  /** Closing the print dialog is not a failure. */
  print(printout: Printout, fileName: string): Promise<void>;
}

/** An SVG document, and its size in its own units. */
export interface Drawing {
  svg: string;
  width: number;
  height: number;
}

/** The part of react-native-svg's view that makes a PNG. */
interface DrawnView {
  toDataURL(onMade: (base64?: string) => void, size: { width: number; height: number }): void;
}

export interface Pictures {
  /** At least 1,080 pixels wide. The view must be showing the drawing. */
  makePng(drawing: Drawing, view: DrawnView): Promise<Uint8Array>;
}

/** Who an update goes to: a person's name, or undefined for everyone. */
export type Recipient = string | undefined;

export type SentTask = Pick<Task, 'id' | 'name' | 'start' | 'end' | 'done'>;

/** A recipient's tasks as they were last told of them. */
export interface SentUpdate {
  person?: Recipient;
  sentOn: Day;
  planEnd?: Day;
  tasks: SentTask[];
  /** The nearest task that there was no room to store. */
  firstLeftOut?: SentTask;
}

/** An update is stored under an id, since its recipient's name may change. */
export interface StoredUpdate extends SentUpdate {
  id: string;
}

export interface Renaming {
  from: string;
  to: string;
}

/** Each recipient's last update, and the renamings made on this device, by which they are found. */
export interface SentHistory {
  updates: StoredUpdate[];
  renamings: Renaming[];
}

export interface UnseenChange extends Partial<Change<Stamped>> {
  kind: RecordKind;
  id: string;
}

/** What others changed in a shared project since the user last looked. */
export interface UnseenChanges {
  changes: UnseenChange[];
  /** Whether there were more than could be kept. */
  hasMore: boolean;
}

/** A link arrives as a URL, and leaves in a text message. */
export interface Links {
  /** Reports each URL that opens the app, whole, to one listener. Returns a way to stop. */
  watch(listener: (url: string) => void): () => void;
  /** False when the share sheet was closed unused, which only iOS reports. */
  shareText(text: string): Promise<boolean>;
}

export interface Clipboard {
  /** Only on a tap, since iOS asks the user. Empty when they refuse. */
  read(): Promise<string>;
  write(text: string): Promise<void>;
}
