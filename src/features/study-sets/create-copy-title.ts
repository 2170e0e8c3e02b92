import { countCodePoints, MAX_SET_TITLE_LENGTH } from '@/features/sync/study-data-rules';

/** Appends `suffix`, shortening `title` so that the result fits MAX_SET_TITLE_LENGTH. */
export function createCopyTitle(title: string, suffix: string): string {
  const maxLength = MAX_SET_TITLE_LENGTH - countCodePoints(suffix);
  return [...title].slice(0, maxLength).join('').trimEnd() + suffix;
}
