import { findFigure } from '@/dataset/dataset';
import type { Figure } from '@/dataset/types';

/** Skips the ids that this dataset version does not contain. The set itself keeps them. */
export function getKnownFigures(figureIds: string[]): Figure[] {
  return figureIds.flatMap((id) => findFigure(id) ?? []);
}
