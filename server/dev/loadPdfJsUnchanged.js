import { readFile } from 'node:fs/promises';
import { URL } from 'node:url';

/** tsx rewrites and source-maps any module with a dynamic import, which costs pdf.js 300 MB and a second per thread. */
export async function load(url, context, nextLoad) {
  if (!url.includes('/pdfjs-dist/')) return nextLoad(url, context);
  return { format: 'module', source: await readFile(new URL(url)), shortCircuit: true };
}
