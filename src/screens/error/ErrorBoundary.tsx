import { Component, type ReactNode } from 'react';
import type { ErrorLog } from '../../platform/system';
import { ErrorScreen } from './ErrorScreen';

interface ErrorBoundaryProps {
  errorLog: ErrorLog;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** An uncaught render error would end the process, and the alarm with it. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.errorLog.logError('render screen', error);
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <ErrorScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
