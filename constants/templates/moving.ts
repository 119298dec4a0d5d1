import { COLOURS } from '@/constants/templates/colours';
import type { Template } from '@/types/template.types';

export const MOVING: Template = {
  id: 'moving',
  name: 'Moving',
  description: 'Eight weeks of booking, paperwork and packing, then settling in.',
  bigDay: 'Moving day',
  phases: [
    {
      name: 'Arrange',
      colour: COLOURS.Blue,
      tasks: [
        { name: 'Set a moving budget', days: 3 },
        { name: 'Give notice on the old home', days: 2 },
        { name: 'List and measure furniture', days: 4, after: ['Set a moving budget'] },
        {
          name: 'Get quotes from movers',
          days: 10,
          after: ['List and measure furniture'],
          notes: 'Ask whether their insurance covers boxes that you pack yourself.',
        },
        { name: 'Movers booked', after: ['Get quotes from movers', 'Give notice on the old home'] },
      ],
    },
    {
      name: 'Paperwork',
      colour: COLOURS.Violet,
      tasks: [
        { name: 'Arrange school and doctor', days: 14, after: ['Movers booked'] },
        { name: 'Move utilities and internet', days: 5, after: ['Movers booked'], notBefore: 28 },
        { name: 'Reserve parking for the van', days: 3, after: ['Movers booked'], notBefore: 35 },
        {
          name: 'Change your address',
          days: 7,
          after: ['Move utilities and internet'],
          notBefore: 42,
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
        { name: 'Sort room by room', days: 16, after: ['List and measure furniture'] },
        { name: 'Sell, donate and recycle', days: 14, after: ['Sort room by room'] },
        { name: 'Get boxes and tape', days: 3, after: ['Sort room by room'] },
        { name: 'Pack what you rarely use', days: 16, after: ['Get boxes and tape'] },
        {
          name: 'Pack the main rooms',
          days: 9,
          after: ['Pack what you rarely use', 'Sell, donate and recycle'],
        },
      ],
    },
    {
      name: 'Moving week',
      colour: COLOURS.Sky,
      tasks: [
        { name: 'Pack the kitchen', days: 3, after: ['Pack the main rooms'] },
        { name: 'Take furniture apart', days: 2, after: ['Pack the main rooms'], notBefore: 53 },
        { name: 'Defrost the freezer', days: 1, after: ['Pack the kitchen'] },
        {
          name: 'Pack a first-night box',
          days: 1,
          after: ['Pack the kitchen'],
          notBefore: 55,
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
          after: [
            'Take furniture apart',
            'Defrost the freezer',
            'Pack a first-night box',
            'Reserve parking for the van',
          ],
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
