import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { SunfetchApp } from '@/components/SunfetchApp';
import { startNativeEngine } from '@/services/native/start';

const engine = startNativeEngine();

registerRootComponent(() => createElement(SunfetchApp, { engine }));
