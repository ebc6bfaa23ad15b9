import { type Standing, standingOf } from '@/domain/premium/standing';

import { useEngineState } from './engine-provider';

export function useStanding(): Standing {
  return standingOf(useEngineState((state) => state));
}
