import { COLOURS } from '@/constants/templates/colours';
import type { Template } from '@/types/template.types';

export const WEBSITE: Template = {
  name: 'Website project',
  description: 'Design, content and build side by side, through to launch.',
  workingDaysOnly: true,
  bigDay: null,
  phases: [
    {
      name: 'Discover',
      colour: COLOURS.Blue,
      tasks: [
        { name: 'Agree goals and audience', days: 2 },
        {
          name: 'Study users and rivals',
          days: 5,
          after: ['Agree goals and audience'],
          checklist: ['Audit the current site', 'Talk to five users', 'Compare three competitors'],
        },
        {
          name: 'Draw the site map',
          days: 3,
          after: ['Study users and rivals'],
        },
        { name: 'Scope approved', after: ['Draw the site map'] },
      ],
    },
    {
      name: 'Design',
      colour: COLOURS.Violet,
      tasks: [
        { name: 'Wireframes', days: 5, after: ['Scope approved'] },
        {
          name: 'Visual design',
          days: 8,
          after: ['Wireframes'],
          overlap: 2,
          checklist: ['Colours and type', 'Home page', 'Inner pages', 'Phone layouts'],
        },
        { name: 'Review and revise', days: 4, after: ['Visual design'] },
        { name: 'Design approved', after: ['Review and revise'] },
      ],
    },
    {
      name: 'Content',
      colour: COLOURS.Gold,
      tasks: [
        {
          name: 'Write the copy',
          days: 18,
          after: ['Wireframes'],
          overlap: 2,
          notes: 'Give each page one owner. Late copy holds up everything after it.',
          checklist: ['Home page', 'Inner pages', 'Privacy and legal pages'],
        },
        { name: 'Gather pictures', days: 10, after: ['Visual design'] },
      ],
    },
    {
      name: 'Build',
      colour: COLOURS.Green,
      tasks: [
        { name: 'Set up hosting and CMS', days: 3, after: ['Wireframes'] },
        {
          name: 'Build page templates',
          days: 10,
          after: ['Design approved', 'Set up hosting and CMS'],
        },
        { name: 'Forms and integrations', days: 5, after: ['Build page templates'], overlap: 2 },
        {
          name: 'Load the content',
          days: 4,
          after: ['Build page templates', 'Gather pictures', 'Write the copy'],
        },
        {
          name: 'Redirects and analytics',
          days: 2,
          after: ['Load the content'],
          overlap: 2,
          notes: 'Lead every old address to its new page, or its place in search results is lost.',
        },
      ],
    },
    {
      name: 'Launch',
      colour: COLOURS.Sky,
      tasks: [
        {
          name: 'Test the site',
          days: 4,
          after: ['Forms and integrations', 'Load the content', 'Redirects and analytics'],
          checklist: [
            'Phones and browsers',
            'Keyboard and screen reader',
            'Forms reach the right inbox',
            'Page speed',
            'Broken links',
          ],
        },
        {
          name: 'Client review',
          days: 3,
          after: ['Test the site'],
          notes: 'Train the editors now, on the site that they are reviewing.',
        },
        { name: 'Final fixes', days: 3, after: ['Client review'], overlap: 1 },
        {
          name: 'Go live',
          after: ['Final fixes'],
          notes: 'Avoid the day before a weekend, when nobody is there to mend a fault.',
          checklist: ['Back up the old site', 'Switch DNS', 'Check HTTPS', 'Let search engines in'],
        },
        { name: 'Watch errors and traffic', days: 5, after: ['Go live'] },
      ],
    },
  ],
};
