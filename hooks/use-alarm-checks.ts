import { type AlarmCheck, alarmChecks, type CheckFix } from '@/domain/access/alarm-checks';
import { useEngine, useEngineState } from '@/hooks/engine-provider';
import { useToday } from '@/hooks/use-app-state';

/** Problems first, the most urgent on top. */
export function useAlarmChecks(): AlarmCheck[] {
  const { platform } = useEngine().device;
  const access = useEngineState((state) => state.access);
  // With no alarm to come, a date through which alarms are scheduled would mislead.
  const coverage = useEngineState((state) => (state.next || state.coverage?.failed ? state.coverage : null));
  return alarmChecks({ platform, access, coverage, today: useToday() });
}

export function useCheckFix(): (fix: CheckFix) => void {
  const engine = useEngine();
  return ({ topic }) => void (topic === 'scheduling' ? engine.refresh() : engine.requestAccess(topic));
}
