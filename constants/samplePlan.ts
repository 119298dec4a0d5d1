import { COLOURS } from '@/constants/templates/colours';
import type { Template } from '@/types/template.types';

export const SAMPLE_ID = 'sample';

/** The task that the hints are about. No task after it has any slack, so a day's delay shows. */
export const SAMPLE_DELIVERY = 'Kitchen delivery';

export const SAMPLE_PLAN: Template = {
  name: 'Sample kitchen',
  description: 'A refit that is under way.',
  workingDaysOnly: true,
  bigDay: null,
  phases: [
    {
      name: 'Prepare',
      colour: COLOURS.Blue,
      tasks: [
        { name: 'Strip out', days: 3 },
        { name: 'Plumbing', days: 3, after: ['Strip out'] },
        { name: 'Electrics', days: 5, after: ['Plumbing'], overlap: 2 },
        { name: 'Plastering', days: 3, after: ['Electrics'] },
      ],
    },
    {
      name: 'Fit out',
      colour: COLOURS.Violet,
      tasks: [
        { name: SAMPLE_DELIVERY, after: ['Plastering'] },
        {
          name: 'Cabinets',
          days: 3,
          after: [SAMPLE_DELIVERY],
          checklist: ['Base units', 'Wall units', 'Doors and handles'],
        },
        { name: 'Worktops', days: 2, after: ['Cabinets'] },
        { name: 'Sink and oven', days: 2, after: ['Worktops'] },
        { name: 'Tiling', days: 2, after: ['Worktops'] },
      ],
    },
    {
      name: 'Finish',
      colour: COLOURS.Green,
      tasks: [
        { name: 'Painting', days: 3, after: ['Sink and oven', 'Tiling'] },
        { name: 'Flooring', days: 2, after: ['Painting'] },
        { name: 'First dinner', after: ['Flooring'] },
      ],
    },
  ],
};
