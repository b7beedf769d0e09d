import { basename, dirname } from 'node:path';
import {
  captures,
  filesUnder,
  KOTLIN_ROOT,
  kotlinSources,
  manifest,
  read,
} from './project';

test.each(captures(manifest(), /android:name="(?:app\.veranda)?\.([\w.]+)"/g))(
  'the manifest’s class %s exists',
  name => {
    const source = read(`${KOTLIN_ROOT}/${name.replaceAll('.', '/')}.kt`);
    const [packageName] = captures(source, /^package (.+)/gm);
    const classes = captures(source, /^class (\w+)/gm).map(
      className => `${packageName}.${className}`,
    );
    expect(classes).toContain(`app.veranda.${name}`);
  },
);

test('only the launcher activity is exported', () => {
  expect(
    captures(
      manifest(),
      /android:name="([\w.]+)"[^>]*android:exported="true"/g,
    ),
  ).toEqual(['.MainActivity']);
});

test('every resource that is named exists', () => {
  const files = filesUnder('android/app/src/main/res', '.xml');
  const xml = [manifest(), ...files.map(read)].join('');
  const defined = [
    ...files.map(
      file =>
        `${basename(dirname(file)).split('-')[0]}/${basename(file, '.xml')}`,
    ),
    ...Array.from(
      xml.matchAll(/<(\w+) name="(\w+)"/g),
      ([, kind, name]) => `${kind}/${name}`,
    ),
  ];
  const named = [
    ...captures(xml, /[">]@(\w+\/\w+)/g),
    ...captures(kotlinSources().join(''), /\bR\.(\w+\.\w+)/g).map(name =>
      name.replace('.', '/'),
    ),
  ];
  expect(defined).toEqual(expect.arrayContaining(named));
});
