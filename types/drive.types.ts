export interface DriveAccount {
  email: string;
  name: string;
}

export interface Participant extends DriveAccount {
  permissionId: string;
  role: 'owner' | 'editor' | 'viewer';
}

/** The project file and the image pack. Their ids never change, so each is picked only once. */
export interface SharedFiles {
  fileId: string;
  packId: string;
}

export interface DriveFile {
  id: string;
  name: string;
  /** Changes with every write of the content. */
  revision: string | null;
  modifiedAt: number;
  isEmpty: boolean;
  isTrashed: boolean;
  isMine: boolean;
  canEdit: boolean;
  /** Visible only to this app. */
  properties: Record<string, string | undefined>;
}

export interface NewDriveFile {
  id: string;
  name: string;
  type: 'folder' | 'json';
  parentId?: string;
  properties?: Record<string, string>;
}

export type DriveFailure =
  | 'offline'
  | 'busy'
  | 'overQuota'
  | 'signedOut'
  | 'notPicked'
  | 'notFound'
  | 'readOnly'
  | 'full'
  | 'blocked'
  | 'notSetUp'
  | 'inviteRefused'
  | 'failed';

/** What a user is told before they stop sharing a project or delete a shared one. */
export type LeavingRisk = 'unsent' | 'unfetched' | 'othersKeepAccess';

/** Every call fails with a `DriveError`. */
export interface DriveClient {
  whoAmI(): Promise<DriveAccount>;
  reserveIds(count: number): Promise<string[]>;
  /** Creates an empty file under a reserved id, unless it is there already. */
  create(file: NewDriveFile): Promise<void>;
  inspect(fileId: string): Promise<DriveFile>;
  download(fileId: string): Promise<string>;
  /** Replaces the content, whatever it is by now, and gives the new revision. */
  upload(fileId: string, text: string): Promise<string>;
  /** The files outside the bin that have this property. */
  list(key: string, value: string): Promise<DriveFile[]>;
  trash(fileId: string): Promise<void>;
  invite(fileId: string, email: string, message: string): Promise<void>;
  participants(fileId: string): Promise<Participant[]>;
  removeParticipant(fileId: string, permissionId: string): Promise<void>;
}

/** `signIn` and `pickFiles` give false when the user backs out. Either may change the account. */
interface DriveSignIn {
  signIn(): Promise<boolean>;
  pickFiles(fileIds: string[], email: string): Promise<boolean>;
  signOut(): Promise<void>;
}

export interface Drive extends DriveSignIn {
  client: DriveClient;
}

export interface AccessTokens {
  current(): Promise<string>;
  /** For when Drive has refused the current one. */
  refresh(): Promise<string>;
}
