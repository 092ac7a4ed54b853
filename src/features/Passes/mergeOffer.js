import { sumRemainingDecilitres } from '../../utils/litres';
import { getEarliestExpiry, MAX_MERGE_COUNT, MIN_MERGE_COUNT } from '../Transfers/merging';
import { isPassRefundable } from './passStatus';

const isReserved = ({ reservation }, now) => Date.parse(reservation?.expiresAt) > now;

/**
 * The merge to offer for the pass `passId`, or null: the `usablePasses` of its grade, except that
 * passes with different labels stay apart. `shortenedDecilitres` would expire sooner than now.
 */
export function planMerge(usablePasses, passId, now) {
  const pass = usablePasses.find(({ id }) => id === passId);
  if (!pass || isReserved(pass, now)) {
    return null;
  }
  const others = usablePasses.filter(
    (other) => other !== pass && other.grade === pass.grade && !isReserved(other, now),
  );
  const labels = new Set([pass, ...others].map(({ label }) => label).filter(Boolean));
  const passes = [pass, ...others.filter(({ label }) => labels.size < 2 || label === pass.label)]
    .slice(0, MAX_MERGE_COUNT)
    // The merged pass keeps the first pass's label.
    .sort((first, second) => Boolean(second.label) - Boolean(first.label));
  if (passes.length < MIN_MERGE_COUNT) {
    return null;
  }
  const expiresAt = getEarliestExpiry(passes);
  const laterPasses = passes.filter((other) => Date.parse(other.expiresAt) > expiresAt);
  return {
    passIds: passes.map(({ id }) => id),
    decilitres: sumRemainingDecilitres(passes),
    shortenedDecilitres: sumRemainingDecilitres(laterPasses),
    expiresAt,
    hasRefundablePass: passes.some((other) => isPassRefundable(other, now)),
  };
}
