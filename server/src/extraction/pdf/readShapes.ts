import { OPS, Util, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Shape } from './types.ts';

type OperatorList = Awaited<ReturnType<PDFPageProxy['getOperatorList']>>;

const MAX_SHAPE_HEIGHT_PT = 8;
const MAX_SHAPE_WIDTH_PT = 150;
/** More shapes than this are a chart or a drawing. */
const MAX_SHAPE_COUNT = 1000;

/** Returns the bounding boxes of a page's small painted paths. */
export function readShapes({ fnArray, argsArray }: OperatorList, pageTransform: number[]): Shape[] {
  const shapes: Shape[] = [];
  const savedTransforms: number[][] = [];
  let transform = pageTransform;
  for (const [index, operator] of fnArray.entries()) {
    const operands = argsArray[index];
    if (operator === OPS.save || operator === OPS.paintFormXObjectBegin) savedTransforms.push(transform);
    if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) {
      transform = savedTransforms.pop() ?? pageTransform;
    }
    if (operator === OPS.transform) transform = Util.transform(transform, operands);
    if (operator === OPS.paintFormXObjectBegin && operands[0]) {
      transform = Util.transform(transform, operands[0]);
    }
    if (operator !== OPS.constructPath) continue;
    const [paintOperator, , bounds] = operands;
    if (bounds && paintOperator !== OPS.endPath) shapes.push(transformBounds(bounds, transform));
  }
  const smallShapes = shapes.filter(isSmall);
  return smallShapes.length <= MAX_SHAPE_COUNT ? smallShapes : [];
}

function transformBounds(bounds: number[], transform: number[]): Shape {
  const box: [number, number, number, number] = [Infinity, Infinity, -Infinity, -Infinity];
  Util.axialAlignedBoundingBox(bounds, transform, box);
  const [left, top, right, bottom] = box;
  return { left, top, right, bottom };
}

function isSmall({ left, top, right, bottom }: Shape): boolean {
  return bottom - top <= MAX_SHAPE_HEIGHT_PT && right - left <= MAX_SHAPE_WIDTH_PT;
}
