import type { LicenceFile } from '@/services/licences';

import { jsonLines, writeAsset } from '../write-asset';
import { readLicences } from './read-licences';
import { shippedPackages } from './shipped-packages';

const licences = readLicences(shippedPackages());
const texts = [...new Set(licences.map(({ text }) => text))];
const entries: LicenceFile['entries'] = licences.map((entry) => ({
  ...entry,
  text: texts.indexOf(entry.text),
}));

writeAsset('licences.json', `{"entries":${jsonLines(entries)},"texts":${jsonLines(texts)}}\n`);
console.log(`Wrote ${entries.length} licences with ${texts.length} distinct texts.`);
