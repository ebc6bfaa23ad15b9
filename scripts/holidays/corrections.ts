import type { HolidayFile } from '@/assets/holidays';

interface Correction {
  region: string;
  /** The entry's English name in date-holidays. */
  name: string;
  /** Whether it is a day off, whatever type date-holidays gives it. */
  dayOff: boolean;
  source: string;
}

const VACANZA = 'vacanza/holidays c382fdec (MIT)';

/** Entries that fall on a working day in some year, according to a second source. */
const disputed = (region: string, names: string[]): Correction[] =>
  names.map((name) => ({ region, name, dayOff: false, source: 'vacanza/holidays 0.105 (MIT)' }));

export const CORRECTIONS: Correction[] = [
  {
    region: 'US',
    name: 'Veterans Day (substitute day)',
    dayOff: true,
    source: `${VACANZA}; @18f/us-federal-holidays 4.0.0 (CC0-1.0)`,
  },
  { region: 'FI', name: 'Midsummer Eve', dayOff: true, source: VACANZA },
  { region: 'FI', name: 'Christmas Eve', dayOff: true, source: VACANZA },
  { region: 'SE', name: 'Midsummer Eve', dayOff: true, source: VACANZA },
  { region: 'SE', name: 'Christmas Eve', dayOff: true, source: VACANZA },
  { region: 'SE', name: 'New Year’s Eve', dayOff: true, source: VACANZA },
  { region: 'CA-BC', name: 'National Day for Truth and Reconciliation', dayOff: true, source: VACANZA },
  { region: 'CA-ON', name: 'Easter Monday', dayOff: false, source: VACANZA },
  ...disputed('GH', [
    'Founders Day',
    'Founders Day (substitute day)',
    'New Year’s Day (substitute day)',
    'Independence Day (substitute day)',
    'Labour Day (substitute day)',
    'Kwame Nkrumah Memorial Day (substitute day)',
    'Christmas Day (substitute day)',
    'Boxing Day (substitute day)',
  ]),
  ...disputed('MC', ['Saint Devota’s Day (substitute day)']),
  ...disputed('TO', ['Emancipation Day', 'Anniversary of the Coronation of H.M. King George Tupou I']),
];

/** These governments announce each year's dates, so nothing is computed and no other year ships. */
export const ANNOUNCED: Record<string, HolidayFile & { source: string }> = {
  KR: {
    source: 'hyunbinseo/holidays-kr 342fbdcd (MIT), from the official gazette',
    years: [2026, 2027],
    holidays: {
      'New Year’s Day': ['01-01', '01-01'],
      'Korean New Year': ['02-16 02-17 02-18', '02-06 02-07 02-08 02-09*'],
      'Independence Movement Day': ['03-01 03-02*', '03-01'],
      'Labour Day': ['05-01', '05-01 05-03*'],
      'Children’s Day': ['05-05', '05-05'],
      'Buddha’s Birthday': ['05-24 05-25*', '05-13'],
      'Local Election Day': ['06-03', ''],
      'Memorial Day': ['06-06', '06-06'],
      'Constitution Day': ['07-17', '07-17 07-19*'],
      'Liberation Day': ['08-15 08-17*', '08-15 08-16*'],
      Chuseok: ['09-24 09-25 09-26', '09-14 09-15 09-16'],
      'National Foundation Day': ['10-03 10-05*', '10-03 10-04*'],
      'Hangul Day': ['10-09', '10-09 10-11*'],
      'Christmas Day': ['12-25', '12-25 12-27*'],
    },
  },
  SG: {
    source: `${VACANZA}, the years it marks as confirmed`,
    years: [2026, 2027],
    holidays: {
      'New Year’s Day': ['01-01', '01-01'],
      'Chinese New Year': ['02-17 02-18', '02-06 02-07 02-08*'],
      'Hari Raya Puasa': ['03-21', '03-10'],
      'Good Friday': ['04-03', '03-26'],
      'Labour Day': ['05-01', '05-01'],
      'Hari Raya Haji': ['05-27', '05-17'],
      'Vesak Day': ['05-31 06-01*', '05-20'],
      'National Day': ['08-09 08-10*', '08-09'],
      Deepavali: ['11-08 11-09*', '10-28'],
      'Christmas Day': ['12-25', '12-25'],
    },
  },
  TW: {
    source: `${VACANZA}, which matches transcriptions of the government's calendars`,
    years: [2026, 2027],
    holidays: {
      'New Year’s Day': ['01-01', '01-01 12-31*'],
      'Lunar New Year': [
        '02-15 02-16 02-17 02-18 02-19 02-20*',
        '02-04 02-05 02-06 02-07 02-08 02-09* 02-10*',
      ],
      'Peace Memorial Day': ['02-27* 02-28', '02-28 03-01*'],
      'Children’s Day': ['04-03* 04-04', '04-04 04-06*'],
      'Tomb Sweeping Day': ['04-05 04-06*', '04-05'],
      'Labour Day': ['05-01', '04-30* 05-01'],
      'Dragon Boat Festival': ['06-19', '06-09'],
      'Mid-Autumn Festival': ['09-25', '09-15'],
      'Teachers’ Day': ['09-28', '09-28'],
      'National Day': ['10-09* 10-10', '10-10 10-11*'],
      'Retrocession Day': ['10-25 10-26*', '10-25'],
      'Constitution Day': ['12-25', '12-24* 12-25'],
    },
  },
};
