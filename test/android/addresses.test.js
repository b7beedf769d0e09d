import { spawnSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { read } from './project';

const cwd = 'build/addresses';
const withExamples = read('.env.example').replace(
  /^# (https:.*)\n(\w+=)/gm,
  '$2$1',
);

function check(settings) {
  mkdirSync(cwd, { recursive: true });
  writeFileSync(`${cwd}/.env`, settings);
  const { status, stderr } = spawnSync(
    process.execPath,
    [resolve('scripts/checkAddresses.mjs')],
    { cwd, encoding: 'utf8' },
  );
  return { status, said: stderr.trim() };
}

test.each([
  ['as written', withExamples],
  ['saved on Windows', '\ufeff' + withExamples.replaceAll('\n', '\r\n')],
])('the example addresses pass %s, with none for rewards', (_, settings) => {
  expect(check(settings)).toEqual({ status: 0, said: '' });
});

test.each([
  [/VERANDA_CRICKET_URL.*/, '', 'VERANDA_CRICKET_URL is missing from .env'],
  [
    'WEATHER_URL=https',
    'WEATHER_URL=http',
    'VERANDA_WEATHER_URL must start with https://',
  ],
  ['?q={query}', '', 'VERANDA_RESULTS_URL must contain {query}'],
])('changing %s stops the release and names the address', (from, to, said) => {
  expect(check(withExamples.replace(from, to))).toEqual({ status: 1, said });
});

test('the app reads exactly the settings that are described', () => {
  const names = path => new Set(read(path).match(/VERANDA_\w+/g));
  expect(names('src/networking/index.ts')).toEqual(names('.env.example'));
});
