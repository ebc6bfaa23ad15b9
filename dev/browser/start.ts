import type { ComponentType } from 'react';

import { switchOn } from './browser-phone';
import { Workbench } from './Workbench';

/** The app on the simulated phone. */
export function start(): ComponentType {
  switchOn();
  return Workbench;
}
