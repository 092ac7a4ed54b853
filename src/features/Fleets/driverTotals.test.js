import { sumByGrade } from './driverTotals';

const LITRES = { assignedLitres: '20.0', usedLitres: '8.0', leftLitres: '12.0' };

test('each grade is summed on its own', () => {
  const [diesel, blend] = ['diesel', 'blend'].map((grade) => ({ grade, ...LITRES }));

  expect(sumByGrade([{ grades: [diesel, blend] }, { grades: [diesel] }])).toEqual([
    { grade: 'diesel', assigned: 400, used: 160, left: 240 },
    { grade: 'blend', assigned: 200, used: 80, left: 120 },
  ]);
});

test('a driver cached without grades keeps their totals', () => {
  expect(sumByGrade([LITRES])).toEqual([{ assigned: 200, used: 80, left: 120 }]);
});
