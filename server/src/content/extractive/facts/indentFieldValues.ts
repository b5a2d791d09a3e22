import type { SourceBlock } from '../../../extraction/types.ts';
import { isAttributeLabel } from './isAttributeLabel.ts';

const NEW_FIELD = /[:?]/;

/** Notes often leave the items after "Pros:" at the depth of that line. Indents them up to the next field. */
export function indentFieldValues(blocks: SourceBlock[]): SourceBlock[] {
  let fieldDepth: number | undefined;
  return blocks.map((block) => {
    if (block.kind === 'listItem' && block.depth === fieldDepth && !NEW_FIELD.test(block.text)) {
      return { ...block, depth: block.depth + 1 };
    }
    const isField =
      block.kind === 'listItem' && block.text.endsWith(':') && isAttributeLabel(block.text.slice(0, -1));
    fieldDepth = isField ? block.depth : undefined;
    return block;
  });
}
