import { dataset, getFigure } from '@/dataset/dataset';
import type { Figure, Lifespan } from '@/dataset/types';

/** A lifespan with its years counted from Adam, who starts at 0. */
export interface Life extends Lifespan {
  figure: Figure;
  father: Figure | undefined;
  birthYear: number;
  endYear: number;
}

function calculateLives(): Life[] {
  const calculatedLives: Life[] = [];
  for (const lifespan of dataset.lifespans) {
    const fatherLife = calculatedLives.at(-1);
    const birthYear = (fatherLife?.birthYear ?? 0) + (lifespan.fatherAge ?? 0);
    calculatedLives.push({
      ...lifespan,
      figure: getFigure(lifespan.figureId),
      father: fatherLife?.figure,
      birthYear,
      endYear: birthYear + lifespan.yearsLived,
    });
  }
  return calculatedLives;
}

export const lives = calculateLives();

export const lastYear = Math.max(...lives.map(({ endYear }) => endYear));

export function findAliveAtBirth({ birthYear }: Life): Life[] {
  return lives.filter((life) => life.birthYear < birthYear && life.endYear > birthYear);
}
