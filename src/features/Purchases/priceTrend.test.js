import { buildPriceTrend } from './priceTrend';

const NOW = Date.parse('2027-01-11T00:00:00Z');
const buildPrice = (day, pricePerLitre, grade = 'diesel') => ({
  grade,
  pricePerLitre,
  effectiveFrom: `${day}T00:00:00Z`,
});

test('each price is a point at its time and height', () => {
  const history = [
    buildPrice('2027-01-01', '1.7000'),
    buildPrice('2027-01-02', '9.0000', 'blend'),
    buildPrice('2027-01-06', '1.5500'),
  ];

  expect(buildPriceTrend(history, 'diesel', NOW)).toMatchObject({
    changeCents: -15,
    points: [
      { x: 0, y: 1 },
      { x: 0.5, y: 0 },
    ],
  });
});

test('an older price starts the trend six months ago', () => {
  const { startTime } = buildPriceTrend([buildPrice('2025-01-01', '1.7000')], 'diesel', NOW);

  expect(new Date(startTime).toISOString()).toContain('2026-07-12');
});
