import type { ReactNode } from 'react';
import { experimental_LayoutConformance as LayoutConformance, Platform } from 'react-native';

/**
 * Lays `children` out by the rules of CSS, without adding a box. By React Native's default rules, a view that is sized
 * by its content takes all the available space if a child has `flexGrow`, so a button in a row is as high as the page.
 */
export function StrictLayout({ children }: { children: ReactNode }) {
  return Platform.OS === 'web' ? children : <LayoutConformance mode="strict">{children}</LayoutConformance>;
}
