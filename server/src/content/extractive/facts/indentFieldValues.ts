import type { SourceBlock } from '../../../extraction/types.ts';

const FIELD = /^(?:[^\s:]+ ){0,5}[^\s:]+:$/;
const NEW_FIELD = /[:?]/;

/** Notes often leave the items after "Pros:" or "Do not:" at the depth of that line. Indents them up to the next field. */
export function indentFieldValues(blocks: SourceBlock[]): SourceBlock[] {
  let fieldDepth: number | undefined;
  return blocks.map((block) => {
    if (block.kind === 'listItem' && block.depth === fieldDepth && !NEW_FIELD.test(block.text)) {
      return { ...block, depth: block.depth + 1 };
    }
    fieldDepth = block.kind === 'listItem' && FIELD.test(block.text) ? block.depth : undefined;
    return block;
  });
}
