import { act } from '@testing-library/react-native';

import { writeEnvelope } from '@/formats/envelope/write';
import { offerLink } from '@/formats/link';
import { createFakeLinks } from '@/test/fakes/links';
import { aWorkbook } from '@/test/formats/import/workbooks';
import { launchApp, openProject, wait, type RunningApp } from '@/test/support/app';
import { aProject, aTask } from '@/test/support/builders';

const GARDEN = aProject({
  name: 'Garden',
  tasks: [...'ABCDEF'].map((name) => aTask({ name, end: '2027-05-05' })),
});
const { link: LINK } = offerLink(GARDEN);
const projectCount = (app: RunningApp) => app.stores.projects.getState().summaries.length;

async function receive(app: RunningApp, url: string) {
  act(() => app.services.links.open(url));
  await wait();
}

async function paste(text: string, options: Parameters<typeof launchApp>[0] = {}) {
  const app = await launchApp(options);
  await app.services.clipboard.write(text);
  await app.press('Import', 'Paste');
  return app;
}

test('a link that launches the app shows what it holds, and adds nothing yet', async () => {
  const links = createFakeLinks();
  links.open(LINK);

  const app = await launchApp({ links });

  for (const text of ['Garden', '3 May 2027 – 5 May 2027', '6 tasks']) {
    expect(app.getByText(text)).toBeOnTheScreen();
  }
  expect(projectCount(app)).toBe(0);
});

test('an import whose name is in use is called a copy', async () => {
  const app = await paste(LINK, { projects: [GARDEN] });

  await app.press('Add project');

  expect(app.getByRole('heading', { name: 'Garden copy' })).toBeOnTheScreen();
});

test('a cut link is refused and creates nothing', async () => {
  const app = await paste(LINK.slice(0, -10));

  expect(app.getByText("This link can't be opened.")).toBeOnTheScreen();
  expect(projectCount(app)).toBe(0);
});

test('an import past the free limit goes ahead after the purchase', async () => {
  const app = await paste(LINK, { tier: 'free' });

  await app.press('Add project', 'Buy Premium');

  expect(app.project().tasks).toHaveLength(6);
});

test('a link that arrives while the editor is open is added without losing the draft', async () => {
  const app = await openProject(aProject({ tasks: [aTask({ name: 'Tiling' })] }));
  await app.press('Tiling');
  await app.type('Notes', 'Grey grout');

  await receive(app, LINK);
  await app.press('Add project', 'Keep editing');

  expect(projectCount(app)).toBe(2);
  expect(app.getByLabelText('Notes')).toHaveDisplayValue('Grey grout');
});

test("the return from Google's sign-in is not taken for an import", async () => {
  const app = await launchApp();

  await receive(app, 'app.spanwise.planner:/oauthredirect?code=1');

  expect(app.control('Create your first project')).toBeOnTheScreen();
});

test('"Open with Spanwise" imports a file from another app', async () => {
  const app = await launchApp();

  await receive(app, app.services.files.offer(writeEnvelope(GARDEN, 'file')));
  await app.press('Add project');

  expect(app.getByRole('heading', { name: 'Garden' })).toBeOnTheScreen();
});

test('a picked file that is not UTF-8 is told how to save it', async () => {
  const app = await launchApp();
  app.services.files.willPick('plan.csv', Uint8Array.of(0x54, 0xe2, 0x63, 0x68, 0x65));

  await app.press('Import', 'Choose a file');

  expect(app.getByText(/Save it again as UTF-8/)).toBeOnTheScreen();
});

describe('cells pasted from a spreadsheet', () => {
  function withUnclearDates() {
    return paste('Task\tStart\tEnd\nDesign\t03/05/2027\t04/05/2027');
  }

  test('cannot be added while their date order is unclear', async () => {
    const app = await withUnclearDates();

    expect(app.control('Add project')).toBeDisabled();
  });

  test('are added in the date order that is chosen', async () => {
    const app = await withUnclearDates();

    await app.press('5 March 2027', 'Add project');

    expect(app.datesOf('Design')).toEqual(['2027-03-05', '2027-04-05']);
  });

  test('without dates are scheduled from the start that the user picks', async () => {
    const app = await paste('Task\tDuration\tPredecessors\nDesign\t3\t\nBuild\t2\tDesign');

    await app.pick('Start date', '2027-06-01');
    await app.press('Add project');

    expect(app.datesOf('Build')).toEqual(['2027-06-04', '2027-06-05']);
  });

  test('can have another column taken for the end', async () => {
    const app = await paste('Task\tStart\tEnd\tLatest\nDesign\t2027-05-03\t2027-05-04\t2027-05-09');

    await app.press('Columns', 'End', 'Latest', 'Add project');

    expect(app.datesOf('Design')).toEqual(['2027-05-03', '2027-05-09']);
  });

  test('can have their date order changed after it is settled', async () => {
    const app = await paste('Task\tStart\nDesign\t03/05/2027');

    await app.press('5 March 2027', 'Date order', '3 May 2027', 'Add project');

    expect(app.datesOf('Design')[0]).toBe('2027-05-03');
  });

  test('without a year are asked for it once', async () => {
    const app = await paste('Task\tStart\tEnd\nDesign\t3-May\t7-May');

    await app.press('2028', 'Add project');

    expect(app.datesOf('Design')).toEqual(['2028-05-03', '2028-05-07']);
  });

  test('can have a row switched off', async () => {
    const app = await paste('Task\tDays\nDesign\t3\nBuild\t2');

    await app.press('Rows', 'Design', 'Add project');

    expect(app.project().tasks).toMatchObject([{ name: 'Build' }]);
  });

  test('name a column that is left out', async () => {
    const app = await paste('Task\tDays\tCost\nDesign\t3\t£40');

    expect(app.getByText('“Cost”')).toBeOnTheScreen();
  });

  test('can have a column that is left out used for people', async () => {
    const app = await paste('Task\tDays\tSorumlu\nDesign\t3\tAli');

    await app.press('“Sorumlu”', 'People', 'Add project');

    expect(app.project().tasks[0].people).toEqual(['Ali']);
  });
});

test('a free user is told before adding that a plan is over the limit', async () => {
  const app = await paste(LINK, { tier: 'free' });

  expect(app.getByText('More than 5 tasks need')).toBeOnTheScreen();
});

test('a free user sees the chart of a plan that is over the limit', async () => {
  const app = await paste(LINK, { tier: 'free' });

  expect(app.getByRole('img', { name: /^Chart of 6 tasks/ })).toBeOnTheScreen();
});

test('a picked workbook can be read from another of its sheets', async () => {
  const app = await launchApp();
  const sheetOf = (name: string) => [
    ['Task', 'Days'],
    [name, 2],
  ];
  app.services.files.willPick(
    'House.xlsx',
    aWorkbook({ Loft: sheetOf('Insulate'), Garden: sheetOf('Dig') }),
  );

  await app.press('Import', 'Choose a file', 'Sheet', 'Garden', 'Add project');

  expect(app.project().tasks).toMatchObject([{ name: 'Dig' }]);
});
