import type { InstalledApp } from 'src/domain/apps/app';
import { svgBytes, svgUri } from './drawing';

function app(label: string, colour: string, outline: string): InstalledApp {
  const icon = `<path d="M0 0h48v48H0z" fill="${colour}"/>
    <path d="${outline}" fill="none" stroke="#fff" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>`;
  return {
    packageName: `sample.${label.toLowerCase()}`,
    label,
    iconUri: svgUri(svgBytes(48, 48, icon)),
  };
}

export const sampleApps = [
  app(
    'Atlas',
    '#1E9E6A',
    'M24 37s9-9 9-16a9 9 0 0 0-18 0c0 7 9 16 9 16zM24 20v2',
  ),
  app('Texts', '#2F7BEA', 'M12 14h24v17H22l-6 5v-5h-4z'),
  app('Mail', '#E2574C', 'M11 15h26v19H11zM11 16l13 10 13-10'),
  app('Planner', '#E58F12', 'M13 15h22v20H13zM13 22h22M19 12v5M29 12v5'),
  app(
    'Tunes',
    '#D9458B',
    'M20 32V15l14-3v17M20 32a3 3 0 1 1 0-.1M34 29a3 3 0 1 1 0-.1',
  ),
  app('Gallery', '#8657E0', 'M12 13h24v22H12zM12 31l8-8 7 7 4-4 5 5M30 19v.1'),
  app('Wallet', '#475569', 'M11 16h26v18H11zM11 22h26M16 29h5'),
  app(
    'Chatter',
    '#0EA5B7',
    'M24 12a12 12 0 1 1-7 22l-5 2 2-6a12 12 0 0 1 10-18zM19 24h10',
  ),
  app(
    'Phone',
    '#3C9F3C',
    'M15 12h5l2 7-3 2q3 6 8 8l2-3 7 2v5q-1 4-7 2-13-4-16-16-1-6 2-7z',
  ),
  app('Notes', '#B58A00', 'M15 11h18v26H15zM20 19h8M20 25h8'),
];
