import { COLOURS } from '@/constants/templates/colours';
import type { Template } from '@/types/template.types';

export const HOME_RENOVATION: Template = {
  name: 'Home renovation',
  description: 'A kitchen and bathroom refit, from quotes to the snag list.',
  workingDaysOnly: true,
  bigDay: null,
  phases: [
    {
      name: 'Plan',
      colour: COLOURS.Blue,
      tasks: [
        {
          name: 'Set scope and budget',
          days: 3,
          notes: 'Keep 10 to 15% back for what the strip-out uncovers.',
        },
        {
          name: 'Survey and draw plans',
          days: 7,
          after: ['Set scope and budget'],
          notes: 'In an older home, test for asbestos and lead paint before anything is disturbed.',
        },
        {
          name: 'Get three quotes',
          days: 10,
          after: ['Survey and draw plans'],
          checklist: [
            'Send everyone the same drawings',
            'Check insurance and references',
            'Agree stage payments',
          ],
        },
        { name: 'Get permits', days: 15, after: ['Survey and draw plans'] },
        { name: 'Contract signed', after: ['Get three quotes', 'Get permits'] },
      ],
    },
    {
      name: 'Prepare',
      colour: COLOURS.Gold,
      tasks: [
        {
          name: 'Fittings on order',
          days: 25,
          after: ['Contract signed'],
          checklist: [
            'Kitchen units',
            'Appliances',
            'Bathroom suite and taps',
            'Tiles, with 10% spare',
            'Flooring',
          ],
        },
        { name: 'Clear and protect rooms', days: 2, after: ['Contract signed'] },
        { name: 'Strip out', days: 3, after: ['Clear and protect rooms'] },
      ],
    },
    {
      name: 'Build',
      colour: COLOURS.Violet,
      tasks: [
        { name: 'Structural work', days: 7, after: ['Strip out'] },
        { name: 'Run pipes', days: 4, after: ['Structural work'], overlap: 1 },
        {
          name: 'Run wiring',
          days: 5,
          after: ['Run pipes'],
          overlap: 2,
          notes: 'Pipes go first, since a cable can be led around them.',
        },
        {
          name: 'Pipes and wiring inspected',
          after: ['Run wiring'],
          notes: 'Photograph every open wall before it is covered.',
        },
        { name: 'Board and plaster', days: 5, after: ['Pipes and wiring inspected'] },
        { name: 'Let plaster dry', days: 7, after: ['Board and plaster'], runsOnDaysOff: true },
        { name: 'Level the floors', days: 1, after: ['Board and plaster'] },
        { name: 'Let floors cure', days: 3, after: ['Level the floors'], runsOnDaysOff: true },
      ],
    },
    {
      name: 'Fit out',
      colour: COLOURS.Green,
      tasks: [
        { name: 'Prime and first coat', days: 3, after: ['Let plaster dry', 'Let floors cure'] },
        {
          name: 'Waterproof and tile bathroom',
          days: 5,
          after: ['Prime and first coat', 'Fittings on order'],
        },
        {
          name: 'Let grout cure',
          days: 2,
          after: ['Waterproof and tile bathroom'],
          runsOnDaysOff: true,
        },
        { name: 'Fit bathroom suite', days: 3, after: ['Let grout cure'] },
        {
          name: 'Fit kitchen units',
          days: 4,
          after: ['Prime and first coat', 'Fittings on order'],
        },
        {
          name: 'Measure and fit worktops',
          days: 8,
          after: ['Fit kitchen units'],
          notes: 'Stone is measured on the fitted units, and takes about a week to cut.',
        },
        { name: 'Lay floors', days: 3, after: ['Fit kitchen units'] },
        {
          name: 'Connect taps and appliances',
          days: 2,
          after: ['Measure and fit worktops', 'Fit bathroom suite', 'Lay floors'],
        },
      ],
    },
    {
      name: 'Finish',
      colour: COLOURS.Sky,
      tasks: [
        {
          name: 'Trim and final coats',
          days: 4,
          after: ['Connect taps and appliances'],
          overlap: 1,
        },
        {
          name: 'Final inspection and snags',
          days: 4,
          after: ['Trim and final coats'],
          checklist: [
            'Run every tap and look for leaks',
            'Try every socket and switch',
            'Adjust doors and drawers',
            'Collect certificates and warranties',
          ],
        },
        { name: 'Deep clean', days: 1, after: ['Final inspection and snags'] },
        {
          name: 'Handover',
          after: ['Deep clean'],
          notes: 'Make the last payment only when the snag list is clear.',
        },
      ],
    },
  ],
};
