import type { Page } from 'playwright-core';

import type { PageOptions } from '../browser/appPage';

/** One state to capture: in both colour schemes, unless `colorScheme` names one. */
export type Scenario = PageOptions &
  Readonly<{
    /** The file name without its colour scheme and extension. */
    name: string;
    /** Brings the page from its first screen to the state. */
    run?(page: Page): Promise<void>;
  }>;
