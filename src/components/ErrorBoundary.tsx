import { Component, type ReactNode } from 'react';

interface Props {
  onError(error: unknown): void;
  /** Shown in place of the children. `restart` mounts them afresh. */
  fallback(restart: () => void): ReactNode;
  children: ReactNode;
}

/** Catches an error thrown while rendering, which would otherwise close the app or blank the page. */
export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    const { fallback, children } = this.props;
    return this.state.failed ? fallback(() => this.setState({ failed: false })) : children;
  }
}
