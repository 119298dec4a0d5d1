import { COLOURS } from '@/constants/templates/colours';
import type { Template } from '@/types/template.types';

export const EXAM_PREP: Template = {
  id: 'examPrep',
  name: 'Exam prep',
  description: 'Ten weeks of study, spaced review and mock exams.',
  bigDay: 'Exam day',
  phases: [
    {
      name: 'Get ready',
      colour: COLOURS.Blue,
      tasks: [
        { name: 'Read the syllabus', days: 2 },
        { name: 'Register for the exam', days: 2 },
        {
          name: 'Gather materials',
          days: 3,
          after: ['Read the syllabus'],
          checklist: ['Textbook and class notes', 'Past papers', 'Mark schemes'],
        },
        { name: 'Take a diagnostic test', days: 1, after: ['Gather materials'] },
        { name: 'Rank topics by difficulty', days: 1, after: ['Take a diagnostic test'] },
      ],
    },
    {
      name: 'Learn',
      colour: COLOURS.Violet,
      tasks: [
        { name: 'Study the hardest topics', days: 14, after: ['Rank topics by difficulty'] },
        { name: 'Study the middling topics', days: 12, after: ['Study the hardest topics'] },
        { name: 'Refresh the easy topics', days: 7, after: ['Study the middling topics'] },
        {
          name: 'Daily flashcards',
          days: 42,
          after: ['Study the hardest topics'],
          notes: 'Twenty minutes a day. Answer from memory before you turn the card.',
        },
        {
          name: 'Retest the hardest topics',
          days: 2,
          after: ['Study the hardest topics'],
          notBefore: 31,
        },
        {
          name: 'Syllabus covered',
          after: ['Refresh the easy topics', 'Retest the hardest topics'],
        },
      ],
    },
    {
      name: 'Practise',
      colour: COLOURS.Gold,
      tasks: [
        { name: 'Past questions by topic', days: 9, after: ['Syllabus covered'] },
        {
          name: 'First mock exam',
          after: ['Past questions by topic'],
          notes: 'A whole paper, timed, with no notes.',
        },
        { name: 'Mark it and list mistakes', days: 2, after: ['First mock exam'] },
        { name: 'Work on weak spots', days: 7, after: ['Mark it and list mistakes'] },
        { name: 'Second mock exam', after: ['Work on weak spots'] },
      ],
    },
    {
      name: 'Final days',
      colour: COLOURS.Green,
      tasks: [
        { name: 'Close the last gaps', days: 4, after: ['Second mock exam'] },
        {
          name: 'Review one-page summaries',
          days: 3,
          after: ['Close the last gaps', 'Daily flashcards'],
        },
        {
          name: 'Pack and rest',
          days: 1,
          after: ['Review one-page summaries'],
          notBefore: 69,
          checklist: [
            'ID and admission slip',
            'Pens and calculator',
            'Route and start time',
            'Alarm set',
          ],
        },
        { name: 'Exam day', after: ['Pack and rest', 'Register for the exam'] },
      ],
    },
  ],
};
