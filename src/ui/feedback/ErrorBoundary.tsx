import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { Button } from '../controls/Button';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { EmptyState } from './EmptyState';

/** Replaces `children` with an error screen when rendering them throws. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen header={<ScreenHeader />}>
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
