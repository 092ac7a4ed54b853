import { GRADES } from '../../constants/grades';
import { toDecilitres } from '../../utils/litres';

export const TOTAL_NAMES = ['assigned', 'used', 'left'];

/**
 * The decilitres assigned to, used by and left with `drivers`, for each grade that they have had.
 * @returns {{grade?: string, assigned: number, used: number, left: number}[]}
 */
export function sumByGrade(drivers) {
  // A list that an earlier version cached has totals without a grade until it is fetched again.
  const rows = drivers.flatMap((driver) => driver.grades ?? [driver]);
  const sumGrade = (grade, name) =>
    rows
      .filter((row) => row.grade === grade)
      .reduce((total, row) => total + toDecilitres(row[`${name}Litres`]), 0);

  return [...GRADES, undefined]
    .map((grade) => ({
      grade,
      ...Object.fromEntries(TOTAL_NAMES.map((name) => [name, sumGrade(grade, name)])),
    }))
    .filter(({ assigned }) => assigned > 0);
}
