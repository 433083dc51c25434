import { router } from 'expo-router';
import { Component, type ReactNode } from 'react';

import { CrashScreen } from './CrashScreen';

interface Props {
  children: ReactNode;
}

/** Catches an error inside one screen, so that the navigator survives to lead away from it. */
export class ScreenBoundary extends Component<Props, { error: Error | null }> {
  state: { error: Error | null } = { error: null };

  static getDerivedStateFromError = (error: Error) => ({ error });

  leave = async () => {
    router.dismissTo('/');
    this.setState({ error: null });
  };

  render() {
    const { error } = this.state;
    return error ? <CrashScreen error={error} retry={this.leave} /> : this.props.children;
  }
}
