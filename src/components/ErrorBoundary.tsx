// Catches a render error. The screens below unmount, which ends a run and releases held buttons.
import { Component, type ReactNode } from 'react';
import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryState {
  error: Error | null;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <FailureScreen kind="crash" error={error} onRetry={() => this.setState({ error: null })} />
    );
  }
}
