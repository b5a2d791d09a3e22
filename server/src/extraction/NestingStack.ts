/** Turns a sequence of offsets, such as list indents, into nesting depths. A greater offset nests deeper. */
export class NestingStack {
  private offsets: number[] = [];

  /** Offsets that differ by at most `tolerance` are siblings. */
  constructor(private readonly tolerance = 0) {}

  /** Returns the 0-based depth of an item at `offset`. */
  push(offset: number): number {
    const depth = this.offsets.findLastIndex((openOffset) => openOffset < offset - this.tolerance) + 1;
    this.offsets.splice(depth, Infinity, offset);
    return depth;
  }

  has(offset: number): boolean {
    return this.offsets.some((openOffset) => Math.abs(openOffset - offset) <= this.tolerance);
  }

  clear(): void {
    this.offsets = [];
  }
}
