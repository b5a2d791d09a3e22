export interface Wording {
  text: string;
  /** The words of the fact that the question asks for, when they form one phrase. */
  answer?: string | undefined;
}

export interface HostQuestion extends Wording {
  technique:
    | 'keyed'
    | 'definition'
    | 'list'
    | 'tableRow'
    | 'date'
    | 'opener'
    | 'role'
    | 'complement'
    | 'count'
    | 'negation'
    | 'adjunct'
    | 'group'
    | 'reason'
    | 'comparison'
    | 'object'
    | 'action'
    | 'subject';
  /** For a definition, the term with its article, so that the question can be worded in other ways. */
  term?: string;
}
