import type { Page } from '@playwright/test';

import { test } from '../support/fixtures';
import type { Scene } from './Scene';

/** Defines a test for each scene, which calls `inspectState` in each of the scene's states. */
export function defineSceneTests(
  scenes: Scene[],
  inspectState: (page: Page, stateName: string) => Promise<void>,
) {
  for (const { name, startsSignedOut, visitStates } of scenes) {
    test.describe(() => {
      test.use({ isSignedIn: !startsSignedOut });

      test(name, ({ page, learner }) =>
        visitStates({
          page,
          learner,
          captureState: async (stateName, expectedText) => {
            const matches = page.getByText(expectedText).or(page.getByLabel(expectedText));
            await matches.filter({ visible: true }).first().waitFor();
            await inspectState(page, stateName);
          },
        }),
      );
    });
  }
}
