import { Component, type ComponentType, type ReactNode } from 'react';

export type FallbackProps = Readonly<{ onRetry(): void }>;

type Props = Readonly<{ Fallback: ComponentType<FallbackProps>; children: ReactNode }>;
type State = Readonly<{ hasError: boolean }>;

/** Shows `Fallback` after a rendering error. Retrying mounts the children again. */
export class ErrorBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override render(): ReactNode {
    const { Fallback, children } = this.props;
    if (!this.state.hasError) {
      return children;
    }
    return <Fallback onRetry={() => this.setState({ hasError: false })} />;
  }
}
