// Adds up the runners' reports.
import { readFileSync } from 'node:fs';

const report = name => readFileSync(`build/reports/${name}`, 'utf8');

const junit = report('junit.txt');
const junitRun = Number(junit.match(/(?:OK \(|Tests run: )(\d+)/)[1]);
let failed = Number(junit.match(/Failures: (\d+)/)?.[1] ?? 0);
let passed = junitRun - failed;

for (const name of ['app.json', 'android.json']) {
  const jest = JSON.parse(report(name));
  passed += jest.numPassedTests;
  failed += jest.numFailedTests + jest.numRuntimeErrorTestSuites;
}

console.log(`${passed} passed, ${failed} failed`);
