import type { Outlook } from '@/domain/outlook';
import { useEngineState } from '@/hooks/engine-provider';
import type { LocalDate } from '@/types/fields';
import type { Locale, Settings } from '@/types/settings';

export const useOutlook = (): Outlook => useEngineState((state) => state.outlook);
export const useToday = (): LocalDate => useEngineState((state) => state.today);
export const useLocale = (): Locale => useEngineState((state) => state.locale);
export const useAppSettings = (): Settings => useEngineState((state) => state.data.settings);
export const useIsPremium = (): boolean => useEngineState((state) => state.entitlement.premium);
