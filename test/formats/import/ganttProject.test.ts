import {
  dependenciesIn,
  phaseNamesOf,
  previewOf,
  scheduleOf,
} from '@/test/formats/import/previews';
import { day } from '@/test/support/builders';

const DIG = '<task id="0" name="Dig" start="2027-05-06" duration="3"/>';

function plan(tasks: string, { dates = '', worksWeekends = false } = {}) {
  return previewOf(`<project name="Barn" version="3.3">
    <calendars>
      <day-types>
        <default-week sun="1" mon="0" tue="0" wed="0" thu="0" fri="0" sat="1"/>
        <only-show-weekends value="${worksWeekends}"/>
      </day-types>
      ${dates}
    </calendars>
    <tasks>${tasks}</tasks>
  </project>`).project;
}

test.each([
  ['the weekend', {}, '2027-05-10'],
  ['worked weekends', { worksWeekends: true }, '2027-05-08'],
  ['a yearly holiday', { dates: '<date year="" month="5" date="7"/>' }, '2027-05-11'],
  [
    'one worked Saturday',
    { dates: '<date year="2027" month="5" date="8" type="WORKING_DAY"/>' },
    '2027-05-08',
  ],
  [
    'a mere label',
    { dates: '<date year="2027" month="5" date="7" type="NEUTRAL"/>' },
    '2027-05-10',
  ],
])('an end is counted over %s', (_, calendar, end) => {
  expect(scheduleOf(plan(DIG, calendar))).toEqual([`Dig 2027-05-06 ${end}`]);
});

test('the name and the holidays come along', () => {
  const { settings } = plan(DIG, {
    dates: '<date year="2027" month="5" date="7" type="HOLIDAY"/>',
  });

  expect(settings).toMatchObject({ name: 'Barn', extraDaysOff: [day('2027-05-07')] });
});

test('a task that holds others is a phase', () => {
  expect(phaseNamesOf(plan(`<task id="1" name="Base">${DIG}</task>`))).toEqual(['Base']);
});

test('a dependency is stored on its predecessor', () => {
  const permit =
    '<task id="5" name="Permit" start="2027-05-03" duration="1"><depend id="0" type="2" difference="2"/></task>';

  expect(dependenciesIn(plan(permit + DIG))).toEqual(['Permit>Dig+2']);
});

test('a meeting is a milestone, with its progress and notes', () => {
  const { tasks } = plan(
    '<task name="Keys" meeting="true" start="2027-05-03" duration="0" complete="100"><notes><![CDATA[ At noon ]]></notes></task>',
  );

  expect(tasks[0]).toMatchObject({ isMilestone: true, done: true, notes: 'At noon' });
});

describe('what a file keeps beside its tasks', () => {
  const { project, unread } = previewOf(`<project version="3.3">
    <tasks><task id="0" name="Dig" start="2027-05-03" duration="2" color="#00cc66" webLink="x"/></tasks>
    <resources><resource id="4" name="Jo"/></resources>
    <allocations><allocation task-id="0" resource-id="4"/></allocations>
    <previous><previous-tasks><previous-task id="0" start="2027-04-30" duration="2"/></previous-tasks></previous>
  </project>`);

  test('gives them their people', () => {
    expect(project.tasks[0].people).toEqual(['Jo']);
  });

  test('gives them the nearest of the task colours', () => {
    expect(project.tasks[0].colour).toBe('#1D9E75');
  });

  test('gives a baseline, counted in working days', () => {
    expect(Object.values(project.baselines[0].spans).map(({ start, end }) => end - start)).toEqual([
      3,
    ]);
  });

  test('is named when it is left out', () => {
    expect(unread).toEqual(['Web links']);
  });
});
