import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { defineSceneTests } from './scenes/defineSceneTests';
import { createRequestScene } from './scenes/requestScenes';
import { SCRIPTED_SCENES } from './scenes/scriptedScenes';
import { expect, test } from './support/fixtures';

/** Every screen but Account shares its loading and error layout with Home. */
const SCENES = [...SCRIPTED_SCENES, createRequestScene('home'), createRequestScene('account')];
/** Chromium itself logs each request that a scene makes fail. */
const FAILED_REQUEST_MESSAGE = /^Failed to load resource/;

/** Text that is fading in has too little contrast. A spinner never finishes. */
function finishAnimations(page: Page) {
  return page.evaluate(() =>
    document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations !== Infinity)
      .forEach((animation) => animation.finish()),
  );
}

async function findSeriousViolations(page: Page) {
  await finishAnimations(page);
  // Legacy mode does not open a second page for each analysis, which only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function findConsoleWarnings(page: Page) {
  return (await page.consoleMessages())
    .filter((message) => message.type() === 'warning' || message.type() === 'error')
    .map((message) => message.text())
    .filter((text) => !FAILED_REQUEST_MESSAGE.test(text));
}

test.describe('has no serious axe violation and no console warning', () => {
  defineSceneTests(SCENES, async (page, stateName) => {
    expect.soft(await findSeriousViolations(page), stateName).toEqual([]);
    expect.soft(await findConsoleWarnings(page), stateName).toEqual([]);
  });
});
