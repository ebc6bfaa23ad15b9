import type { AlarmAccess } from '@/types/access';

/** Without this access a phone still lists scheduled notifications, but never delivers them. */
export function canDeliver(access: Pick<AlarmAccess, 'notifications' | 'exactAlarms'>): boolean {
  return access.notifications === 'granted' && access.exactAlarms !== false;
}
