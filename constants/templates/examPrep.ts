import { COLOURS } from '@/constants/templates/colours';
import type { Template } from '@/types/template.types';

export const EXAM_PREP: Template = {
  name: 'Exam prep',
  description: 'Study, spaced review and mock exams, hardest topics first.',
  workingDaysOnly: false,
  bigDay: { name: 'Exam day', usualDays: 70, fewestDays: 21 },
  phases: [
    {
      name: 'Get ready',
      colour: COLOURS.Blue,
      tasks: [
        { name: 'Read the syllabus', days: [2, 4] },
        {
          name: 'Register for the exam',
          days: [2, 7],
          notes: 'Entries often close months ahead. Ask for extra time or other help now.',
        },
        {
          name: 'Gather materials',
          days: [2, 7],
          after: ['Read the syllabus'],
          checklist: ['Textbook and class notes', 'Past papers', 'Mark schemes'],
        },
        { name: 'Test and rank topics', days: [1, 3], after: ['Gather materials'] },
      ],
    },
    {
      name: 'Learn',
      colour: COLOURS.Violet,
      tasks: [
        {
          name: 'Study the hardest topics',
          days: [16, Infinity],
          after: ['Test and rank topics'],
        },
        {
          name: 'Daily flashcards',
          days: [45, Infinity],
          after: ['Test and rank topics'],
          daysToSpare: 4,
          notes: 'Twenty minutes a day. Answer from memory before you turn the card.',
        },
        {
          name: 'Study the middling topics',
          days: [13, Infinity],
          after: ['Study the hardest topics'],
        },
        {
          name: 'Retest the hardest topics',
          days: [2, Infinity],
          after: ['Study the middling topics'],
        },
        {
          name: 'Refresh the easy topics',
          days: [6, Infinity],
          after: ['Retest the hardest topics'],
        },
        { name: 'Syllabus covered', after: ['Refresh the easy topics'] },
      ],
    },
    {
      name: 'Practise',
      colour: COLOURS.Gold,
      tasks: [
        { name: 'Past questions by topic', days: [9, Infinity], after: ['Syllabus covered'] },
        {
          name: 'First mock exam',
          days: 1,
          after: ['Past questions by topic'],
          daysToSpare: [17, Infinity],
          notes: 'A whole paper, timed, with no notes.',
        },
        { name: 'Mark it and list mistakes', days: [1, 3], after: ['First mock exam'] },
        { name: 'Work on weak spots', days: [7, Infinity], after: ['Mark it and list mistakes'] },
        { name: 'Second mock exam', days: 1, after: ['Work on weak spots'], daysToSpare: [8, 18] },
      ],
    },
    {
      name: 'Final days',
      colour: COLOURS.Green,
      tasks: [
        { name: 'Close the last gaps', days: [4, 14], after: ['Second mock exam'] },
        {
          name: 'Review your summaries',
          days: 3,
          after: ['Close the last gaps', 'Daily flashcards'],
          daysToSpare: 1,
        },
        {
          name: 'Pack and rest',
          days: 1,
          after: ['Review your summaries'],
          daysToSpare: 0,
          checklist: [
            'ID and admission slip',
            'Pens and calculator',
            'Route and start time',
            'Alarm set',
          ],
        },
        {
          name: 'Exam day',
          after: ['Pack and rest', 'Register for the exam'],
          runsOnDaysOff: true,
        },
      ],
    },
  ],
};
