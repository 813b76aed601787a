import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { Button } from '../controls/Button';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { EmptyState } from './EmptyState';

type ErrorBoundaryProps = { children: ReactNode; errorHeader?: ReactNode };

/** Replaces `children` with an error screen when rendering them throws. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen header={this.props.errorHeader ?? <ScreenHeader />}>
        <EmptyState
          tone="error"
          icon={TriangleAlert}
          title="Something went wrong"
          message="This screen couldn’t be shown. Everything you saved is still on this device."
        >
          <Button
            label="Try again"
            icon={RefreshCw}
            onPress={() => this.setState({ hasError: false })}
          />
        </EmptyState>
      </Screen>
    );
  }
}
