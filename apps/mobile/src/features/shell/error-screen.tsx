import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { ThemeProvider } from '@/theme';

/** Replaces the app when a screen throws while rendering. The stores, and so the user's text, outlive it. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => hideSplashScreen(), []);
  return (
    <ThemeProvider preference="system">
      <Screen testID="error-screen">
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message={`Your code is kept. ${error.message}`}
        >
          <Button label="Try again" variant="primary" onPress={() => void retry()} />
        </EmptyState>
      </Screen>
    </ThemeProvider>
  );
}
