import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const KOTLIN_ROOT = 'android/app/src/main/java/app/veranda';

export const read = path => readFileSync(path, 'utf8');

export const filesUnder = (folder, ending) =>
  readdirSync(folder, { recursive: true })
    .filter(name => name.endsWith(ending))
    .map(name => join(folder, name));

export const runNode = (...args) =>
  execFileSync(process.execPath, args, {
    stdio: 'pipe',
    env: { ...process.env, NODE_ENV: 'production' },
  });

/** The first group of every match. */
export const captures = (text, pattern) =>
  Array.from(text.matchAll(pattern), match => match[1]);

export const kotlinSources = () => filesUnder(KOTLIN_ROOT, '.kt').map(read);
export const manifest = () => read('android/app/src/main/AndroidManifest.xml');
