import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

import { LockedFeatureState } from './locked-feature-state';
import { UnloadedState } from './storage-states';

/** A closable screen that displays a state, such as locked or loading, instead of its content. */
export function FallbackScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <Screen>
      <ScreenHeader dismissal="close" />
      {children}
    </Screen>
  );
}

export function LockedScreen(props: ComponentProps<typeof LockedFeatureState>): ReactElement {
  return (
    <FallbackScreen>
      <LockedFeatureState {...props} />
    </FallbackScreen>
  );
}

export function UnloadedScreen(props: ComponentProps<typeof UnloadedState>): ReactElement {
  return (
    <FallbackScreen>
      <UnloadedState {...props} />
    </FallbackScreen>
  );
}
