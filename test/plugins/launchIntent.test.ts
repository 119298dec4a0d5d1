import withLaunchIntentOnce from '@/plugins/withLaunchIntentOnce';

async function generated(contents: string): Promise<string> {
  const { mods } = withLaunchIntentOnce({});
  const result = await mods.android.mainActivity({ modRequest: {}, modResults: { contents } });
  return result.modResults.contents;
}

test('a restored activity forgets its intent before Expo reads it', async () => {
  expect(await generated('super.onCreate(null)')).toMatch(
    /savedInstanceState != null.*makeMainActivity.*super\.onCreate/s,
  );
});

test('the build stops if the activity no longer has a place for that', async () => {
  await expect(generated('class MainActivity')).rejects.toThrow('Failed to match');
});
