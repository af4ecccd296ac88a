import { Component } from 'react';

import { Crashed } from './Crashed';

/** Without `onRetry`, trying again mounts the children afresh. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  remount = () => this.setState({ hasFailed: false });

  render() {
    const { children, onRetry = this.remount } = this.props;

    return this.state.hasFailed ? <Crashed onRetry={onRetry} /> : children;
  }
}
