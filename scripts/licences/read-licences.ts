import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Licence } from '@/services/licences';

import { ROOT } from '../write-asset';

interface Manifest {
  name: string;
  version: string;
  license?: string;
  author?: string | { name: string };
}

type Notice = Pick<Licence, 'copyright' | 'text'>;

const COPYRIGHT_LINE = /^ *Copyright (\([cC]\)|©|\d{4}).*$/gm;
const MIT_TITLE = /^\W*(The )?MIT License( \(MIT\))?\)?$/m;

const installed = (name: string): string => path.join(ROOT, 'node_modules', name);
const read = (folder: string, file: string): string => readFileSync(path.join(folder, file), 'utf8');
const manifestOf = (folder: string): Manifest => JSON.parse(read(folder, 'package.json'));

/** Lifts out the holders and unwraps the lines, so that equal licences become equal texts that fit a phone. */
function toNotice(file: string): Notice {
  const holders = new Set(file.match(COPYRIGHT_LINE)?.map((line) => line.trim()));
  const paragraphs = file
    // A holder named further down belongs to the terms beside it, and stays there too.
    .replace(COPYRIGHT_LINE, (line, _, offset: number) => (offset < 300 ? '' : line))
    .replace(MIT_TITLE, '')
    .replace(/^[-=]{3,}$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
  return { copyright: [...holders].join('\n'), text: paragraphs.filter(Boolean).join('\n\n') };
}

function noticeOf(folder: string): Notice {
  const file = readdirSync(folder).find((name) => /^licen[cs]e(\.\w+)?$/i.test(name));
  if (file) return toNotice(read(folder, file));

  // Some packages leave the file at the root of their repository and only declare the licence.
  const { name, license, author } = manifestOf(folder);
  if (license !== 'MIT') throw new Error(`${name} has no licence file, and its licence is not MIT.`);
  const meta = noticeOf(installed('react-native'));
  if (/^(@react-native\/|metro-)/.test(name)) return meta;
  const holder = typeof author === 'object' ? author.name : author;
  return { copyright: holder ? `Copyright (c) ${holder}` : '', text: meta.text };
}

function licencesIn(folder: string): { code: Licence; font?: Licence } {
  const { name, version, license } = manifestOf(folder);
  if (!license) throw new Error(`${name} declares no licence.`);
  const code = { name, version, licence: license, ...noticeOf(folder) };
  if (!existsSync(path.join(folder, 'LICENSE_FONT'))) return { code };

  // A font package declares both: "MIT AND OFL-1.1".
  const [forCode = license, forFont = license] = license.split(' AND ');
  const family = path
    .basename(name)
    .replaceAll('-', ' ')
    .replace(/\b\w/g, (letter) => letter.toUpperCase());
  return {
    code: { ...code, licence: forCode },
    font: { name: `${family} font`, version, licence: forFont, ...toNotice(read(folder, 'LICENSE_FONT')) },
  };
}

function holidayData(): Licence {
  const url = 'https://creativecommons.org/licenses/by-sa/4.0/';
  return {
    name: 'Holiday data from date-holidays',
    version: manifestOf(installed('date-holidays')).version,
    licence: 'CC-BY-SA-4.0',
    copyright: 'By commenthol and contributors, drawing on Wikipedia',
    text: [
      'The holiday tables are adapted from the data of date-holidays: https://github.com/commenthol/date-holidays',
      'The data was changed: only whole public holidays were kept, and some dates and names were corrected.',
      `The data and this adaptation are licensed under CC BY-SA 4.0, without warranty: ${url}`,
    ].join('\n\n'),
    url,
  };
}

export function readLicences(folders: string[]): Licence[] {
  // npm can install one version in several places.
  const unique = new Map(
    folders.map(licencesIn).map((found) => [`${found.code.name} ${found.code.version}`, found]),
  );
  const packages = [...unique].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, found]) => found);
  return [holidayData(), ...packages.flatMap(({ font }) => font ?? []), ...packages.map(({ code }) => code)];
}
