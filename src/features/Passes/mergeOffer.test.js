import { buildPass, DAY_MS, FIXED_TIME, getTimeAfter, HOUR_MS } from '../../../dev/api/fixtures';
import { planMerge } from './mergeOffer';

const planFor = (pass, ...others) => planMerge([pass, ...others], pass.id, FIXED_TIME);

test('the offer gives the total, the expiry and the litres that would expire sooner', () => {
  const older = buildPass({ remainingLitres: '3.0', expiresAt: getTimeAfter(DAY_MS) });

  expect(planFor(older, buildPass({ remainingLitres: '13.0' }))).toMatchObject({
    decilitres: 160,
    shortenedDecilitres: 130,
    expiresAt: FIXED_TIME + DAY_MS,
  });
});

test('another grade is not offered', () => {
  expect(planFor(buildPass(), buildPass({ grade: 'diesel' }))).toBeNull();
});

test("two cars' passes stay apart", () => {
  expect(planFor(buildPass({ label: 'Hilux' }), buildPass({ label: 'Fit' }))).toBeNull();
});

test('a new pass joins the only labelled one, whose label is kept', () => {
  const [newPass, labelledPass] = [buildPass(), buildPass({ label: 'Hilux' })];

  expect(planFor(newPass, labelledPass).passIds).toEqual([labelledPass.id, newPass.id]);
});

test('a pass that is in use at a pump is not offered', () => {
  const reservation = { expiresAt: getTimeAfter(HOUR_MS) };

  expect(planFor(buildPass(), buildPass({ reservation }))).toBeNull();
});
