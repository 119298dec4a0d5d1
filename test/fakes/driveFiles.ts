import { DriveError } from '@/services/drive/driveError';
import type {
  DriveAccount,
  DriveClient,
  DriveFile,
  NewDriveFile,
  Participant,
} from '@/types/drive.types';

interface StoredFile extends NewDriveFile {
  text: string;
  writes: number;
  modifiedAt: number;
  isTrashed: boolean;
  /** By address. A file also has the roles of its folder. */
  roles: Map<string, Participant['role']>;
  /** Who created or picked it. Being shared is not enough, and neither is picking its folder. */
  pickedBy: Set<string>;
}

/** Drive's own side: the files, and who may do what with them under the `drive.file` scope. */
export function createDriveFiles(accounts: readonly DriveAccount[]) {
  const files = new Map<string, StoredFile>();
  // A preview that is reloaded forgets the files while its projects still hold their ids.
  let lastId = Date.now();

  const accountOf = (email: string) => accounts.find((account) => account.email === email);
  const folderOf = (file: StoredFile) => files.get(file.parentId ?? '');
  const rolesOn = (file: StoredFile) => new Map([...(folderOf(file)?.roles ?? []), ...file.roles]);

  function pick(email: string, fileIds: string[]) {
    for (const id of fileIds) {
      const file = files.get(id);
      if (file && rolesOn(file).has(email)) file.pickedBy.add(email);
    }
  }

  function clientFor(email: string): DriveClient {
    const canReach = (file: StoredFile) => file.pickedBy.has(email) && rolesOn(file).has(email);

    function describe(file: StoredFile): DriveFile {
      const role = rolesOn(file).get(email);
      return {
        id: file.id,
        name: file.name,
        revision: String(file.writes),
        modifiedAt: file.modifiedAt,
        isEmpty: file.text === '',
        isTrashed: file.isTrashed || folderOf(file)?.isTrashed === true,
        isMine: role === 'owner',
        canEdit: role !== 'viewer',
        properties: file.properties ?? {},
      };
    }

    function open(fileId: string, right?: 'canEdit' | 'isMine'): StoredFile {
      const file = files.get(fileId);
      if (!file || !canReach(file)) throw new DriveError('notFound');
      if (right && !describe(file)[right]) throw new DriveError('readOnly');
      return file;
    }

    return {
      whoAmI: async () => ({ ...accountOf(email)! }),
      reserveIds: async (count) => Array.from({ length: count }, () => `file-${++lastId}`),
      inspect: async (fileId) => describe(open(fileId)),
      download: async (fileId) => open(fileId).text,

      async create(file) {
        if (files.has(file.id)) return;
        if (file.parentId) open(file.parentId, 'canEdit');
        files.set(file.id, {
          ...file,
          text: '',
          writes: 0,
          modifiedAt: Date.now(),
          isTrashed: false,
          roles: new Map([[email, 'owner']]),
          pickedBy: new Set([email]),
        });
      },

      async upload(fileId, text) {
        const file = Object.assign(open(fileId, 'canEdit'), { text, modifiedAt: Date.now() });
        return String(++file.writes);
      },

      async list(key, value) {
        const reachable = [...files.values()].filter(canReach).map(describe);
        return reachable.filter((file) => !file.isTrashed && file.properties[key] === value);
      },

      async trash(fileId) {
        open(fileId, 'isMine').isTrashed = true;
      },

      async invite(fileId, guest) {
        const { roles } = open(fileId, 'canEdit');
        if (!accountOf(guest)) throw new DriveError('inviteRefused');
        if (roles.get(guest) !== 'owner') roles.set(guest, 'editor');
      },

      participants: async (fileId) =>
        [...rolesOn(open(fileId))].map(([address, role]) => ({
          ...accountOf(address)!,
          permissionId: address,
          role,
        })),

      async removeParticipant(fileId, permissionId) {
        if (!open(fileId, 'canEdit').roles.delete(permissionId)) throw new DriveError('notFound');
      },
    };
  }

  return { files, pick, clientFor };
}
