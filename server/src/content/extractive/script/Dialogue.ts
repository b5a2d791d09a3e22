import { uniq } from 'es-toolkit';
import type { Speaker } from '../../../speech/types.ts';
import type { ScriptTurn } from '../../types.ts';
import type { Fact } from '../facts/types.ts';

export const HOST_NAMES: Record<Speaker, string> = { hostA: 'Maya', hostB: 'Theo' };

/** Collects turns, giving each to the host who did not speak last unless told otherwise. */
export class Dialogue {
  readonly turns: ScriptTurn[] = [];
  /** The turn that first states each fact, in teaching order. */
  readonly turnIndexByFact = new Map<Fact, number>();
  private nextSpeaker: Speaker = 'hostA';

  get nextHostName(): string {
    return HOST_NAMES[this.nextSpeaker];
  }

  addTurn(role: ScriptTurn['role'], text: string, facts: Fact[] = [], pauseAfterSec = 0): void {
    for (const fact of facts) {
      if (!this.turnIndexByFact.has(fact)) this.turnIndexByFact.set(fact, this.turns.length);
    }
    const blockIndexes = uniq(facts.flatMap((fact) => fact.blockIndexes));
    this.turns.push({ speaker: this.nextSpeaker, role, text, blockIndexes, pauseAfterSec });
    this.switchSpeaker();
  }

  /** Called between two turns, this lets the same host speak again. */
  switchSpeaker(): void {
    this.nextSpeaker = this.nextSpeaker === 'hostA' ? 'hostB' : 'hostA';
  }
}
