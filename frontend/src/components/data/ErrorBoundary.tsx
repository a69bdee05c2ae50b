import { hideAsync } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';

import { ErrorState } from '../ui/ErrorState';
import { Screen } from '../ui/Screen';

interface ErrorBoundaryProps {
  onReset: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(): void {
    void hideAsync();
  }

  private readonly handleRetry = (): void => {
    this.props.onReset();
    this.setState({ hasFailed: false });
  };

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen background="surface">
        <ErrorState
          title="Something went wrong"
          message="Your trips and drafts are safe. Retry to carry on."
          onRetry={this.handleRetry}
        />
      </Screen>
    );
  }
}
