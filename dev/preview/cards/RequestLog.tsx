import type { ReactElement } from 'react';
import type { FakePhone } from '../../fakes/FakePhone';
import { ControlCard } from './ControlCard';

export function RequestLog({ phone }: { phone: FakePhone }): ReactElement {
  const { dialer, errorLog, externalApps, speech } = phone;
  const errorEntry = errorLog.entries.at(-1);
  const latestValues = {
    Called: dialer.placedCalls.at(-1),
    Dialer: dialer.dialerNumbers.at(-1),
    Spoken: speech.utterances.at(-1)?.text,
    Link: externalApps.openedUrls.at(-1),
    Shared: externalApps.sharedContents.at(-1)?.text,
    Error: errorEntry && `${errorEntry.operation}: ${errorEntry.error}`,
  };
  return (
    <ControlCard title="Latest requests and errors">
      {Object.entries(latestValues).map(([label, value]) => (
        <p key={label} className="log-entry">
          <strong>{label}</strong> {value ?? 'None'}
        </p>
      ))}
    </ControlCard>
  );
}
