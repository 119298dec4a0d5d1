import { writeCalendarFile } from '@/formats/export/calendarFile';
import { writeCsv } from '@/formats/export/csv';
import { writeMsProject } from '@/formats/export/msProject';
import { EVERY_DAY } from '@/planning/calendar';
import { NOW, aProject, aTask } from '@/test/support/builders';

const projectWith = (task: Parameters<typeof aTask>[0]) => aProject({ tasks: [aTask(task)] });

describe('CSV', () => {
  test('has a byte-order mark, ISO dates and Windows line ends', () => {
    expect(
      writeCsv(projectWith({ name: 'Dig', end: '2027-05-04', progress: 40 }), EVERY_DAY, 'en-GB'),
    ).toBe(
      '\ufeffTask ID,Task name,Phase,Start,End,Duration (days),Progress,Milestone,Predecessors,Notes,People\r\n' +
        '1,Dig,,2027-05-03,2027-05-04,2,40%,No,,,\r\n',
    );
  });

  test('uses semicolons where the comma is the decimal mark', () => {
    expect(writeCsv(projectWith({ name: 'Dig' }), EVERY_DAY, 'de-DE')).toContain('1;Dig;');
  });

  test('lists a task’s people in one cell, as text', () => {
    const project = projectWith({ people: ['=Jo', '田中'] });
    expect(writeCsv(project, EVERY_DAY, 'en')).toContain(`,"'=Jo, 田中"\r\n`);
  });

  test.each(['=SUM(A1)', '+1', '-2', '@Jo', '=A1\nmore'])('keeps %j as text', (notes) => {
    expect(writeCsv(projectWith({ notes }), EVERY_DAY, 'en')).toContain(`"'${notes}"`);
  });
});

describe('a calendar file', () => {
  test('ends an all-day event on the day after the task', () => {
    const file = writeCalendarFile(projectWith({ start: '2027-09-01', end: '2027-09-15' }), NOW);

    expect(file).toContain('DTSTART;VALUE=DATE:20270901\r\nDTEND;VALUE=DATE:20270916\r\n');
  });

  test('gives a task the same id each time', () => {
    expect(writeCalendarFile(projectWith({ id: 'a1' }), NOW)).toContain('UID:a1@spanwise\r\n');
  });

  test('keeps names and notes as text', () => {
    const text = 'a;b,c\nEND:VEVENT';
    const project = aProject({ name: text, tasks: [aTask({ id: 'a1', name: text, notes: text })] });

    const lines = writeCalendarFile(project, NOW).split('\r\n');

    for (const field of ['NAME', 'SUMMARY', 'DESCRIPTION']) {
      expect(lines).toContain(`${field}:a\\;b\\,c\\nEND:VEVENT`);
    }
  });
});

describe('Microsoft Project XML', () => {
  test('escapes markup and drops characters that XML forbids', () => {
    expect(writeMsProject(projectWith({ name: 'Tile <b>& grout\u000b' }), EVERY_DAY)).toContain(
      '<Name>Tile &lt;b&gt;&amp; grout</Name>',
    );
  });

  test('holds a fixed task on its date', () => {
    expect(writeMsProject(projectWith({ isFixed: true }), EVERY_DAY)).toContain(
      '<ConstraintType>2</ConstraintType>\n<ConstraintDate>2027-05-03T08:00:00<',
    );
  });
});
