import type { PrintChoices } from '@/formats/pdf/options';
import { drawPicture } from '@/formats/pdf/picture';
import { aPhase, aProject, aTask } from '@/test/support/builders';
import { OPTIONS, numberedTasks, textsOn } from '@/test/support/drawings';
import type { Project } from '@/types/project.types';

const textsOf = (project: Project, choices: PrintChoices = {}) =>
  textsOn(drawPicture(project, { ...OPTIONS, ...choices }).drawing.svg);

const CREW = aProject({
  phases: [aPhase('Bathroom'), aPhase('Loft')],
  tasks: [
    aTask({ name: 'Pipes', people: ['Sam'], phaseId: 'Bathroom', end: '2027-05-05', notes: 'Key' }),
    aTask({ name: 'Tiles', people: ['Ana'], phaseId: 'Bathroom', start: '2027-08-02' }),
    aTask({ name: 'Stairs', phaseId: 'Loft' }),
  ],
});

test('a short picture spells out dates and people', () => {
  expect(textsOf(CREW)).toContain('3 May – 5 May · Sam');
});

test('a picture holds no notes', () => {
  expect(textsOf(CREW).join()).not.toContain('Key');
});

test("one person's picture has nothing of anyone else's tasks, phases or dates", () => {
  expect(textsOf(CREW, { person: 'Sam' }).join()).not.toMatch(/Tiles|Ana|Stairs|Loft|Aug/);
});

test("one person's picture names a task's phase beside its dates", () => {
  expect(textsOf(CREW, { person: 'Sam' }).slice(-2)).toEqual(['Pipes', '3 May – 5 May · Bathroom']);
});

test('a picture of a period counts the overdue tasks from before it', () => {
  const period = { start: OPTIONS.today, end: OPTIONS.today + 6 };

  expect(textsOf(aProject({ tasks: [aTask({ start: '2027-04-28' })] }), { period })).toContain(
    '1 earlier task is overdue.',
  );
});

test('a long plan is cut down to its phases, with their dates', () => {
  const names = ['Prepare', 'Fit', 'Finish'];
  const tasks = names.flatMap((name) => numberedTasks(30, name));

  const texts = textsOf(aProject({ phases: names.map((name) => aPhase(name)), tasks }));

  expect(texts.slice(-7)).toEqual([
    ...names.flatMap((name) => [name, '3 May']),
    '90 tasks, shown by phase',
  ]);
});

test('a long plan without phases is cut down to its nearest tasks', () => {
  const tasks = [aTask({ name: 'Party', start: '2028-01-03' }), ...numberedTasks(40)];

  expect(textsOf(aProject({ tasks })).filter((text) => /Party|nearest/.test(text))).toEqual([
    'The nearest 40 of 41 tasks',
  ]);
});

test('an empty picture says so', () => {
  expect(textsOf(aProject())).toContain('Nothing is planned.');
});
