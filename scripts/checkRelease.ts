// Exports the iOS and Android bundles and checks what would go to the stores.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const LARGEST_BUNDLE_BYTES = 6_000_000;
const OLDEST_REANIMATED = '4.5.5';
const TOOLING = /^\/?(dev|test|bench|scripts)\//;

const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));

execSync('expo export --platform ios --platform android --source-maps', { stdio: 'inherit' });

for (const platform of ['ios', 'android']) {
  const bundle = `dist/${readJson('dist/metadata.json').fileMetadata[platform].bundle}`;
  const sources: string[] = readJson(`${bundle}.map`).sources;
  const { size } = statSync(bundle);

  assert(sources.includes('/app/App.tsx'), 'The source map should name files from the root');
  assert.deepEqual(
    sources.filter((source) => TOOLING.test(source)),
    [],
  );
  assert(size <= LARGEST_BUNDLE_BYTES, `The ${platform} bundle has grown to ${size} bytes`);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode, with no stand-ins`);
}

const config = JSON.parse(execSync('expo config --type introspect --json').toString());
const usages = Object.keys(config.ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
const asked: string[] = [...usages, ...config.android.permissions];

assert.deepEqual(
  asked.filter((name) => /camera|microphone|audio|location|faceid/i.test(name)),
  [],
);
console.log(`Asks for: ${asked.join(', ')}`);

assert(
  config.ios.infoPlist.UIApplicationSceneManifest,
  'Without a scene manifest, iOS 27 stops the app at launch',
);

const reanimated: string = readJson('node_modules/react-native-reanimated/package.json').version;
assert(
  reanimated.localeCompare(OLDEST_REANIMATED, 'en', { numeric: true }) >= 0,
  `Reanimated ${reanimated} loses the place of sheets and the chart while the app is paused`,
);
console.log(`Has a scene manifest and Reanimated ${reanimated}`);
