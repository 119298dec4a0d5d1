import { COLOURS } from '@/constants/templates/colours';
import type { Template } from '@/types/template.types';

export const WEBSITE: Template = {
  id: 'website',
  name: 'Website project',
  description: 'Design, content and build side by side, through to launch.',
  bigDay: null,
  phases: [
    {
      name: 'Discover',
      colour: COLOURS.Blue,
      tasks: [
        { name: 'Agree goals and audience', days: 3 },
        { name: 'Audit the current site', days: 4, after: ['Agree goals and audience'] },
        { name: 'Study users and competitors', days: 7, after: ['Agree goals and audience'] },
        {
          name: 'Draw the site map',
          days: 3,
          after: ['Audit the current site', 'Study users and competitors'],
        },
        { name: 'Scope approved', after: ['Draw the site map'] },
      ],
    },
    {
      name: 'Design',
      colour: COLOURS.Violet,
      tasks: [
        { name: 'Wireframes', days: 7, after: ['Scope approved'] },
        {
          name: 'Visual design',
          days: 10,
          after: ['Wireframes'],
          checklist: ['Colours and type', 'Home page', 'Inner pages', 'Phone layouts'],
        },
        { name: 'Review and revise', days: 5, after: ['Visual design'] },
        { name: 'Design approved', after: ['Review and revise'] },
      ],
    },
    {
      name: 'Content',
      colour: COLOURS.Gold,
      tasks: [
        {
          name: 'Write the copy',
          days: 21,
          after: ['Wireframes'],
          notes: 'Give each page one owner. Late copy holds up everything after it.',
        },
        { name: 'Gather photos and graphics', days: 14, after: ['Visual design'] },
        { name: 'Privacy and legal pages', days: 4, after: ['Write the copy'] },
      ],
    },
    {
      name: 'Build',
      colour: COLOURS.Green,
      tasks: [
        { name: 'Set up hosting and CMS', days: 3, after: ['Wireframes'] },
        {
          name: 'Build page templates',
          days: 14,
          after: ['Design approved', 'Set up hosting and CMS'],
        },
        { name: 'Forms and integrations', days: 7, after: ['Build page templates'] },
        {
          name: 'Load the content',
          days: 5,
          after: ['Build page templates', 'Gather photos and graphics', 'Privacy and legal pages'],
        },
        { name: 'Redirects and analytics', days: 3, after: ['Load the content'] },
      ],
    },
    {
      name: 'Launch',
      colour: COLOURS.Sky,
      tasks: [
        {
          name: 'Test the site',
          days: 5,
          after: ['Forms and integrations', 'Load the content'],
          checklist: [
            'Phones and browsers',
            'Keyboard and screen reader',
            'Forms reach the right inbox',
            'Page speed',
            'Broken links',
          ],
        },
        { name: 'Client review', days: 4, after: ['Test the site'] },
        { name: 'Final fixes', days: 4, after: ['Client review'] },
        { name: 'Train the editors', days: 1, after: ['Client review'] },
        {
          name: 'Go live',
          after: ['Final fixes', 'Redirects and analytics', 'Train the editors'],
          checklist: ['Back up the old site', 'Switch DNS', 'Check HTTPS', 'Let search engines in'],
        },
      ],
    },
  ],
};
