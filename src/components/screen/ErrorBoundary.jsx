import { Component } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlatformContext } from '../../platform/PlatformContext';
import { colors } from '../../theme';
import { EmptyState } from './StateViews';

/** Reports a rendering error and offers a way back. `onReset` runs before the children remount. */
export class ErrorBoundary extends Component {
  static contextType = PlatformContext;

  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.context.crashReporter.captureError(error);
  }

  resetError = () => {
    this.props.onReset?.();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <View style={styles.fallback}>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="Something went wrong"
          message="This screen could not be shown. Your money and saved drafts are safe."
          actionLabel="Go back"
          onAction={this.resetError}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  fallback: { flex: 1, backgroundColor: colors.background },
});
