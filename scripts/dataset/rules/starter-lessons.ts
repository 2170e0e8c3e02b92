import type { Dataset } from '@/dataset/types';
import { studySetFieldsSchema } from '@/features/sync/study-data-rules';

/** Users copy a lesson into their own study sets, so it must be a valid study set. */
export function checkStarterLessons({ starterLessons }: Dataset): string[] {
  return starterLessons.flatMap((lesson) =>
    (studySetFieldsSchema.safeParse(lesson).error?.issues ?? []).map(
      ({ message }) => `${lesson.id}: not a valid study set (${message})`,
    ),
  );
}
