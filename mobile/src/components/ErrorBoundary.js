import { Component } from 'react';

import CrashNotice from './CrashNotice';

const CRASH_LOOP_WINDOW_MS = 3000;

/**
 * Replaces its children with a way back when one throws, and calls onError(error, componentStack).
 * When they throw again right after a reset, the next reset calls onCrashLoop() first.
 */
export default class ErrorBoundary extends Component {
  state = { hasCrashed: false };
  resetAt = 0;
  isCrashLoop = false;

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error, { componentStack }) {
    this.isCrashLoop = Date.now() - this.resetAt < CRASH_LOOP_WINDOW_MS;
    this.props.onError(error, componentStack);
  }

  resetChildren = () => {
    if (this.isCrashLoop) this.props.onCrashLoop();
    this.resetAt = Date.now();
    this.setState({ hasCrashed: false });
  };

  render() {
    return this.state.hasCrashed ? (
      <CrashNotice onReset={this.resetChildren} />
    ) : (
      this.props.children
    );
  }
}
