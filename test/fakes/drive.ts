import { DriveError } from '@/services/drive/driveError';
import { createDriveFiles } from '@/test/fakes/driveFiles';
import type { Drive, DriveAccount, DriveClient, DriveFailure } from '@/types/drive.types';

type Call = keyof DriveClient;

/** Stands between a phone and Drive, to delay a request, fail it, or lose its reply. */
export type Interceptor = <T>(call: Call, perform: () => Promise<T>) => Promise<T>;

interface Controls {
  /** The account that the user chooses on Google's page. Null backs out. */
  chooses: string | null;
  /** How many of the files that the picker offers the user selects. */
  picks: number;
  /** Setting this to null is what a revoked token looks like. */
  signedInAs: string | null;
  /** Every request fails this way while it is set, as with `offline`. */
  failure: DriveFailure | null;
  intercept: Interceptor | null;
}

export type FakeDrive = ReturnType<typeof createFakeDrive>;

/** Google Drive in memory. Each phone gets a connection of its own. */
export function createFakeDrive(accounts: readonly DriveAccount[]) {
  const { files, pick, clientFor } = createDriveFiles(accounts);

  function connect(email = accounts[0].email) {
    const requests: Call[] = [];
    const controls: Controls = {
      chooses: email,
      picks: Infinity,
      signedInAs: null,
      failure: null,
      intercept: null,
    };

    function send<T>(call: Call, request: (client: DriveClient) => Promise<T>): Promise<T> {
      async function perform() {
        if (controls.failure) throw new DriveError(controls.failure);
        if (!controls.signedInAs) throw new DriveError('signedOut');
        return request(clientFor(controls.signedInAs));
      }
      requests.push(call);
      return controls.intercept ? controls.intercept(call, perform) : perform();
    }

    async function signIn() {
      controls.signedInAs = controls.chooses ?? controls.signedInAs;
      return controls.chooses !== null;
    }

    const drive: Drive = {
      signIn,
      pickFiles(fileIds) {
        if (controls.chooses) pick(controls.chooses, fileIds.slice(0, controls.picks));
        return signIn();
      },
      async signOut() {
        controls.signedInAs = null;
      },
      client: {
        whoAmI: () => send('whoAmI', (client) => client.whoAmI()),
        reserveIds: (count) => send('reserveIds', (client) => client.reserveIds(count)),
        create: (file) => send('create', (client) => client.create(file)),
        inspect: (id) => send('inspect', (client) => client.inspect(id)),
        download: (id) => send('download', (client) => client.download(id)),
        upload: (id, text) => send('upload', (client) => client.upload(id, text)),
        list: (key, value) => send('list', (client) => client.list(key, value)),
        trash: (id) => send('trash', (client) => client.trash(id)),
        invite: (...inputs) => send('invite', (client) => client.invite(...inputs)),
        participants: (id) => send('participants', (client) => client.participants(id)),
        removeParticipant: (...inputs) =>
          send('removeParticipant', (client) => client.removeParticipant(...inputs)),
      },
    };
    return { ...drive, controls, requests };
  }

  return { accounts, files, connect };
}
