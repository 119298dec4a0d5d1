import { COLOURS } from '@/constants/templates/colours';
import type { Template } from '@/types/template.types';

export const MOVING: Template = {
  name: 'Moving',
  description: 'Booking, paperwork and packing, then settling in.',
  workingDaysOnly: false,
  bigDay: { name: 'Moving day', usualDays: 56, fewestDays: 14 },
  phases: [
    {
      name: 'Arrange',
      colour: COLOURS.Blue,
      tasks: [
        { name: 'Set a moving budget', days: [3, 7] },
        {
          name: 'Give notice on the old home',
          days: 2,
          daysToSpare: [54, 90],
          notes: 'Your contract says how much notice it needs. Move this to suit.',
        },
        { name: 'List and measure furniture', days: [4, 10], after: ['Set a moving budget'] },
        {
          name: 'Get quotes from movers',
          days: [10, 28],
          after: ['List and measure furniture'],
          notes: 'Ask whether their insurance covers boxes that you pack yourself.',
        },
        { name: 'Movers booked', after: ['Get quotes from movers'] },
      ],
    },
    {
      name: 'Paperwork',
      colour: COLOURS.Violet,
      tasks: [
        { name: 'Arrange school and doctor', days: [14, 60], after: ['Movers booked'] },
        {
          name: 'Move utilities and internet',
          days: 5,
          after: ['Give notice on the old home'],
          daysToSpare: [23, 28],
          notes: 'A new internet line can take weeks, so book that first.',
        },
        { name: 'Reserve parking for the van', days: 3, after: ['Movers booked'], daysToSpare: 18 },
        {
          name: 'Change your address',
          days: 7,
          after: ['Move utilities and internet'],
          daysToSpare: 7,
          checklist: [
            'Mail forwarding',
            'Bank and cards',
            'Employer and tax office',
            'Insurance',
            'Driving licence',
          ],
        },
      ],
    },
    {
      name: 'Pack',
      colour: COLOURS.Gold,
      tasks: [
        { name: 'Sort room by room', days: [18, Infinity], after: ['List and measure furniture'] },
        {
          name: 'Sell and donate',
          days: [21, Infinity],
          after: ['Sort room by room'],
          overlap: 7,
        },
        {
          name: 'Pack stored things',
          days: [14, 28],
          after: ['Sort room by room'],
          daysToSpare: 14,
          checklist: ['Get boxes and tape', 'Attic, cellar and garage', 'Books and pictures'],
        },
        {
          name: 'Pack the main rooms',
          days: 9,
          after: ['Pack stored things', 'Sell and donate'],
          daysToSpare: 4,
          notes: 'Write the new room on the side of each box, where it shows in a stack.',
          checklist: ['Living room', 'Bedrooms', 'Take furniture apart'],
        },
      ],
    },
    {
      name: 'Moving week',
      colour: COLOURS.Sky,
      tasks: [
        { name: 'Pack the kitchen', days: 3, after: ['Pack the main rooms'], daysToSpare: 1 },
        { name: 'Defrost the freezer', days: 1, after: ['Pack the kitchen'], daysToSpare: 0 },
        {
          name: 'Pack a first-night box',
          days: 1,
          after: ['Pack the kitchen'],
          daysToSpare: 0,
          checklist: [
            'Documents and medicines',
            'Chargers',
            'Bedding and towels',
            'Kettle, mugs and snacks',
            'Toilet paper',
          ],
        },
        {
          name: 'Moving day',
          after: ['Defrost the freezer', 'Pack a first-night box', 'Reserve parking for the van'],
          runsOnDaysOff: true,
          checklist: [
            'Photograph the meters in both homes',
            'Look in every cupboard',
            'Count the boxes off the van',
          ],
        },
      ],
    },
    {
      name: 'Settle in',
      colour: COLOURS.Green,
      tasks: [
        { name: 'Clean the old home', days: 1, after: ['Moving day'] },
        { name: 'Keys handed back', after: ['Clean the old home'] },
        { name: 'Unpack', days: 10, after: ['Moving day'] },
      ],
    },
  ],
};
