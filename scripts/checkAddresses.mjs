// Gradle runs this before a release build, which would otherwise ship sources that always fail.
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

const OPTIONAL = ['VERANDA_REWARDS_URL'];
const TEMPLATES = ['VERANDA_SUGGEST_URL', 'VERANDA_RESULTS_URL'];

const read = path => parseEnv(readFileSync(path, 'utf8').trim());
const settings = existsSync('.env') ? read('.env') : {};

function problemWith(name) {
  const address = process.env[name] || settings[name];
  if (!address) {
    return OPTIONAL.includes(name) ? null : 'is missing from .env';
  }
  if (!address.startsWith('https://')) {
    return 'must start with https://';
  }
  return TEMPLATES.includes(name) && !address.includes('{query}')
    ? 'must contain {query}'
    : null;
}

for (const name of Object.keys(
  read(new URL('../.env.example', import.meta.url)),
)) {
  const problem = problemWith(name);
  if (problem) {
    console.error(`${name} ${problem}`);
    process.exitCode = 1;
  }
}
