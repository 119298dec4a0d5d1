import { removeBaseline, saveBaseline } from '@/planning/progress/baseline';
import { day } from '@/test/support/builders';
import { syncInTurn, twoPhones } from '@/test/support/sync/phones';

test('a baseline that was removed unseen is offered when another is saved', async () => {
  const { x, y } = await twoPhones();
  x.edit(saveBaseline(day('2027-05-01')));
  await syncInTurn(x, y);
  x.edit(saveBaseline(day('2027-05-02')));
  y.edit(removeBaseline);
  await syncInTurn(x, y);
  y.edit(saveBaseline(day('2027-05-03')));

  await syncInTurn(y, x);

  expect(x.project().conflicts).toMatchObject([{ mine: { savedOn: day('2027-05-02') } }]);
});

test('a baseline stays on offer when the one that replaced it is removed', async () => {
  const { x, y } = await twoPhones();
  x.edit(saveBaseline(day('2027-05-01')));
  x.edit(saveBaseline(day('2027-05-02')));
  y.edit(saveBaseline(day('2027-05-03')));
  await syncInTurn(y, x);
  y.edit(removeBaseline);

  await syncInTurn(y, x);

  expect(x.project().conflicts[0]).toMatchObject({ mine: { savedOn: day('2027-05-02') } });
});

test('a baseline that is saved again unchanged is an edit', async () => {
  const { x, y } = await twoPhones();
  x.edit(saveBaseline(day('2027-05-01')));
  await syncInTurn(x, y);
  y.edit(saveBaseline(day('2027-05-02')));
  x.edit(saveBaseline(day('2027-05-01')));

  await syncInTurn(x, y);

  expect(y.project().baselines).toMatchObject([{ savedOn: day('2027-05-01') }]);
});

test('a baseline that Undo brought back is offered when a newer one replaces it', async () => {
  const { x, y } = await twoPhones();
  x.edit(saveBaseline(day('2027-05-01')));
  x.edit(removeBaseline);
  await syncInTurn(x, y);
  x.undo();
  y.edit(saveBaseline(day('2027-05-02')));

  await syncInTurn(y, x);

  expect(x.project().conflicts).toMatchObject([{ mine: { savedOn: day('2027-05-01') } }]);
});

test('a removed baseline stays on offer when another takes its place', async () => {
  const { x, y } = await twoPhones();
  y.edit(saveBaseline(day('2027-05-01')));
  await syncInTurn(y, x);
  x.edit(saveBaseline(day('2027-05-02')));
  y.edit(removeBaseline);
  await syncInTurn(y, x);
  y.edit(saveBaseline(day('2027-05-03')));

  await syncInTurn(y, x);

  expect(x.project().conflicts).toMatchObject([{ mine: { savedOn: day('2027-05-02') } }]);
});
