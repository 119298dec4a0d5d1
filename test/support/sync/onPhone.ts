import { draftOf } from '@/planning/editor/taskDraft';
import { restoreConflict } from '@/planning/edits/conflicts';
import { updateTask } from '@/planning/edits/tasks';
import { ZOE, aGuest, twoPhones, type Phone } from '@/test/support/sync/phones';

export async function threePhones() {
  const { world, x, y } = await twoPhones();
  return { x, y, z: await aGuest(world, x, ZOE) };
}

export const taskOn = (phone: Phone, id: string) =>
  phone.project().tasks.find((task) => task.id === id)!;
export const editorOn = (phone: Phone, id: string) => draftOf(phone.project(), taskOn(phone, id));
export const restoreOn = (phone: Phone) =>
  phone.edit(restoreConflict(phone.project().conflicts[0]));
export const noteOnA = (notes: string) => updateTask('A', { notes });
export const arrowsOn = (phone: Phone) =>
  phone.project().dependencies.map(({ fromTaskId, toTaskId }) => `${fromTaskId}>${toTaskId}`);
