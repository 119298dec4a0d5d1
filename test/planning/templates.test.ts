import { TEMPLATES } from '@/constants/templates';
import { MOVING } from '@/constants/templates/moving';
import { WEBSITE } from '@/constants/templates/website';
import { EVERY_DAY } from '@/planning/calendar';
import { overallSpan } from '@/planning/days';
import { updateTask } from '@/planning/edits/tasks';
import { overrunDays } from '@/planning/gaps';
import { byId } from '@/planning/records';
import { projectFromTemplate } from '@/planning/templates';
import { aProject, datesOf, day, edited, newId, taskNamed } from '@/test/support/builders';
import type { Template, TemplateAnchor } from '@/types/template.types';

const SATURDAY = day('2027-06-12');

function build(template: Template, edge: TemplateAnchor['edge'] = 'start', base = aProject()) {
  return projectFromTemplate(template, { edge, day: SATURDAY }, base, newId);
}

describe.each(TEMPLATES)('$name', (template) => {
  test('has 15 to 30 differently named tasks', () => {
    const { tasks } = build(template);

    expect(new Set(tasks.map(({ name }) => name)).size).toBe(tasks.length);
    expect(tasks.length).toBeGreaterThanOrEqual(15);
    expect(tasks.length).toBeLessThanOrEqual(30);
  });

  test('has several milestones and checklists', () => {
    const { tasks, checklist } = build(template);

    expect(tasks.filter(({ isMilestone }) => isMilestone).length).toBeGreaterThan(1);
    expect(new Set(checklist.map(({ taskId }) => taskId)).size).toBeGreaterThan(1);
  });

  test('gives each phase a colour of its own', () => {
    const { tasks, phases } = build(template);

    expect([...new Set(tasks.map(({ phaseId }) => phaseId))]).toEqual(phases.map(({ id }) => id));
    expect(new Set(tasks.map(({ colour }) => colour)).size).toBe(phases.length);
  });

  test('starts on a start anchor', () => {
    expect(overallSpan(build(template).tasks)?.start).toBe(SATURDAY);
  });

  test('violates no link', () => {
    const project = build(template, 'end');
    const tasks = byId(project.tasks);

    const overruns = project.dependencies.map(({ fromTaskId, toTaskId, lagDays }) =>
      overrunDays(EVERY_DAY, tasks.get(fromTaskId)!, tasks.get(toTaskId)!, lagDays),
    );

    expect(new Set(overruns)).toEqual(new Set([0]));
  });
});

test('an end anchor is the big day, which is the only fixed task', () => {
  const tasks = TEMPLATES.flatMap((template) => build(template, 'end').tasks);

  expect(tasks.filter(({ isFixed }) => isFixed)).toMatchObject([
    { name: 'Event day', start: SATURDAY, end: SATURDAY },
    { name: 'Moving day', start: SATURDAY, end: SATURDAY },
    { name: 'Exam day', start: SATURDAY, end: SATURDAY },
  ]);
});

test('a plan with no big day ends on an end anchor', () => {
  expect(overallSpan(build(WEBSITE, 'end').tasks)?.end).toBe(SATURDAY);
});

test('late packing does not move the moving day', () => {
  const project = build(MOVING, 'end');
  const packing = taskNamed(project, 'Pack the kitchen');

  const late = edited(project, updateTask(packing.id, { end: day('2027-06-20') }));

  expect(datesOf(late, 'Moving day')).toEqual(['2027-06-12', '2027-06-12']);
});

test('the project keeps its id and settings', () => {
  const base = aProject({ name: 'To Leeds', settings: { weekStart: 0 } });

  expect(build(MOVING, 'start', base)).toMatchObject({ id: base.id, settings: base.settings });
});

test('two projects from one template share no id', () => {
  const records = [build(MOVING), build(MOVING)].flatMap((project) => [
    ...project.phases,
    ...project.tasks,
    ...project.dependencies,
    ...project.checklist,
  ]);

  expect(byId(records).size).toBe(records.length);
});
