import { GRADES } from '../../constants/grades';
import {
  parseOptionalLitres,
  sumRemainingDecilitres,
  toDecilitres,
  toLitresInput,
  toLitresString,
} from '../../utils/litres';

export const MAX_RECIPIENT_COUNT = 100;

/** What the owner has chosen and typed. `litresTexts` is keyed by recipient id. */
export const EMPTY_DRAFT = {
  recipientIds: [],
  kind: null,
  grade: null,
  isEqual: true,
  equalText: '',
  litresTexts: {},
};

/** The draft that repeats a batch, without the recipients who have since been removed. */
export function buildRepeatDraft({ batch, outcomes }) {
  const entries = outcomes
    .filter(({ recipient }) => !recipient.isRemoved)
    .map(({ recipient, litres }) => [recipient.id, toLitresInput(toDecilitres(litres))]);
  const texts = new Set(entries.map(([, text]) => text));
  const isEqual = texts.size === 1;
  return {
    recipientIds: entries.map(([recipientId]) => recipientId),
    kind: batch.kind,
    grade: batch.grade,
    isEqual,
    equalText: isEqual ? [...texts][0] : '',
    litresTexts: isEqual ? {} : Object.fromEntries(entries),
  };
}

/** `{grade, decilitres}` for each grade that `passes` hold, the largest first. */
export function listGradeBalances(passes) {
  return GRADES.map((grade) => ({
    grade,
    decilitres: sumRemainingDecilitres(passes.filter((pass) => pass.grade === grade)),
  }))
    .filter(({ decilitres }) => decilitres > 0)
    .sort((first, second) => second.decilitres - first.decilitres);
}

/** One `{recipient, text, decilitres, errorKey}` each. An individual amount starts as the equal one. */
export function buildRows({ isEqual, equalText, litresTexts }, recipients) {
  return recipients.map((recipient) => {
    const text = isEqual ? equalText : (litresTexts[recipient.id] ?? equalText);
    return { recipient, text, ...parseOptionalLitres(text) };
  });
}

export function sumRowDecilitres(rows) {
  return rows.reduce((total, { decilitres = 0 }) => total + decilitres, 0);
}

/** The translation key of the reason that `rows` cannot be sent, or undefined. */
export function findBlockerKey(rows, availableDecilitres) {
  if (sumRowDecilitres(rows) > availableDecilitres) {
    return 'litresStep.exceedsBalance';
  }
  return rows.some(({ decilitres }) => !decilitres) ? 'litresStep.incomplete' : undefined;
}

/** The body of `POST /batches/preview`, and with `kind` that of `POST /batches`. */
export function buildPlanBody({ grade, rows }) {
  return {
    grade,
    rows: rows.map(({ recipient, decilitres }) => ({
      recipientId: recipient.id,
      litres: toLitresString(decilitres),
    })),
  };
}

/** The draft's own choices, or else what suits `recipients`: the grade that they all had last. */
export function chooseKindAndGrade(draft, recipients, balances) {
  const lastGrades = [...new Set(recipients.flatMap(({ lastSend }) => lastSend?.grade ?? []))];
  const allUseApp = recipients.every(({ deliveryMethod }) => deliveryMethod === 'app');
  return {
    kind: draft.kind ?? (allUseApp ? 'gift' : 'driver_pass'),
    grade:
      draft.grade ?? (lastGrades.length === 1 ? lastGrades[0] : (balances[0]?.grade ?? GRADES[0])),
  };
}
