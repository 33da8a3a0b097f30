import { getLayoutSize, type Sprite } from './sprite';
import type { Stage } from './stage';

export interface Cost {
  animatedViewCount: number;
  /** Summed layout area of the SVGs, in screens. On Android each owns a bitmap of its size. */
  svgScreens: number;
}

export const SINGLE_SOUND_BUDGET: Cost = { animatedViewCount: 40, svgScreens: 5 };
/** Two pictures are mounted during a crossfade, so together they stay within twice this. */
export const MIX_BUDGET: Cost = { animatedViewCount: 50, svgScreens: 5 };

export function measureCost(sprites: readonly Sprite[], stage: Stage): Cost {
  const screenArea = stage.width * (stage.bottom - stage.top) * stage.scale ** 2;
  const svgArea = sprites
    .map((sprite) => getLayoutSize(sprite, stage))
    .reduce((sum, { width, height }) => sum + width * height, 0);
  return {
    animatedViewCount: sprites.filter(({ motions }) => motions !== undefined).length,
    svgScreens: svgArea / screenArea,
  };
}

/** Returns the essentials, and each group of details, in the given order, that still fits. */
export function selectWithinBudget<Item extends Sprite>(
  essentials: Item[],
  detailGroups: Item[][],
  budget: Cost,
  stage: Stage,
): Item[] {
  const selected = [...essentials];
  let { animatedViewCount, svgScreens } = measureCost(essentials, stage);
  for (const group of detailGroups) {
    const cost = measureCost(group, stage);
    if (animatedViewCount + cost.animatedViewCount > budget.animatedViewCount) continue;
    if (svgScreens + cost.svgScreens > budget.svgScreens) continue;
    animatedViewCount += cost.animatedViewCount;
    svgScreens += cost.svgScreens;
    selected.push(...group);
  }
  return selected;
}
