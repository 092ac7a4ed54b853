import { MIN_DECILITRES, parseLitres, parseOptionalLitres } from '../../utils/litres';

export const MIN_PORTION_COUNT = 2;
const MAX_PORTION_COUNT = 10;

export function getMaxPortionCount(totalDecilitres) {
  return Math.min(MAX_PORTION_COUNT, Math.floor(totalDecilitres / MIN_DECILITRES));
}

/** Portions that differ by at most one decilitre and sum to `totalDecilitres`. */
export function splitEvenly(totalDecilitres, portionCount) {
  const share = Math.floor(totalDecilitres / portionCount);
  const remainder = totalDecilitres % portionCount;
  return Array.from({ length: portionCount }, (_, index) => share + (index < remainder ? 1 : 0));
}

function getSplitStatus(portions, remainder) {
  if (portions.some(({ errorKey }) => errorKey)) {
    return 'incomplete';
  }
  if (portions.every(({ decilitres }) => !decilitres)) {
    return 'empty';
  }
  if (remainder !== 0) {
    return remainder > 0 ? 'under' : 'over';
  }
  return portions.every(({ decilitres }) => decilitres) ? 'exact' : 'incomplete';
}

/**
 * Checks typed portions. A blank one has neither `decilitres` nor `errorKey`.
 * `status` is 'empty', 'under', 'over', 'incomplete' or 'exact'.
 */
export function validateSplit(texts, totalDecilitres) {
  const portions = texts.map(parseOptionalLitres);
  const remainder = portions.reduce(
    (rest, { decilitres = 0 }) => rest - decilitres,
    totalDecilitres,
  );
  return { portions, remainder, status: getSplitStatus(portions, remainder) };
}

/** Checks the typed litres of a send. Returns `{decilitres}` or `{errorKey}`. */
export function validateSendAmount(text, totalDecilitres) {
  const amount = parseLitres(text);
  if (amount.errorKey) {
    return amount;
  }
  const remainder = totalDecilitres - amount.decilitres;
  if (amount.decilitres < MIN_DECILITRES) {
    return { errorKey: 'send.tooSmall' };
  }
  if (remainder < 0) {
    return { errorKey: 'send.tooLarge' };
  }
  return remainder > 0 && remainder < MIN_DECILITRES
    ? { errorKey: 'send.remainderTooSmall' }
    : amount;
}
