import type { PresentationDisplay } from '@/services/presentation-display';

/** A browser window cannot rotate, so this only records the lock on the `<html>` element. */
export const browserPresentationDisplay: PresentationDisplay = {
  startPresentation: () => {
    document.documentElement.setAttribute('data-orientation-lock', 'landscape');
    return () => document.documentElement.removeAttribute('data-orientation-lock');
  },
};
