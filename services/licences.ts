/** A package, font or data set that ships in the app. */
export interface Licence {
  name: string;
  /** Two versions of a package can ship, so only the name and version together are unique. */
  version: string;
  /** An SPDX id, such as "MIT". */
  licence: string;
  /** One holder a line, or empty where the package names none. */
  copyright: string;
  /** Plain paragraphs with a blank line between them. */
  text: string;
  /** Present where the licence asks to be linked. */
  url?: string;
}

/** Many packages share a text, so each entry holds an index into `texts`. */
export interface LicenceFile {
  entries: (Omit<Licence, 'text'> & { text: number })[];
  texts: string[];
}

/** The holiday data, the fonts, then the packages by name. The file is not read until this is called. */
export function licences(): Licence[] {
  const { entries, texts }: LicenceFile = require('@/assets/licences.json');
  return entries.map((entry) => ({ ...entry, text: texts[entry.text] ?? '' }));
}
