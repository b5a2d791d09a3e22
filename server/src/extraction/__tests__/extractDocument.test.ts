import { readFile } from 'node:fs/promises';
import { PDFHexString, StandardFonts } from 'pdf-lib';
import { describe, expect, it } from 'vitest';
import { extractDocument } from '../extractDocument.ts';
import { formatBlocks } from './blocks.ts';
import { createPdf } from './createPdf.ts';

const SENTENCE = 'The heart has four chambers.';

describe('extractDocument with a PDF', () => {
  it('numbers the blocks and gives each its page', async () => {
    const source = await createPdf([[{ text: SENTENCE }], [{ text: 'The lungs have five lobes.' }]]);

    const { blocks } = await extractDocument(source);

    expect(blocks).toEqual([
      { index: 0, kind: 'paragraph', pageNumber: 1, text: SENTENCE },
      { index: 1, kind: 'paragraph', pageNumber: 2, text: 'The lungs have five lobes.' },
    ]);
  });

  it('lists a blank page as skipped', async () => {
    const source = await createPdf([[{ text: SENTENCE }], []]);

    const { skippedPages } = await extractDocument(source);

    expect(skippedPages).toEqual([{ pageNumber: 2, reason: 'noText' }]);
  });

  it('takes a heading from the weight of its font', async () => {
    const source = await createPdf([
      [{ text: 'Heart anatomy', y: 180, font: StandardFonts.HelveticaBold }, { text: SENTENCE }],
    ]);

    const { blocks } = await extractDocument(source);

    expect(formatBlocks(blocks)).toEqual(['# Heart anatomy', SENTENCE]);
  });

  it('leaves out rotated margin text', async () => {
    const source = await createPdf([
      [{ text: SENTENCE }, { text: 'Draft copy', x: 30, y: 400, rotation: 90 }],
    ]);

    const { blocks } = await extractDocument(source);

    expect(formatBlocks(blocks)).toEqual([SENTENCE]);
  });

  it.each([90, 180, 270])('reads a page whose text is all rotated by %i degrees', async (rotation) => {
    const source = await createPdf([[{ text: SENTENCE, x: 300, y: 400, rotation }]]);

    const { blocks } = await extractDocument(source);

    expect(formatBlocks(blocks)).toEqual([SENTENCE]);
  });

  it('reads a bullet that is drawn as a shape', async () => {
    const source = await createPdf([[{ text: SENTENCE }]], (pdf) =>
      pdf.getPage(0).drawCircle({ x: 63, y: 595, size: 1.5 }),
    );

    const { blocks } = await extractDocument(source);

    expect(formatBlocks(blocks)).toEqual([`- ${SENTENCE}`]);
  });

  it('gives the same blocks for the sample PDF as for the Markdown that it was printed from', async () => {
    const readSample = (name: string) => readFile(new URL(`../../../dev/samples/${name}`, import.meta.url));
    const markdown = await extractDocument({
      kind: 'text',
      text: String(await readSample('cardiac-pharmacology.md')),
    });

    const pdf = await extractDocument({ kind: 'pdf', data: await readSample('cardiac-pharmacology.pdf') });

    expect(formatBlocks(pdf.blocks)).toEqual(formatBlocks(markdown.blocks));
  });
});

describe('extractDocument refusals', () => {
  it.each([
    ['', 'notPdf'],
    ['PK zipped document', 'notPdf'],
    ['%PDF-1.7 truncated', 'pdfCorrupt'],
  ])('refuses the bytes %j as %s', async (content, code) => {
    await expect(extractDocument({ kind: 'pdf', data: Buffer.from(content) })).rejects.toMatchObject({
      code,
    });
  });

  it('refuses a PDF that needs a password', async () => {
    const source = await createPdf([[{ text: SENTENCE }]], ({ context }) => {
      const hash = PDFHexString.of('ab'.repeat(32));
      context.trailerInfo.Encrypt = context.obj({ Filter: 'Standard', V: 1, R: 2, O: hash, U: hash, P: -4 });
    });

    await expect(extractDocument(source)).rejects.toMatchObject({ code: 'pdfEncrypted' });
  });

  it("refuses a scan whose only text is the scanner's stamp", async () => {
    const stamp = { text: 'Scanned with a mobile scanner app', y: 770 };
    const source = await createPdf([[stamp], [stamp]]);

    await expect(extractDocument(source)).rejects.toMatchObject({ code: 'pdfScanned' });
  });

  it('refuses 301 pages and reports the count', async () => {
    const source = await createPdf(Array.from({ length: 301 }, () => []));

    await expect(extractDocument(source)).rejects.toMatchObject({
      code: 'tooManyPages',
      details: { pageCount: 301 },
    });
  });

  it('refuses a document of questions with no key', async () => {
    const text =
      'Practice test\n\n1. Which organ makes insulin?\nA. The liver\nB. The pancreas\nC. The spleen';

    await expect(extractDocument({ kind: 'text', text })).rejects.toMatchObject({ code: 'noAnswerKey' });
  });

  it('reports another language without refusing it', async () => {
    const text = 'Das Herz ist ein Muskel und pumpt das Blut durch den Körper.';

    const { isEnglish } = await extractDocument({ kind: 'text', text });

    expect(isEnglish).toBe(false);
  });
});
