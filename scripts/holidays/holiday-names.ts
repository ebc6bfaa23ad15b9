import type { HolidaysTypes } from 'date-holidays';

/**
 * Names that date-holidays leaves untranslated, misspells or gives to two different holidays, looked up as
 * "COUNTRY rule", "COUNTRY name" or "name". A name is also the key that "I work this holiday" stores, so
 * changing one that has shipped makes the app forget that choice.
 */
const RENAMED: Record<string, string> = {
  'AT Boxing Day': 'St. Stephen’s Day',
  'AT National Holiday': 'National Day',
  'AT Staatsfeiertag': 'Labour Day',
  'BY julian 12-25': 'Orthodox Christmas',
  'CH 2 Janvier': 'Berchtold’s Day',
  'CH Berchtoldstag': 'Berchtold’s Day',
  'CH Boxing Day': 'St. Stephen’s Day',
  'CH Bundesfeiertag': 'Swiss National Day',
  'CH Fête nationale': 'Swiss National Day',
  'CH Giorno festivo federale': 'Swiss National Day',
  'CH Jeûne Genevois': 'Genevan Fast',
  'CH Federal Day of Thanksgiving, Repentance and Prayer': 'Federal Fast',
  'CH Monday after Federal Day of Thanksgiving, Repentance and Prayer': 'Federal Fast Monday',
  'CG Fête de la commémoration de la conférence nationale souveraine': 'Reconciliation Day',
  'CG Journée nationale de la République': 'Republic Day',
  'CK Queen’s Birthday': 'King’s Birthday',
  'ES Día de la Constitución Española': 'Constitution Day',
  'ES Fiesta Nacional de España': 'National Day',
  'HU 03-15': '1848 Revolution Day',
  'HU 10-23': '1956 Revolution Day',
  'IE First Monday in May': 'May Bank Holiday',
  'IE First Monday in June': 'June Bank Holiday',
  'IE First Monday in August': 'August Bank Holiday',
  'IE Last Monday in October': 'October Bank Holiday',
  'IT Boxing Day': 'St. Stephen’s Day',
  'IT Liberation from Nazi-Fascism (1945)': 'Liberation Day',
  'ML Jour de l’Afrique': 'Africa Day',
  'PA Primer Grito de Independencia': 'First Cry of Independence',
  'PA Separation Day (from Columbia)': 'Separation Day',
  'PT Implantação da República': 'Republic Day',
  'PT Restauração da Independência': 'Restoration of Independence',
  'RW Public Holiday': 'Day after New Year’s Day',
  'SM Cerimonia di investitura dei Capitani Reggenti': 'Investiture of the Captains Regent',
  'SV Celebración del Divino Salvador del Mundo': 'Feast of the Divine Saviour',
  'US Labour Day': 'Labor Day',
  'Andean Amazonic Chacoan New Year': 'Andean Amazonian Chaqueño New Year',
  'Jour de l’an': 'New Year’s Day',
  'Kings Day': 'King’s Day',
  'عيد الثورة و الشباب': 'Revolution Day',
  'عيد الإستقلال': 'Independence Day',
  'عيد الشهداء': 'Martyrs’ Day',
  'عيد الجمهورية': 'Republic Day',
  'عيد المرأة': 'Women’s Day',
  'عيد الجلاء': 'Evacuation Day',
};

/** The holiday's English name, without any mark of a substitute day. */
export function plainName(region: string, { name, rule }: HolidaysTypes.Holiday): string {
  const country = region.slice(0, 2);
  const plain = name.replace(/ \(substitute.*\)$/, '').replace(/['′]/g, '’');
  return RENAMED[`${country} ${rule}`] ?? RENAMED[`${country} ${plain}`] ?? RENAMED[plain] ?? plain;
}
