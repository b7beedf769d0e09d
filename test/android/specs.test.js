import { mkdirSync, rmSync } from 'node:fs';
import { basename } from 'node:path';
import {
  filesUnder,
  KOTLIN_ROOT,
  kotlinSources,
  read,
  runNode,
} from './project';

const OUT = 'build/codegen';
const specFiles = filesUnder('src/specs', '.ts');
const kotlinTypes = { void: 'Unit', boolean: 'Boolean', double: 'Double' };

const inKotlin = javaType => kotlinTypes[javaType] ?? javaType;
const splitParameters = text =>
  text
    .split(',')
    .map(part => part.trim())
    .filter(Boolean);

function abstractMethods(java) {
  return Array.from(
    java.matchAll(/public abstract (@Nullable )?(\w+) (\w+)\((.*)\);/g),
    ([, nullable, result, name, parameters]) => {
      const types = splitParameters(parameters).map(parameter =>
        inKotlin(parameter.split(' ')[0]),
      );
      return `${name}(${types}): ${inKotlin(result)}${nullable ? '?' : ''}`;
    },
  );
}

function overrides(kotlin) {
  return Array.from(
    kotlin.matchAll(/^ {4}override fun (\w+)\(([^)]*)\)(?:: ([\w?]+))?/gm),
    ([, name, parameters, result = 'Unit']) => {
      const types = splitParameters(parameters).map(
        parameter => parameter.split(': ')[1],
      );
      return `${name}(${types}): ${result}`;
    },
  ).filter(signature => !/^(initialize|invalidate)\(/.test(signature));
}

beforeAll(() => {
  rmSync(OUT, { recursive: true, force: true });
  mkdirSync(OUT, { recursive: true });
  runNode(
    'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    `${OUT}/schema.json`,
    ...specFiles,
  );
  runNode(
    'node_modules/react-native/scripts/generate-specs-cli.js',
    '--platform=android',
    `--schemaPath=${OUT}/schema.json`,
    `--outputDir=${OUT}`,
    '--libraryName=VerandaSpecs',
    '--javaPackageName=app.veranda.specs',
  );
});

describe.each(specFiles.map(file => `${basename(file, '.ts')}Spec`))(
  '%s',
  spec => {
    const java = () => read(`${OUT}/java/app/veranda/specs/${spec}.java`);
    const kotlin = () =>
      kotlinSources().find(source => source.includes(` ${spec}(context)`));

    test('its Kotlin module overrides exactly its methods', () => {
      expect(overrides(kotlin()).sort()).toEqual(
        abstractMethods(java()).sort(),
      );
    });

    test('its Kotlin module sends exactly its events', () => {
      const events = source => new Set(source.match(/emitOn\w+/g));
      expect(events(kotlin())).toEqual(events(java()));
    });

    test('the package registers it', () => {
      expect(read(`${KOTLIN_ROOT}/VerandaPackage.kt`)).toContain(
        `${spec}.NAME to ::`,
      );
    });
  },
);
