import type { Page } from '@playwright/test';

import { defineSceneTests } from './scenes/defineSceneTests';
import { PIPELINE_SCENE } from './scenes/pipelineScene';
import { REQUEST_SCENES } from './scenes/requestScenes';
import { SCRIPTED_SCENES } from './scenes/scriptedScenes';
import { expect, test } from './support/fixtures';

/** The default size and scheme come last, so that a scene continues in them. */
const PHONES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;

async function saveScreenshots(page: Page, stateName: string) {
  const devTools = await page.context().newCDPSession(page);
  for (const { width, height, insets } of PHONES) {
    await page.setViewportSize({ width, height });
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      // Unlike page.screenshot, this waits until two consecutive frames are equal.
      await expect(page).toHaveScreenshot([`${width}x${height}-${colorScheme}`, `${stateName}.png`]);
    }
  }
}

// Chromium lets React render between media query listeners, and react-native-web's useColorScheme resubscribes on
// every render, so some components would miss a change of scheme. One listener that calls them all prevents that.
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    const listeners = new Set<(event: MediaQueryListEvent) => void>();
    MediaQueryList.prototype.addListener = (listener) => listener && listeners.add(listener);
    MediaQueryList.prototype.removeListener = (listener) => listener && listeners.delete(listener);
    matchMedia('(prefers-color-scheme: dark)').addEventListener('change', (event) =>
      [...listeners].forEach((listener) => listener(event)),
    );
  }),
);

defineSceneTests([PIPELINE_SCENE, ...SCRIPTED_SCENES, ...REQUEST_SCENES], saveScreenshots);
