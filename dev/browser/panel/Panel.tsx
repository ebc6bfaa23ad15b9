import './panel.css';

import type { ReactElement } from 'react';

import { DeliveredList } from '@/dev/browser/DeliveredList';

import { Section } from './Controls';
import { AppSection, PermissionsSection, WalkSection } from './DeviceSections';
import { InstallSection } from './InstallSection';
import { PendingSection } from './PendingSection';
import { StoreSection } from './StoreSection';
import { TimeSection } from './TimeSection';

export function Panel(): ReactElement {
  return (
    <aside className="system panel" aria-label="Simulated phone">
      <header>
        <h1>Simulated phone</h1>
        <p className="quiet">
          Every control is also on <code>window.phone</code>.
        </p>
      </header>
      <div className="panel-column">
        <TimeSection />
        <WalkSection />
        <AppSection />
        <Section title="Delivered">
          <DeliveredList />
        </Section>
        <PendingSection />
      </div>
      <div className="panel-column">
        <InstallSection />
        <PermissionsSection />
        <StoreSection />
      </div>
    </aside>
  );
}
