import { COLOURS } from '@/constants/templates/colours';
import type { Template } from '@/types/template.types';

export const HOME_RENOVATION: Template = {
  id: 'homeRenovation',
  name: 'Home renovation',
  description: 'A kitchen and bathroom refit, from quotes to the snag list.',
  bigDay: null,
  phases: [
    {
      name: 'Plan',
      colour: COLOURS.Blue,
      tasks: [
        {
          name: 'Set scope and budget',
          days: 5,
          notes: 'Keep 10 to 15% back for what the strip-out uncovers.',
        },
        { name: 'Measure and draw plans', days: 9, after: ['Set scope and budget'] },
        {
          name: 'Get three quotes',
          days: 14,
          after: ['Measure and draw plans'],
          checklist: [
            'Send everyone the same drawings',
            'Check insurance and references',
            'Agree stage payments',
          ],
        },
        { name: 'Get permits', days: 21, after: ['Measure and draw plans'] },
        { name: 'Contract signed', after: ['Get three quotes', 'Get permits'] },
      ],
    },
    {
      name: 'Prepare',
      colour: COLOURS.Gold,
      tasks: [
        {
          name: 'Order and await fittings',
          days: 35,
          after: ['Contract signed'],
          checklist: [
            'Kitchen units',
            'Appliances',
            'Bathroom suite and taps',
            'Tiles, with 10% spare',
            'Flooring',
          ],
        },
        { name: 'Clear and protect rooms', days: 3, after: ['Contract signed'] },
        { name: 'Strip out', days: 4, after: ['Clear and protect rooms'] },
      ],
    },
    {
      name: 'Build',
      colour: COLOURS.Violet,
      tasks: [
        { name: 'Structural work', days: 9, after: ['Strip out'] },
        { name: 'Run pipes', days: 5, after: ['Structural work'] },
        { name: 'Run wiring', days: 6, after: ['Structural work'] },
        {
          name: 'Pipes and wiring inspected',
          after: ['Run pipes', 'Run wiring'],
          notes: 'Photograph every open wall before it is covered.',
        },
        { name: 'Board and plaster', days: 6, after: ['Pipes and wiring inspected'] },
        { name: 'Let plaster dry', days: 7, after: ['Board and plaster'] },
      ],
    },
    {
      name: 'Fit out',
      colour: COLOURS.Green,
      tasks: [
        { name: 'Prime walls and ceilings', days: 3, after: ['Let plaster dry'] },
        {
          name: 'Fit kitchen units',
          days: 5,
          after: ['Prime walls and ceilings', 'Order and await fittings'],
        },
        {
          name: 'Fit and tile bathroom',
          days: 9,
          after: ['Prime walls and ceilings', 'Order and await fittings'],
        },
        { name: 'Measure and fit worktops', days: 10, after: ['Fit kitchen units'] },
        { name: 'Lay floors', days: 4, after: ['Fit kitchen units'] },
        {
          name: 'Connect taps and appliances',
          days: 3,
          after: ['Measure and fit worktops', 'Fit and tile bathroom'],
        },
      ],
    },
    {
      name: 'Finish',
      colour: COLOURS.Sky,
      tasks: [
        {
          name: 'Trim and final coats',
          days: 5,
          after: ['Lay floors', 'Connect taps and appliances'],
        },
        {
          name: 'Fix snags',
          days: 5,
          after: ['Trim and final coats'],
          checklist: [
            'Run every tap and look for leaks',
            'Try every socket and switch',
            'Adjust doors and drawers',
            'Collect certificates and warranties',
          ],
        },
        { name: 'Deep clean', days: 2, after: ['Fix snags'] },
        { name: 'Handover', after: ['Deep clean'] },
      ],
    },
  ],
};
