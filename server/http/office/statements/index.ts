import { addScope, type Routes } from '../../routes/route';
import { chargeDecisionRoutes } from './chargeDecisions';
import { chargePageRoutes } from './chargePage';
import { importRoutes } from './importing';
import { statementPageRoutes } from './statementPage';

/** The pages of card statements. */
export const statementRoutes: Routes = (scope, core) => {
  // In a scope of their own, so that no other form takes a file.
  addScope(scope, importRoutes, core);
  statementPageRoutes(scope, core);
  chargePageRoutes(scope, core);
  chargeDecisionRoutes(scope, core);
};
