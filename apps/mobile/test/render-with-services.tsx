import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { OverlayHost } from '@/components/overlay';
import { type Services, ServicesContext } from '@/services/services';
import { ThemeProvider } from '@/theme';

export function renderWithServices(element: ReactElement, services: Services) {
  return render(element, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <ThemeProvider preference="dark">
          <OverlayHost>{children}</OverlayHost>
        </ThemeProvider>
      </ServicesContext>
    ),
  });
}
