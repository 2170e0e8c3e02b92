import { useCallback, useState } from 'react';

import { playSelectionHaptic } from '@/services/haptics';

export interface Steps {
  index: number;
  count: number;
  /** Does nothing past the first or the last step. */
  moveBy: (offset: 1 | -1) => void;
}

export function useSteps(count: number): Steps {
  const [index, setIndex] = useState(0);
  const moveBy = useCallback(
    (offset: number) => {
      const nextIndex = index + offset;
      if (nextIndex < 0 || nextIndex >= count) return;
      playSelectionHaptic();
      setIndex(nextIndex);
    },
    [index, count],
  );
  return { index, count, moveBy };
}
