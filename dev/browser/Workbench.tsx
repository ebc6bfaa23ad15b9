import './phone.css';

import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { usePhone } from './browser-phone';
import { Panel } from './panel/Panel';
import { phoneTime } from './phone-time';
import { PhoneScreen } from './PhoneScreen';

/** Wider than an upright tablet, which shows only the app. */
const PANEL_FROM_WIDTH = 1040;

function StatusBar(): ReactElement {
  const { platform, muted } = usePhone().system.state;
  return (
    <div className="system status-bar" aria-hidden>
      <span>{phoneTime('t')}</span>
      <span>{muted ? 'Muted' : platform === 'ios' ? 'iOS' : 'Android'}</span>
    </div>
  );
}

export function Workbench(): ReactElement {
  const isWide = useWindowDimensions().width >= PANEL_FROM_WIDTH;
  return (
    <div className="workbench" data-wide={isWide}>
      <div className="frame">
        {isWide && <StatusBar />}
        <PhoneScreen />
      </div>
      {isWide && <Panel />}
    </div>
  );
}
