import type { Page } from '@playwright/test';

import type { Learner } from '../support/Learner';

interface SceneContext {
  page: Page;
  learner: Learner;
  /** Waits for an element with `expectedText` as its text or label, then has the state inspected. */
  captureState: (stateName: string, expectedText: string | RegExp) => Promise<void>;
}

/** A path through the app that reaches several states from one setup. */
export interface Scene {
  name: string;
  startsSignedOut?: boolean;
  visitStates: (context: SceneContext) => Promise<void>;
}
