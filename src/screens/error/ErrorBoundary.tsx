import type { PropsWithChildren, ReactElement } from 'react';
import type { ErrorLog } from '../../platform/system';
import { ErrorScreen } from './ErrorScreen';
import { FallbackBoundary } from './FallbackBoundary';

/** An uncaught render error would end the process, and the alarm with it. */
export function ErrorBoundary({
  errorLog,
  children,
}: PropsWithChildren<{ errorLog: ErrorLog }>): ReactElement {
  return (
    <FallbackBoundary
      errorLog={errorLog}
      renderFallback={retryRender => <ErrorScreen onRetry={retryRender} />}
    >
      {children}
    </FallbackBoundary>
  );
}
