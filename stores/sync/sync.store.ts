import { createStore } from 'zustand/vanilla';

import { PlanError } from '@/planning/planError';
import { DriveError } from '@/services/drive/driveError';
import { createAccount } from '@/stores/sync/account';
import type { SyncContext } from '@/stores/sync/context';
import { createJoining, type DriveProject, type JoinResult } from '@/stores/sync/joining';
import { createParticipants } from '@/stores/sync/participants';
import { createScheduler } from '@/stores/sync/scheduler';
import { sharedProject } from '@/stores/sync/sharedProject';
import { createSharing, type StopResult } from '@/stores/sync/sharing';
import { IDLE, type SyncActivity } from '@/stores/sync/status';
import { watchForSync } from '@/stores/sync/watchForSync';
import type { DriveAccount, LeavingRisk, Participant, SharedFiles } from '@/types/drive.types';
import type { Project } from '@/types/project.types';

/**
 * An action fails only with a `PlanError`. One that may open Google's pages gives false or null
 * when the user backs out.
 */
interface SyncStoreState {
  account: DriveAccount | null;
  /** By project id, for `syncStatusOf`. */
  activity: Record<string, SyncActivity | undefined>;
  /** Counts the image files that have arrived, so that screens know to look for them again. */
  imagesArrived: number;
  openProjectId: string | null;

  /** Also the way to change account. */
  signIn(): Promise<boolean>;
  signOut(): Promise<void>;
  share(projectId: string): Promise<boolean>;
  /** As of the last sync. */
  risksOfLeaving(project: Project): LeavingRisk[];
  /**
   * The owner ends it for everyone, and a participant for this device. Local copies stay. It syncs
   * first, and stays shared if that shows a risk that the user has not accepted.
   */
  stopSharing(projectId: string, accepted?: LeavingRisk[]): Promise<StopResult>;
  /** Keeps a local copy without asking Drive anything, for when Drive cannot be reached. */
  stopSyncingHere(projectId: string): Promise<void>;
  participants(projectId: string): Promise<Participant[]>;
  invite(projectId: string, email: string): Promise<Participant[]>;
  removeParticipant(projectId: string, permissionId: string): Promise<Participant[]>;
  join(files: SharedFiles, options?: { combine: boolean }): Promise<JoinResult>;
  listDriveProjects(): Promise<DriveProject[] | null>;
  /** Has the user select the project's files in Google's picker, which lets the app open them. */
  pickAgain(projectId: string): Promise<boolean>;
  /** Neither of these fails: trouble shows in the project's status. */
  syncNow(projectId: string): Promise<void>;
  syncAll(): Promise<void>;
  setOpenProject(projectId: string | null): void;
  /** Syncs whenever it is due, until the returned function is called. */
  watch(): () => void;
}

export function createSyncStore(context: SyncContext) {
  const { projects } = context;

  return createStore<SyncStoreState>((set, get) => {
    const account = createAccount(context, (signedIn) => set({ account: signedIn }));
    const scheduler = createScheduler(context, account, {
      onActivity(projectId, fields) {
        const { activity } = get();
        set({
          activity: { ...activity, [projectId]: { ...IDLE, ...activity[projectId], ...fields } },
        });
      },
      onImageArrived: () => set({ imagesArrived: get().imagesArrived + 1 }),
    });
    const sharing = createSharing(context, account, scheduler);
    const participants = createParticipants(context, account, scheduler);
    const joining = createJoining(context, account, scheduler);

    /** Turns any failure into a `PlanError`, and syncs every project if the account has changed. */
    function action<Inputs extends unknown[], Result>(
      work: (...inputs: Inputs) => Promise<Result>,
    ) {
      return async (...inputs: Inputs) => {
        const before = await account.current();
        try {
          return await account.forgetIfRefused(() => work(...inputs));
        } catch (error) {
          throw error instanceof PlanError ? error : new DriveError('failed', { cause: error });
        } finally {
          if (get().account !== before) void scheduler.syncAll();
        }
      };
    }

    return {
      account: null,
      activity: {},
      imagesArrived: 0,
      openProjectId: null,

      signIn: action(async () => (await account.signIn()) !== null),
      signOut: action(account.signOut),
      share: action(sharing.share),
      risksOfLeaving: (project) =>
        sharing.risksOfLeaving(project, get().activity[project.id]?.problem ?? null),
      stopSharing: action(sharing.stopSharing),
      stopSyncingHere: action(sharing.stopSyncingHere),
      participants: action(participants.list),
      invite: action(participants.invite),
      removeParticipant: action(participants.remove),
      join: action(joining.join),
      listDriveProjects: action(joining.listDriveProjects),
      pickAgain: action(async (projectId: string) => {
        const drive = sharedProject(projects, projectId).drive();
        return (await account.pickFiles(drive, drive.email)) !== null;
      }),
      syncNow: async (projectId) => void (await scheduler.sync(projectId)),
      syncAll: scheduler.syncAll,

      setOpenProject(openProjectId) {
        set({ openProjectId });
        if (openProjectId) void scheduler.sync(openProjectId);
      },

      watch() {
        void account.current();
        return watchForSync(context, scheduler, get);
      },
    };
  });
}
