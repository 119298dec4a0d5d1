import { COLOURS } from '@/constants/templates/colours';
import type { Template } from '@/types/template.types';

export const EVENT: Template = {
  name: 'Event',
  description: 'A wedding, party or conference: venue, suppliers and guests.',
  workingDaysOnly: false,
  bigDay: { name: 'Event day', usualDays: 112, fewestDays: 14 },
  phases: [
    {
      name: 'Plan',
      colour: COLOURS.Blue,
      tasks: [
        { name: 'Set budget and guest list', days: [5, 10] },
        {
          name: 'Visit venues',
          days: [12, 28],
          after: ['Set budget and guest list'],
          checklist: [
            'Seated and standing capacity',
            'Step-free access',
            'Parking and transport',
            'Cancellation terms',
          ],
        },
        { name: 'Venue booked', after: ['Visit venues'] },
      ],
    },
    {
      name: 'Suppliers',
      colour: COLOURS.Gold,
      tasks: [
        { name: 'Book the caterer', days: [14, 42], after: ['Venue booked'] },
        { name: 'Book music and photos', days: [21, 60], after: ['Venue booked'] },
        { name: 'Decor and outfits', days: [42, Infinity], after: ['Book the caterer'] },
        {
          name: 'Hire sound and furniture',
          days: [10, 28],
          after: ['Book music and photos'],
          daysToSpare: [56, 140],
        },
        {
          name: 'Taste and choose the menu',
          days: [7, 14],
          after: ['Book the caterer'],
          daysToSpare: [42, 100],
        },
        {
          name: 'Permits and insurance',
          days: [21, 42],
          after: ['Venue booked'],
          daysToSpare: [28, 60],
        },
      ],
    },
    {
      name: 'Guests',
      colour: COLOURS.Plum,
      tasks: [
        { name: 'Send save-the-dates', days: [5, 14], after: ['Venue booked'] },
        {
          name: 'Prepare the invitations',
          days: [12, 28],
          after: ['Send save-the-dates'],
          daysToSpare: [56, 77],
        },
        { name: 'Invitations sent', after: ['Prepare the invitations'] },
        {
          name: 'Collect replies',
          days: [35, 56],
          after: ['Invitations sent'],
          notes: 'Ask about allergies and access needs with the reply.',
        },
        { name: 'Chase late replies', days: 7, after: ['Collect replies'], daysToSpare: 14 },
        { name: 'Final numbers given', after: ['Chase late replies', 'Taste and choose the menu'] },
      ],
    },
    {
      name: 'Final weeks',
      colour: COLOURS.Green,
      tasks: [
        {
          name: 'Write the running order',
          days: 5,
          after: ['Hire sound and furniture'],
          daysToSpare: 12,
        },
        {
          name: 'Plan the seating',
          days: 9,
          after: ['Final numbers given'],
          checklist: ['Draw the table plan', 'Print name cards', 'Print signs'],
        },
        {
          name: 'Confirm every supplier',
          days: 3,
          after: ['Write the running order', 'Decor and outfits'],
          daysToSpare: 4,
          checklist: [
            'Arrival times',
            'A phone number for the day',
            'Balances paid',
            'Wet-weather plan',
          ],
        },
        {
          name: 'Set up and rehearse',
          days: 1,
          after: ['Confirm every supplier', 'Plan the seating', 'Permits and insurance'],
          daysToSpare: 0,
        },
        { name: 'Event day', after: ['Set up and rehearse'], runsOnDaysOff: true },
        {
          name: 'Clear up and send thanks',
          days: [7, 14],
          after: ['Event day'],
          checklist: [
            'Return what was hired',
            'Settle the last invoices',
            'Send thanks and photos',
          ],
        },
      ],
    },
  ],
};
