import type { ReactElement } from 'react';
import { AppActivity } from './AppActivity';
import type { TestApp } from '../testing/TestApp';
import './phoneScreen.css';
import { SystemBars } from './SystemBars';
import { SystemScreen } from './SystemScreen';

/** The phone's display: the app, or the part of Android that covers it. */
export function PhoneScreen({ app }: { app: TestApp }): ReactElement {
  const { phone } = app;
  const isAppVisible = phone.appVisibility.isForeground();
  return (
    <main className="phone-screen" aria-label="Phone screen">
      <div className="app-window" inert={!isAppVisible}>
        {phone.isProcessRunning && (
          <AppActivity key={phone.processCount} services={app.services} />
        )}
      </div>
      {!isAppVisible && <SystemScreen phone={phone} />}
      {phone.deviceMonitor.state.isScreenOn && <SystemBars phone={phone} />}
    </main>
  );
}
