// Each line is a pair of opposites. Pairs that common sense decides, such as safe and unsafe, are left out.
// createPhraseMatcher describes the format.
export const CONTRASTS = String.raw`
  increase(s), decrease(s)
  increased, decreased
  increasing, decreasing
  reduce(s), increase(s)
  reduced, increased
  raises, lowers
  rise(s), fall(s) @ (?<! of | the )#( and|[.,;])
  widen(s), narrow(s) @ # the
  slows, speeds up
  strengthen(s), weaken(s)
  shorten(s), lengthen(s)
  goes up, goes down
  inside, outside @ # (of |the )
  active, passive @ # (transport|immunity|attack)
  physical, logical @ # (address|topology|access)
  dilate(s), constrict(s)
  stimulate(s), inhibit(s)
  activate, suppress
  activates, suppresses
  absorb(s), release(s) @ heat|energy
  attract(s), repel(s)
  encrypt(s), decrypt(s)
  higher, lower
  highest, lowest
  high, low
  larger, smaller
  largest, smallest
  longer, shorter @ (?<!no )#
  wider, narrower
  faster, slower
  stronger, weaker
  heavier, lighter
  older, younger
  warm, cold
  greater than, less than
  more than, less than
  maximum, minimum @ (?<!at a )#
  before, after
  above, below
  internal, external
  inbound, outbound
  input(s), output(s)
  upstream, downstream
  horizontal, vertical
  horizontally, vertically
  clockwise, counterclockwise
  northern, southern
  eastern, western
  directly, inversely @ proportional
  positive, negative
  positively, negatively
  static, dynamic
  fixed, variable @ # (cost|rate|length|size|expense)
  temporary, permanent
  short-term, long-term
  manual, automatic @ # \w
  manually, automatically
  mandatory, optional
  enabled, disabled
  explicit, implicit
  public, private
  global, regional
  centralized, decentralized
  symmetric, asymmetric
  synchronous, asynchronous
  stateful, stateless
  connectionless, connection-oriented
  analog, digital
  series, parallel @ circuit|resistor|connected
  parallel, perpendicular
  scalar, vector @ quantit
  qualitative, quantitative
  discrete, continuous @ variable|data|distribution
  dependent, independent
  null, alternative @ # hypothes
  sample, population @ # (mean|proportion|variance|parameter|statistic)
  one-sided, two-sided
  row(s), column(s)
  acute, chronic
  benign, malignant
  innate, adaptive
  systolic, diastolic
  sympathetic, parasympathetic
  arteries, veins
  arterial, venous
  proximal, distal
  anterior, posterior
  aerobic, anaerobic
  agonist(s), antagonist(s)
  dominant, recessive @ allele|gene|trait|autosomal
  intracellular, extracellular
  hypertonic, hypotonic
  acidic, alkaline
  bacterial, viral
  prokaryotic, eukaryotic
  oxidation, reduction @ electron
  peak, trough @ level|dose
  males, females
  debit(s), credit(s) @ account|asset|liabilit|cash
  buyer(s), seller(s)
  lender(s), borrower(s)
  landlord(s), tenant(s)
  plaintiff(s), defendant(s)
  civil, criminal @ court|law|penalt|case
  gross, net @ income|profit|pay|lease
  supply, demand @ price
  imports, exports
  tangible, intangible
`;
