import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AdBanner } from '@/services/ad-banner';
import type { Engine } from '@/services/engine';
import type { EngineState } from '@/services/engine-state';

/** What an entry point hands to the app. */
export interface AppParts {
  engine: Engine;
  AdBanner?: AdBanner;
}

export const AppPartsContext = createContext<AppParts | null>(null);

export function useAppParts(): AppParts {
  const parts = use(AppPartsContext);
  if (!parts) throw new Error('Screens must be rendered inside SunfetchApp.');
  return parts;
}

export function useEngine(): Engine {
  return useAppParts().engine;
}

/** The selector must give the same value for the same state, so select parts and derive outside it. */
export function useEngineState<Part>(selector: (state: EngineState) => Part): Part {
  return useStore(useEngine().store, selector);
}
