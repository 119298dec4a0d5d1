import { readEnvelope } from '@/formats/envelope/read';
import { writeEnvelope } from '@/formats/envelope/write';
import { applyEdit } from '@/planning/applyEdit';
import { schedulingCalendar } from '@/planning/dates/calendar';
import { dragSpan } from '@/planning/dates/snapping';
import { updateTask } from '@/planning/edits/tasks';
import { PLAN_TAG } from '@/stores/sync/sharing';
import type { FakeDrive } from '@/test/fakes/drive';
import type { Device } from '@/types/device.types';
import type { DriveAccount, DriveClient } from '@/types/drive.types';

type Tools = Pick<Device, 'now' | 'newId'>;

async function lengthenFirstTask(
  client: DriveClient,
  fileId: string,
  other: DriveAccount,
  { now, newId }: Tools,
) {
  const { project } = readEnvelope(await client.download(fileId));
  const task = project.tasks.find(({ isMilestone }) => !isMilestone);
  if (!task) return [];

  const calendar = schedulingCalendar(project.settings, []);
  const edit = updateTask(task.id, dragSpan(task, 'end', 2, calendar));
  const context = {
    calendar,
    calendarFor: () => calendar,
    newId,
    now: now(),
    deviceId: other.email,
  };
  const outcome = applyEdit(project, edit, context);
  await client.upload(fileId, writeEnvelope(outcome.project, 'drive'));
  return [`"${task.name}"`];
}

/**
 * The second login lengthens the first task of each project that it was invited to. Gives a
 * sentence for the dev panel. Editing that task offline beforehand makes a conflict.
 */
export async function editAsOtherParticipant(fake: FakeDrive, device: Tools): Promise<string> {
  const other = fake.accounts[1];
  const { client, pickFiles } = fake.connect(other.email);
  await pickFiles([...fake.files.keys()], other.email);

  const names: string[] = [];
  for (const { id } of await client.list(PLAN_TAG.key, PLAN_TAG.value)) {
    names.push(...(await lengthenFirstTask(client, id, other, device)));
  }
  if (names.length === 0) return `Share a project that has a task, and invite ${other.email}.`;
  return `${other.name} lengthened ${names.join(', ')}.`;
}
