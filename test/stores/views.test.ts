import { createViewsStore, viewOf } from '@/stores/views.store';
import { createFakeKeyValue } from '@/test/fakes/keyValue';

jest.useFakeTimers();

async function viewAfterRestart(keyValue, projectId: string) {
  await jest.runAllTimersAsync();
  const views = createViewsStore(keyValue);
  await views.getState().readCache();
  return viewOf(views.getState(), projectId);
}

test('the mode, zoom and place outlast a restart', async () => {
  const keyValue = createFakeKeyValue();
  const left = { mode: 'list', zoom: 'month', middleDay: 21000.5, topRow: 71 } as const;

  createViewsStore(keyValue).getState().change('kitchen', left);

  expect(await viewAfterRestart(keyValue, 'kitchen')).toMatchObject(left);
});

test('the selection does not outlast a restart', async () => {
  const keyValue = createFakeKeyValue();

  createViewsStore(keyValue).getState().change('kitchen', { zoom: 'week', selectedId: 'tiling' });

  expect((await viewAfterRestart(keyValue, 'kitchen')).selectedId).toBeNull();
});

test('a zoom that version 1 stored still applies', async () => {
  const keyValue = createFakeKeyValue();
  await keyValue.setItem('zooms', '[["kitchen","month"]]');

  expect((await viewAfterRestart(keyValue, 'kitchen')).zoom).toBe('month');
});
