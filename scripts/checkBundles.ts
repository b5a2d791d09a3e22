import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { EXPO_ENVIRONMENT } from '../dev/expoEnvironment';

const OUTPUT_DIRECTORY = 'artifacts/bundles';
const MAX_ANDROID_BUNDLE_BYTE_COUNT = 7_500_000;
/** For Linux, React Native ships the Hermes compiler only as an x64 binary. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';
const DEVELOPMENT_MODULE_PATH = /^\/(dev|e2e|test)\//;

const platformMetadataSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({
  fileMetadata: z.object({ android: platformMetadataSchema, ios: platformMetadataSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const assetMapSchema = z.record(z.string(), z.object({ name: z.string(), fileSystemLocation: z.string() }));
const nativeConfigSchema = z.object({
  ios: z.object({ infoPlist: z.object({ UIBackgroundModes: z.array(z.string()) }) }),
  android: z.object({ permissions: z.array(z.string()) }),
});

function runExpo(commandArguments: string[]): string {
  // Without an address the minifier would reduce the entry point to its configuration error.
  const env = { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env, ...EXPO_ENVIRONMENT };
  return execFileSync('expo', commandArguments, { env, encoding: 'utf8', stdio: 'pipe' });
}

function exportBundles(): void {
  runExpo([
    'export',
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    '--dump-assetmap',
    `--output-dir=${OUTPUT_DIRECTORY}`,
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ]);
}

function readOutputFile<Value>(fileName: string, schema: z.ZodType<Value>): Value {
  return schema.parse(JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8')));
}

function checkBackgroundAudio(): void {
  const configJson = runExpo(['config', '--type=introspect', '--json']);
  const { ios, android } = nativeConfigSchema.parse(JSON.parse(configJson));
  assert(ios.infoPlist.UIBackgroundModes.includes('audio'), 'UIBackgroundModes lacks "audio"');
  for (const permission of ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MEDIA_PLAYBACK', 'WAKE_LOCK']) {
    assert(
      android.permissions.includes(`android.permission.${permission}`),
      `android.permissions lacks ${permission}`,
    );
  }
  console.log('Background audio is configured for iOS and Android');
}

function checkModules(platform: string, bundlePath: string): void {
  const { sources } = readOutputFile(`${bundlePath}.map`, sourceMapSchema);
  assert(
    sources.includes('/index.ts'),
    `the ${platform} source map does not list the entry point as /index.ts`,
  );
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATH.test(source));
  assert(developmentModules.length === 0, `the ${platform} bundle includes ${developmentModules.join(', ')}`);
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/`);
}

function checkAndroidBundleSize(bundlePath: string): void {
  if (!HAS_HERMES_COMPILER) {
    console.log(
      `The android bundle size is not checked: there is no Hermes compiler for arch ${process.arch}`,
    );
    return;
  }
  const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundlePath));
  assert(
    size < MAX_ANDROID_BUNDLE_BYTE_COUNT,
    `size ${size} exceeds MAX_ANDROID_BUNDLE_BYTE_COUNT ${MAX_ANDROID_BUNDLE_BYTE_COUNT}`,
  );
  console.log(`The android Hermes bundle takes ${size} of ${MAX_ANDROID_BUNDLE_BYTE_COUNT} bytes`);
}

function checkIconFonts(): void {
  const assets = Object.values(readOutputFile('assetmap.json', assetMapSchema));
  const fontNames = assets
    .filter((asset) => asset.fileSystemLocation.includes('vector-icons'))
    .map(({ name }) => name);
  assert.deepEqual(fontNames, ['MaterialCommunityIcons']);
  console.log('MaterialCommunityIcons is the only icon font');
}

checkBackgroundAudio();
exportBundles();
const { android, ios } = readOutputFile('metadata.json', metadataSchema).fileMetadata;
checkModules('ios', ios.bundle);
checkModules('android', android.bundle);
checkIconFonts();
checkAndroidBundleSize(android.bundle);
