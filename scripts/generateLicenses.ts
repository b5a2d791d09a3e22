import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

const OUTPUT_PATH = 'src/components/about/packageLicenses.json';

const appManifestSchema = z.object({ dependencies: z.record(z.string(), z.string()) });
const dependencyManifestSchema = z.object({ license: z.string() });

function readManifest(directory: string): unknown {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

function readLicense(packageName: string): string {
  return dependencyManifestSchema.parse(readManifest(join('node_modules', packageName))).license;
}

const packageNames = Object.keys(appManifestSchema.parse(readManifest('.')).dependencies).sort();
const licenses = Object.fromEntries(
  packageNames.map((packageName) => [packageName, readLicense(packageName)]),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
