import { i18n } from '../../locales/i18n';
import { describeMovement } from './movementText';

const t = i18n.getFixedT('en', 'passes');

function describeFill(litres, overrides) {
  const redemption = {
    stationName: 'Avondale',
    status: 'accepted',
    owedLitres: '0.0',
    ...overrides,
  };
  const { value, note } = describeMovement({ type: 'redemption', litres, redemption }, t);
  return [value, note].filter(Boolean).join(' | ').replaceAll('\u00a0', ' ');
}

test.each([
  ['-15.0', { litres: '15.0' }, '−15 L'],
  ['-5.0', { litres: '12.0', owedLitres: '7.0' }, '−5 L | 12 L filled, 7 L owed'],
  ['-5.0', { litres: '12.0' }, '−5 L | Part of a 12 L fill'],
  ['0.0', { litres: '8.0', status: 'reversed' }, '0 L | Reversed'],
])('a fill that moved %s L of %j reads "%s"', (litres, redemption, expectedText) => {
  expect(describeFill(litres, redemption)).toBe(expectedText);
});

test.each([
  ['sale', '20.0', 'Bought'],
  ['merge', '16.0', 'Merged from other passes'],
  ['merge', '-3.0', 'Merged into a new pass'],
  ['debt_recovery', '-7.0', 'Repaid litres owed'],
  ['newer_type', '-1.0', 'Adjustment'],
])('a %s of %s L reads "%s"', (type, litres, expectedTitle) => {
  expect(describeMovement({ type, litres, redemption: null }, t).title).toBe(expectedTitle);
});

test.each([
  ['reversed', 'Fill reversed'],
  ['accepted', 'Fill corrected'],
])('litres returned by a fill that is now %s read "%s"', (status, expectedTitle) => {
  const movement = { type: 'reversal', litres: '2.0', redemption: { status } };

  expect(describeMovement(movement, t).title).toBe(expectedTitle);
});
