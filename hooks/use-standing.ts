import { type Standing, standingOf } from '@/domain/premium/standing';
import { useEngineState } from '@/hooks/engine-provider';
import type { Entitlement } from '@/types/entitlement';

/** By the engine's entitlement, unless given another. */
export function useStanding(entitlement?: Entitlement): Standing {
  const state = useEngineState((whole) => whole);
  return standingOf({ ...state, entitlement: entitlement ?? state.entitlement });
}
