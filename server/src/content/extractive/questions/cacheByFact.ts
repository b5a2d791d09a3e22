import type { Fact } from '../facts/types.ts';

/** Computes a value once for each fact. A script is written several times while it is condensed. */
export function cacheByFact<Value extends object | number>(
  compute: (fact: Fact) => Value,
): (fact: Fact) => Value {
  const values = new WeakMap<Fact, Value>();
  return (fact) => {
    const value = values.get(fact) ?? compute(fact);
    values.set(fact, value);
    return value;
  };
}
