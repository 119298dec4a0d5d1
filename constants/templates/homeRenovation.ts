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
        {
          name: 'Strip out',
          days: 5,
          after: ['Contract signed'],
          checklist: ['Clear the rooms', 'Protect floors and doorways', 'Order a skip'],
        },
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
        {
          name: 'Let plaster dry',
          days: 7,
          after: ['Board and plaster'],
          runsOnDaysOff: true,
          notes: 'Level the floors first, so that they cure in the same week.',
        },
      ],
    },
    {
      name: 'Fit out',
      colour: COLOURS.Green,
      tasks: [
        { name: 'Prime and first coat', days: 3, after: ['Let plaster dry'] },
        {
          name: 'Tile and fit the bathroom',
          days: 10,
          after: ['Prime and first coat', 'Fittings on order'],
          checklist: ['Waterproof', 'Tile', 'Let the grout cure for two days', 'Fit the suite'],
        },
        {
          name: 'Fit kitchen units',
          days: 4,
          after: ['Prime and first coat', 'Fittings on order'],
        },
        {
          name: 'Worktops and appliances',
          days: 10,
          after: ['Fit kitchen units'],
          notes: 'Stone is measured on the fitted units, and takes about a week to cut.',
        },
        { name: 'Lay floors', days: 3, after: ['Fit kitchen units'] },
        {
          name: 'Trim and final coats',
          days: 4,
          after: ['Tile and fit the bathroom', 'Worktops and appliances', 'Lay floors'],
          overlap: 1,
        },
        {
          name: 'Final inspection and snags',
          days: 5,
          after: ['Trim and final coats'],
          checklist: [
            'Run every tap and look for leaks',
            'Try every socket and switch',
            'Adjust doors and drawers',
            'Collect certificates and warranties',
            'Deep clean',
          ],
        },
        {
          name: 'Handover',
          after: ['Final inspection and snags'],
          notes: 'Make the last payment only when the snag list is clear.',
        },
      ],
    },
  ],
};
