import { COLOURS } from '@/constants/templates/colours';
import type { Template } from '@/types/template.types';

export const EVENT: Template = {
  id: 'event',
  name: 'Event',
  description: 'Venue, suppliers and guests, counted down to the day.',
  bigDay: 'Event day',
  phases: [
    {
      name: 'Plan',
      colour: COLOURS.Blue,
      tasks: [
        { name: 'Set format and budget', days: 5 },
        { name: 'Draft the guest list', days: 5, after: ['Set format and budget'] },
        {
          name: 'Visit venues',
          days: 10,
          after: ['Draft the guest list'],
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
        { name: 'Book the caterer', days: 12, after: ['Venue booked'] },
        { name: 'Book music or speakers', days: 18, after: ['Venue booked'] },
        { name: 'Book the photographer', days: 7, after: ['Venue booked'] },
        { name: 'Permits and insurance', days: 21, after: ['Venue booked'] },
        { name: 'Hire sound and furniture', days: 7, after: ['Book music or speakers'] },
        { name: 'Taste and choose the menu', days: 4, after: ['Book the caterer'], notBefore: 49 },
      ],
    },
    {
      name: 'Guests',
      colour: COLOURS.Plum,
      tasks: [
        { name: 'Design the invitations', days: 9, after: ['Venue booked'] },
        { name: 'Invitations sent', after: ['Design the invitations'] },
        {
          name: 'Collect replies',
          days: 35,
          after: ['Invitations sent'],
          notes: 'Ask about allergies and access needs with the reply.',
        },
        { name: 'Chase late replies', days: 5, after: ['Collect replies'] },
        { name: 'Final numbers given', after: ['Chase late replies', 'Taste and choose the menu'] },
      ],
    },
    {
      name: 'Final weeks',
      colour: COLOURS.Violet,
      tasks: [
        {
          name: 'Write the running order',
          days: 5,
          after: ['Hire sound and furniture', 'Book the photographer'],
          notBefore: 68,
        },
        { name: 'Plan the seating', days: 4, after: ['Final numbers given'] },
        { name: 'Print signs and name cards', days: 4, after: ['Plan the seating'] },
        {
          name: 'Confirm every supplier',
          days: 3,
          after: ['Write the running order'],
          notBefore: 77,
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
          after: ['Confirm every supplier', 'Print signs and name cards', 'Permits and insurance'],
          notBefore: 83,
        },
        { name: 'Event day', after: ['Set up and rehearse'] },
      ],
    },
    {
      name: 'Afterwards',
      colour: COLOURS.Green,
      tasks: [
        { name: 'Clear up and return hires', days: 2, after: ['Event day'] },
        { name: 'Send thanks and photos', days: 7, after: ['Event day'] },
        { name: 'Settle the last invoices', days: 5, after: ['Clear up and return hires'] },
      ],
    },
  ],
};
