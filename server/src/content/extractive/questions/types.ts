export interface HostQuestion {
  technique:
    | 'keyed'
    | 'definition'
    | 'list'
    | 'tableRow'
    | 'opener'
    | 'subject'
    | 'complement'
    | 'adjunct'
    | 'object'
    | 'consequence'
    | 'action';
  text: string;
  /** For a definition, the term with its article, so that the question can be worded in other ways. */
  term?: string;
}
