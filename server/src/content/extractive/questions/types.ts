export interface HostQuestion {
  technique:
    'keyed' | 'definition' | 'list' | 'tableRow' | 'opener' | 'adjunct' | 'complement' | 'object' | 'action';
  text: string;
}
