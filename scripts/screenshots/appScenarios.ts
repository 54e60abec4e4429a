import { LAYOUT_SCENARIOS } from './layoutScenarios';
import { PLAN_SCENARIOS } from './planScenarios';
import type { Scenario } from './scenario';
import { SETUP_SCENARIOS } from './setupScenarios';
import { TAB_SCENARIOS } from './tabScenarios';

export const APP_SCENARIOS: readonly Scenario[] = [
  ...SETUP_SCENARIOS,
  ...PLAN_SCENARIOS,
  ...TAB_SCENARIOS,
  ...LAYOUT_SCENARIOS,
];
