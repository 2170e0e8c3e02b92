import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

export function PaywallScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="PaywallScreen" />
    </Screen>
  );
}
