import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type PropsWithChildren } from 'react';

import { CrashScreen } from '@/screens/home/CrashScreen';

interface CrashBoundaryProps {
  onCrash?(error: unknown): void;
  onRestart(): void;
}

/** Replaces the app with an error screen after a rendering error, and mounts it again from stored data. */
export class CrashBoundary extends Component<PropsWithChildren<CrashBoundaryProps>, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    hideSplashScreen();
    this.props.onCrash?.(error);
  }

  private readonly restartApp = (): void => {
    this.props.onRestart();
    this.setState({ hasCrashed: false });
  };

  override render() {
    return this.state.hasCrashed ? <CrashScreen onRestart={this.restartApp} /> : this.props.children;
  }
}
