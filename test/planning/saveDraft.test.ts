import { draftOf, withChecklist, withFields } from '@/planning/editor/taskDraft';
import { saveDraft } from '@/planning/edits/saveDraft';
import { deleteTasks, updateTask } from '@/planning/edits/tasks';
import { aProject, aTask, anItem, edited } from '@/test/support/builders';

const project = aProject({
  tasks: [aTask({ name: 'Tiling' })],
  checklist: [anItem('Tiling', 'Buy', true), anItem('Tiling', 'Lay')],
});
const opened = draftOf(project, project.tasks[0]);

test('a field that changed elsewhere while the editor was open is kept', () => {
  const meanwhile = edited(project, updateTask('Tiling', { notes: 'Grey grout' }));

  const saved = edited(meanwhile, saveDraft(opened, withFields(opened, { name: 'Wall tiles' })));

  expect(saved.tasks[0]).toMatchObject({ name: 'Wall tiles', notes: 'Grey grout' });
});

test('a task that was deleted while the editor was open is saved whole', () => {
  const meanwhile = edited(project, deleteTasks(['Tiling']));

  const saved = edited(meanwhile, saveDraft(opened, withFields(opened, { notes: 'Grey grout' })));

  expect(saved).toMatchObject({
    tasks: [{ notes: 'Grey grout' }],
    checklist: [{ text: 'Buy' }, { text: 'Lay' }],
    tombstones: [],
  });
});

test('checking an item does not count as an edit of its task', () => {
  const checked = withChecklist(
    opened,
    opened.checklist.map((item) => ({ ...item, checked: true })),
  );

  const saved = edited(project, saveDraft(opened, checked));

  expect(saved.tasks[0]).toMatchObject({ done: true, stamps: project.tasks[0].stamps });
});

test('removing the last item keeps the progress', () => {
  expect(edited(project, saveDraft(opened, withChecklist(opened, []))).tasks[0].progress).toBe(50);
});

test('saving an untouched draft changes nothing', () => {
  expect(edited(project, saveDraft(opened, opened))).toBe(project);
});
