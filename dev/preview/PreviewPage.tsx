import './previewPage.css';
import { useEffect, useReducer, useState, type ReactElement } from 'react';
import type { TestApp } from '../testing/TestApp';
import { BillingControls } from './cards/BillingControls';
import { ClockControls } from './cards/ClockControls';
import { ConnectionControls } from './cards/ConnectionControls';
import { FaultControls } from './cards/FaultControls';
import { HandlingControls } from './cards/HandlingControls';
import { LiveOutputs } from './cards/LiveOutputs';
import { ModelControls } from './cards/ModelControls';
import { PermissionControls } from './cards/PermissionControls';
import { ProcessControls } from './cards/ProcessControls';
import { RequestLog } from './cards/RequestLog';
import { SurfaceOutputs } from './cards/SurfaceOutputs';
import { PhoneScreen } from './PhoneScreen';
import { PreviewIcon } from './PreviewIcon';

/** The fakes are plain objects with no change events, so the page polls them. */
const REFRESH_INTERVAL_MS = 125;

interface PreviewPageProps {
  app: TestApp;
  onReset(): void;
}

export function PreviewPage({ app, onReset }: PreviewPageProps): ReactElement {
  const { phone } = app;
  const [, refreshPage] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => {
    const interval = setInterval(refreshPage, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <div onChange={refreshPage}>
      <PhoneScreen app={app} />
      <button
        className="panel-toggle"
        aria-label="Device controls"
        aria-expanded={isPanelOpen}
        onClick={() => setIsPanelOpen(!isPanelOpen)}
      >
        <PreviewIcon name={isPanelOpen ? 'xmark' : 'sliders'} size={11} />
        Device
      </button>
      <aside
        className="panel"
        aria-label="Simulated phone"
        data-open={isPanelOpen}
      >
        <header>
          <h1>Simulated phone</h1>
          <p>
            Set up the app, arm it, and lift the phone once the countdown ends.
          </p>
        </header>
        <div className="panel-columns">
          <div>
            <HandlingControls phone={phone} />
            <ConnectionControls phone={phone} />
            <ProcessControls phone={phone} onReset={onReset} />
          </div>
          <div>
            <LiveOutputs phone={phone} />
            <SurfaceOutputs phone={phone} />
            <RequestLog phone={phone} />
          </div>
          <div>
            <ClockControls phone={phone} />
            <PermissionControls phone={phone} />
            <BillingControls phone={phone} />
            <ModelControls phone={phone} />
            <FaultControls phone={phone} />
          </div>
        </div>
      </aside>
    </div>
  );
}
