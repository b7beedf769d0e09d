import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import { read, runNode } from './project';

const BUNDLE = 'build/index.android.bundle';
const hermesFolders = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

let sources;

beforeAll(() => {
  mkdirSync('build', { recursive: true });
  runNode(
    'node_modules/react-native/cli.js',
    ...'bundle --platform android --dev false --minify false --entry-file index.js'.split(
      ' ',
    ),
    `--bundle-output=${BUNDLE}`,
    `--sourcemap-output=${BUNDLE}.map`,
  );
  sources = JSON.parse(read(`${BUNDLE}.map`)).sources.map(path =>
    relative('.', path),
  );
});

test('the bundle holds the app and nothing from dev/ or test/', () => {
  expect(sources).toContain('src/App.tsx');
  expect(
    sources.filter(path =>
      /^(dev|test|bench)\/|^src\/.*__tests__|react-native-web\//.test(path),
    ),
  ).toEqual([]);
});

test('its Hermes bytecode is at most 4.5 MB', () => {
  const hermesc = `node_modules/hermes-compiler/hermesc/${hermesFolders[process.platform]}/hermesc`;
  execFileSync(hermesc, [
    '-w',
    '-O',
    '-output-source-map',
    '-emit-binary',
    `-out=${BUNDLE}.hbc`,
    BUNDLE,
  ]);
  expect(statSync(`${BUNDLE}.hbc`).size).toBeLessThanOrEqual(4_500_000);
});
