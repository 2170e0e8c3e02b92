import type { ReactElement, ReactNode } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

/** A closable screen that displays a state, such as locked or loading, instead of its content. */
export function FallbackScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <Screen>
      <ScreenHeader dismissal="close" />
      {children}
    </Screen>
  );
}
