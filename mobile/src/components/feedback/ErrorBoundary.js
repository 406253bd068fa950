import { Component } from 'react';
import EmptyState from './EmptyState';

/** Replaces the app with a retry screen when rendering throws. Services, and so the event queue, keep running. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="Everything that you had saved is safe."
        action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
      />
    );
  }
}
