import { GRADES } from '../../constants/grades';

export const MIN_MERGE_COUNT = 2;
export const MAX_MERGE_COUNT = 100;

/**
 * The usable passes that have another of their grade, grouped by grade. If `firstPassId` is among
 * `passes`, only its grade is listed, with that pass first.
 */
export function listMergeablePasses(passes, firstPassId) {
  const firstPass = passes.find((pass) => pass.id === firstPassId);
  const orderedPasses = firstPass
    ? [firstPass, ...passes.filter((pass) => pass !== firstPass)]
    : passes;
  return (firstPass ? [firstPass.grade] : GRADES)
    .map((grade) => orderedPasses.filter((pass) => pass.grade === grade))
    .filter((group) => group.length >= MIN_MERGE_COUNT)
    .flat();
}

export function getEarliestExpiry(passes) {
  return Math.min(...passes.map((pass) => Date.parse(pass.expiresAt)));
}
