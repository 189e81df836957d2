import { Component, type ReactNode } from 'react';
import type { ErrorLog } from '../../platform/system';

interface FallbackBoundaryProps {
  errorLog: ErrorLog;
  /** Without it, nothing replaces the children. */
  renderFallback?(retryRender: () => void): ReactNode;
  children: ReactNode;
}

interface FallbackBoundaryState {
  hasError: boolean;
}

/** Logs a render error of `children` and replaces them. */
export class FallbackBoundary extends Component<
  FallbackBoundaryProps,
  FallbackBoundaryState
> {
  state = { hasError: false };

  static getDerivedStateFromError(): FallbackBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.errorLog.logError('render screen', error);
  }

  render(): ReactNode {
    return this.state.hasError
      ? this.props.renderFallback?.(() => this.setState({ hasError: false }))
      : this.props.children;
  }
}
