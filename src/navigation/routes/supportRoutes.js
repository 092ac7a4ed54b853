import { CaseScreen } from '../../screens/Support/CaseScreen';
import { CasesScreen } from '../../screens/Support/CasesScreen';
import { PayoutScreen } from '../../screens/Support/PayoutScreen';
import { ReportProblemScreen } from '../../screens/Support/ReportProblemScreen';

/** @type {import('./index').Route[]} */
export const supportRoutes = [
  { name: 'Case', component: CaseScreen },
  { name: 'Cases', component: CasesScreen },
  { name: 'Payout', component: PayoutScreen },
  { name: 'ReportProblem', component: ReportProblemScreen },
];
