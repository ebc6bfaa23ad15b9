import { ROTA_GRACE_DAYS } from '@/constants/limits';
import type { PremiumState } from '@/types/entitlement';
import type { LocalDate } from '@/types/fields';
import type { HolidayTable } from '@/types/holiday';
import type { Snooze } from '@/types/rule';
import type { Settings } from '@/types/settings';
import type { UserData } from '@/types/stored-data';

import { addDays } from '../time/dates';
import type { Zone } from '../time/zone';
import { type Layer, stackLayers } from './claim';
import { extrasFinder, type ExtrasFinder } from './extras';
import { holidayLayer } from './holiday';
import { nthWeekLayer } from './nth-week';
import { overrideLayer } from './override';
import { rotaFinder, rotaLayer } from './rota';
import { rulesOfKind } from './rules-of-kind';
import { timeOffLayer } from './time-off';
import { weekdayLayer } from './weekday';

export interface ScheduleInput {
  data: UserData;
  entitlement: PremiumState;
  holidays: HolidayTable;
  zone: Zone;
}

/** The user's active records, indexed for resolving dates. */
export interface RuleBook {
  claimsOn: Layer;
  extrasOn: ExtrasFinder;
  seriousDates: Set<LocalDate>;
  workedHolidays: Set<string>;
  defaultSnooze: Snooze;
  holidays: HolidayTable;
  zone: Zone;
}

export function defaultSnooze(settings: Settings): Snooze {
  return { snoozeMinutes: settings.defaultSnoozeMinutes, snoozeCount: settings.defaultSnoozeCount };
}

/** After a lapse, the last date on which a rota still rings: a failed card must not silence tonight's shift. */
export function rotaGraceEnd({ premium, lapsedAt }: PremiumState, zone: Zone): LocalDate | null {
  return !premium && lapsedAt ? addDays(zone.dateAt(Date.parse(lapsedAt)), ROTA_GRACE_DAYS) : null;
}

export function createRuleBook({ data, entitlement, holidays, zone }: ScheduleInput): RuleBook {
  const ifPremium = <Row>(rows: Row[]): Row[] => (entitlement.premium ? rows : []);
  const rules = data.rules.filter((rule) => rule.enabled);
  const graceEnd = rotaGraceEnd(entitlement, zone);
  const rotas = rulesOfKind(graceEnd ? rules : ifPremium(rules), 'rota');
  const rotaOn = rotaFinder(rotas, graceEnd);

  return {
    // Strongest first.
    claimsOn: [
      overrideLayer(ifPremium(data.overrides), rotaOn),
      timeOffLayer(ifPremium(data.timeOff)),
      holidayLayer(rulesOfKind(rules, 'holiday'), rotaOn),
      nthWeekLayer(ifPremium(rulesOfKind(rules, 'nthWeek'))),
      rotaLayer(rotas, rotaOn),
      weekdayLayer(rulesOfKind(rules, 'weekday')),
    ].reduce(stackLayers),
    extrasOn: extrasFinder(ifPremium(data.extras)),
    seriousDates: new Set(data.seriousDates.filter((row) => row.enabled).map((row) => row.date)),
    workedHolidays: new Set(data.workedHolidays),
    defaultSnooze: defaultSnooze(data.settings),
    holidays,
    zone,
  };
}
