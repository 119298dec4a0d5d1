import { generatedPlan } from '@/dev/samples/generatedPlan';
import type { PrintOptions } from '@/formats/pdf/options';
import { layOutPages, writePrintout } from '@/formats/pdf/write';
import { BASELINE_ID, UNSTAMPED } from '@/planning/records';
import { aLink, aPhase, aProject, aTask, anOutline, day } from '@/test/support/builders';
import { OPTIONS, numberedTasks, textsOn } from '@/test/support/drawings';
import type { Project } from '@/types/project.types';

function pagesOf(project: Project, options: Partial<PrintOptions> = {}): string[] {
  const { html } = writePrintout(project, { ...OPTIONS, ...options });
  return html.split('<section>').slice(1);
}

const firstPageTexts = (project: Project, options?: Partial<PrintOptions>) =>
  textsOn(pagesOf(project, options)[0]);

describe('pages', () => {
  const nineMonths = generatedPlan(60, { years: 0.75 });

  test.each([
    ['DE', 842, 595],
    [null, 842, 595],
    ['US', 792, 612],
  ])('paper in %s is %i by %i points', (country, width, height) => {
    expect(writePrintout(aProject(), { ...OPTIONS, country })).toMatchObject({ width, height });
  });

  test('an empty project is one page that says so', () => {
    expect(pagesOf(aProject()).map(textsOn)).toEqual([
      ['Kitchen', 'As of 3 May 2027', 'This project has no tasks yet.', 'Page 1 of 1'],
    ]);
  });

  test('60 tasks over 9 months are each printed once, in order', () => {
    const names = nineMonths.tasks.map(({ name }) => name);

    const texts = pagesOf(nineMonths).flatMap(textsOn);

    expect(texts.filter((text) => names.includes(text))).toEqual(names);
  });

  test('every page has the title, the date header and its number', () => {
    expect(pagesOf(nineMonths).map(textsOn)).toEqual([
      expect.arrayContaining(['60 tasks', 'Task', 'Jul 2027', 'Page 1 of 2']),
      expect.arrayContaining(['60 tasks', 'Task', 'Jul 2027', 'Page 2 of 2']),
    ]);
  });

  test('no text is smaller than 8 points', () => {
    const styles = writePrintout(nineMonths, OPTIONS).html.matchAll(/font-size="([\d.]+)/g);
    const [smallest] = [...styles].map(([, size]) => Number(size)).sort((a, b) => a - b);

    expect(smallest).toBeGreaterThanOrEqual(8);
  });

  test('a few rows too many are fitted on the one page', () => {
    expect(pagesOf(aProject({ tasks: numberedTasks(34) }))).toHaveLength(1);
  });

  test('a phase is not left at the foot of a page without a task', () => {
    const tasks = [...numberedTasks(29), ...numberedTasks(10, 'Fit')];

    const [first, second] = pagesOf(aProject({ phases: [aPhase('Fit')], tasks })).map(textsOn);

    expect(first).not.toContain('Fit');
    expect(second).toEqual(expect.arrayContaining(['Fit', 'Fit 1']));
  });

  test('a collapsed phase is printed whole, and named again on its next page', () => {
    const project = aProject({
      phases: [aPhase('Fit')],
      tasks: numberedTasks(40, 'Fit'),
      collapsedPhaseIds: ['Fit'],
    });

    expect(textsOn(pagesOf(project)[1])).toEqual(
      expect.arrayContaining(['Fit (continued)', 'Fit 40']),
    );
  });

  test('a page of tasks that follow a phase does not repeat that phase', () => {
    const project = aProject({ outline: [...anOutline('Fit(A)'), ...numberedTasks(60)] });

    expect(textsOn(pagesOf(project)[1])).not.toContain('Fit (continued)');
  });

  test('a name is set in further for each phase around it', () => {
    const [page] = pagesOf(aProject({ outline: anOutline('Build(Roof(Tiles)) Party') }));
    const leftOf = (name: string) =>
      Number(new RegExp(` x="([\\d.]+)"[^>]*>${name}<`).exec(page)![1]);

    expect(leftOf('Tiles')).toBeGreaterThan(leftOf('Roof'));
    expect(leftOf('Roof')).toBeGreaterThan(leftOf('Party'));
  });

  test('an arrow runs through every page between its tasks, and no further', () => {
    const project = aProject({
      tasks: numberedTasks(100),
      dependencies: [aLink('Job 1', 'Job 70')],
    });
    const inLegend = 1;

    const lines = pagesOf(project).map((page) => page.match(/fill="none"/g)!.length - inLegend);

    expect(lines).toEqual([1, 1, 1, 0]);
  });

  test('ten times the successors of one task make about ten times the drawing', () => {
    const sizeOf = (count: number) =>
      pagesOf(generatedPlan(count, { shape: 'fan' })).join('').length;

    expect(sizeOf(3000) / sizeOf(300)).toBeLessThan(11);
  });
});

describe('options', () => {
  const crew = aProject({
    tasks: [
      aTask({ name: 'Pipes', people: ['Sam'], end: '2027-05-05' }),
      aTask({ name: 'Tiles', people: ['Ana', 'Bo'], start: '2027-06-01' }),
    ],
    dependencies: [aLink('Pipes', 'Tiles')],
  });
  const thisWeek = { start: day('2027-05-03'), end: day('2027-05-09') };

  test('people are printed beside their tasks', () => {
    expect(firstPageTexts(crew)).toEqual(expect.arrayContaining(['Who', 'Sam', 'Ana, Bo']));
  });

  test("one person's pages hold nobody else's work", () => {
    expect(pagesOf(crew, { person: 'sam' }).join('')).not.toMatch(/Tiles|Ana|Jun/);
  });

  test('a period leaves out the tasks outside it', () => {
    const texts = firstPageTexts(crew, { period: thisWeek });

    expect(texts.filter((text) => /Pipes|Tiles/.test(text))).toEqual(['Pipes']);
  });

  test('a plain figure has no progress and no today', () => {
    expect(firstPageTexts(crew, { isPlain: true }).join()).not.toMatch(/%|Today|As of|Done/);
  });

  test('a plan a little too long for one page is reduced to fit it', () => {
    const texts = firstPageTexts(aProject({ tasks: numberedTasks(38) }), { isOnePage: true });

    expect(texts).toEqual(expect.arrayContaining(['Job 38', 'Page 1 of 1']));
  });

  function inPhases(names: string[]) {
    const tasks = names.flatMap((name) => numberedTasks(50, name));
    return aProject({ phases: names.map((name) => aPhase(name)), tasks });
  }
  const onOnePage = (count: number) =>
    layOutPages(aProject({ tasks: numberedTasks(count) }), { ...OPTIONS, isOnePage: true });

  test('a long plan fits the usual paper as its phases', () => {
    const project = inPhases(['Strip', 'Fit', 'Finish']);

    expect(layOutPages(project, { ...OPTIONS, isOnePage: true })).toMatchObject({
      pageCount: 1,
      paper: { height: 595 },
    });
  });

  test('a plan that is all one phase is not cut down to one bar', () => {
    expect(firstPageTexts(inPhases(['Fit']), { isOnePage: true })).toContain('Fit 50');
  });

  test.each([42, 100, 900])('%i tasks without phases are all on one longer page', (count) => {
    expect(textsOn(onOnePage(count).drawPage(0).svg)).toEqual(
      expect.arrayContaining([`Job ${count}`, 'Page 1 of 1']),
    );
  });

  test.each([944, 945, 2000])('no page of %i tasks is longer than PDF readers allow', (count) => {
    expect(onOnePage(count).paper.height).toBeLessThanOrEqual(14_400);
  });

  test('the preview of a very long page draws only its top', () => {
    const names = textsOn(onOnePage(900).drawPreview().svg).filter((text) =>
      text.startsWith('Job'),
    );

    expect(names.at(-1)).toBe('Job 104');
  });

  test.each([1, 5, 21, 25, 29, 30])('%i tasks stay on one page when enlarged', (count) => {
    expect(pagesOf(aProject({ tasks: numberedTasks(count) }))).toHaveLength(1);
  });
});

describe('names', () => {
  test.each(['基礎工事', '검수', 'تسليم', 'Tile <b>& grout', '=SUM(A1)'])(
    '%s is printed as typed',
    (name) => {
      expect(firstPageTexts(aProject({ tasks: [aTask({ name })] }))).toContain(name);
    },
  );

  test('no name can add markup to the page', () => {
    const name = '</title><script>';
    const project = aProject({ name, phases: [aPhase(name)], tasks: [aTask({ name })] });

    expect(writePrintout(project, OPTIONS).html).not.toContain('<script');
  });

  test('a name of 120 characters wraps and loses none', () => {
    const name = '基礎工事'.repeat(30);

    const lines = firstPageTexts(aProject({ tasks: [aTask({ name })] })).filter((text) =>
      name.includes(text),
    );

    expect(lines.length).toBeGreaterThan(1);
    expect(lines.join('')).toBe(name);
  });
});

describe('the chart', () => {
  const tiling = aProject({ tasks: [aTask({ name: 'Tiling', end: '2027-05-10', progress: 40 })] });

  test('the heading gives the dates and progress', () => {
    expect(firstPageTexts(tiling)).toEqual(
      expect.arrayContaining(['3 May 2027 – 10 May 2027 · 8 days · 1 task', '40% done']),
    );
  });

  test.each([
    ['2027-05-09', 'Wed 5'],
    ['2027-07-20', '10 – 16'],
    ['2028-10-01', 'Nov'],
    ['2030-05-01', 'Q3'],
    ['2200-12-31', '2100'],
  ])('a full page that runs to %s has a column headed %s', (end, label) => {
    const tasks = [aTask({ end }), ...numberedTasks(29)];

    expect(firstPageTexts(aProject({ tasks }))).toContain(label);
  });

  test.each([
    ['2027-05-09', 'Late'],
    ['2027-05-11', 'Overdue'],
  ])('on %s an unfinished task is called %s in words', (today, word) => {
    expect(firstPageTexts(tiling, { today: day(today) })).toContain(word);
  });

  test('nothing is red or called overdue in a plain figure', () => {
    const [page] = pagesOf(tiling, { today: day('2027-06-01'), isPlain: true });

    expect(page).not.toMatch(/overdue|#E24B4A/i);
  });

  test('a fixed date that its predecessor runs past is flagged', () => {
    const project = aProject({
      tasks: [
        aTask({ name: 'Dress', start: '2027-06-01', end: '2027-06-14' }),
        aTask({ name: 'Wedding', start: '2027-06-12', isFixed: true }),
      ],
      dependencies: [aLink('Dress', 'Wedding')],
    });

    expect(firstPageTexts(project)).toEqual(expect.arrayContaining(['3 days over', 'Fixed date']));
  });

  test('the dates reach back to take in the baseline', () => {
    const start = day('2027-04-20');
    const baseline = {
      id: BASELINE_ID,
      stamps: UNSTAMPED,
      savedOn: start,
      spans: { Tiling: { start, end: start } },
    };

    expect(firstPageTexts({ ...tiling, baselines: [baseline] })).toEqual(
      expect.arrayContaining(['Apr 2027', 'Baseline']),
    );
  });

  test('the legend explains only what is drawn', () => {
    expect(firstPageTexts(tiling).slice(-5, -1)).toEqual(['Done', 'To do', 'Day off', 'Today']);
  });
});
