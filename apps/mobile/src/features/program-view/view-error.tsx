import { Component, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/banner';
import { metrics } from '@/theme';

export function ViewError({ reason }: { reason: string }) {
  return <Banner tone="error" title="This view can’t be shown" message={reason} style={styles.banner} />;
}

interface ViewErrorBoundaryProps {
  /** Rendering is tried again when this changes. */
  resetKey: unknown;
  children: ReactNode;
}

interface ViewErrorBoundaryState {
  resetKey: unknown;
  reason: string | null;
}

/** Keeps an error in rendering a program's view from reaching the app's own screens. */
export class ViewErrorBoundary extends Component<ViewErrorBoundaryProps, ViewErrorBoundaryState> {
  override state: ViewErrorBoundaryState = { resetKey: this.props.resetKey, reason: null };

  static getDerivedStateFromProps({ resetKey }: ViewErrorBoundaryProps, state: ViewErrorBoundaryState) {
    return resetKey === state.resetKey ? null : { resetKey, reason: null };
  }

  static getDerivedStateFromError(error: unknown) {
    return { reason: String(error) };
  }

  override render() {
    return this.state.reason === null ? this.props.children : <ViewError reason={this.state.reason} />;
  }
}

const styles = StyleSheet.create({
  banner: {
    width: '92%',
    maxWidth: metrics.sheetWidth,
    alignSelf: 'center',
    marginVertical: metrics.floatingInset,
  },
});
