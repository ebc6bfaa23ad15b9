import { type Settings, SettingsSchema } from '@/types/settings';

import { type Edit, validated } from './edit';

export function changeSettings(change: Partial<Settings>): Edit {
  return ({ data }) => ({ settings: validated(SettingsSchema, { ...data.settings, ...change }) });
}
