import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

export function CreditsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="CreditsScreen" />
    </Screen>
  );
}
