import {
  Component,
  type ComponentType,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

interface Props extends PropsWithChildren {
  Fallback: ComponentType<{ onRetry(): void }>;
}

class ErrorBoundary extends Component<Props, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  render(): ReactNode {
    const { Fallback, children } = this.props;
    return this.state.failed ? (
      <Fallback onRetry={() => this.setState({ failed: false })} />
    ) : (
      children
    );
  }
}

export default ErrorBoundary;
