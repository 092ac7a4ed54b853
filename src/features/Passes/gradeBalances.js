import { GRADES } from '../../constants/grades';
import { sumRemainingDecilitres, toDecilitres } from '../../utils/litres';

/**
 * The `{grade, decilitres, sharedDecilitres}` of each grade that the user holds. `decilitres`
 * includes the `sharedBalances`: the `{grade, litres}` on codes that other people hold.
 */
export function listHeldGrades(usablePasses, sharedBalances = []) {
  return GRADES.map((grade) => {
    const sharedLitres = sharedBalances.find((balance) => balance.grade === grade)?.litres;
    const sharedDecilitres = toDecilitres(sharedLitres ?? 0);
    const passes = usablePasses.filter((pass) => pass.grade === grade);
    return {
      grade,
      decilitres: sumRemainingDecilitres(passes) + sharedDecilitres,
      sharedDecilitres,
    };
  }).filter(({ decilitres }) => decilitres > 0);
}
