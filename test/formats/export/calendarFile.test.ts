import { writeCalendarFile } from '@/formats/export/calendarFile';
import { NOW, aProject, aTask } from '@/test/support/builders';

const projectWith = (task: Parameters<typeof aTask>[0]) => aProject({ tasks: [aTask(task)] });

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
