import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

export function AccountScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="AccountScreen" />
    </Screen>
  );
}
