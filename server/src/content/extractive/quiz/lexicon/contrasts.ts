// Pairs of opposites, in the format of createPhraseMatcher. Those that common sense decides are left out.
export const CONTRASTS = String.raw`
  increase(s), decrease(s); increased, decreased; increasing, decreasing; reduce(s), increase(s); reduced, increased
  raises, lowers; slows, speeds up; strengthen(s), weaken(s); shorten(s), lengthen(s); goes up, goes down
  rise(s), fall(s) @ (?<! of | the )#( and|[.,;])
  widen(s), narrow(s) @ # the
  inside, outside @ # (of |the )
  active, passive @ # (transport|immunity|attack)
  physical, logical @ # (address|topology|access)
  dilate(s), constrict(s); stimulate(s), inhibit(s); activate, suppress; activates, suppresses; attract(s), repel(s)
  absorb(s), release(s) @ heat|energy
  higher, lower; highest, lowest; high, low; larger, smaller; largest, smallest; wider, narrower
  faster, slower; stronger, weaker; heavier, lighter; older, younger; warm, cold
  longer, shorter @ (?<!no )#
  maximum, minimum @ (?<!at a )#
  greater than, less than; more than, less than; before, after; above, below
  internal, external; inbound, outbound; upstream, downstream; northern, southern; eastern, western
  horizontal, vertical; horizontally, vertically; clockwise, counterclockwise
  directly, inversely @ proportional
  positive, negative; positively, negatively; static, dynamic; temporary, permanent; short-term, long-term
  fixed, variable @ # (cost|rate|length|size|expense)
  manual, automatic @ # \w
  manually, automatically; mandatory, optional; enabled, disabled; explicit, implicit; public, private
  global, regional; centralized, decentralized; symmetric, asymmetric; synchronous, asynchronous
  encrypt(s), decrypt(s); stateful, stateless; connectionless, connection-oriented; analog, digital
  series, parallel @ circuit|resistor|connected
  scalar, vector @ quantit
  discrete, continuous @ variable|data|distribution
  null, alternative @ # hypothes
  sample, population @ # (mean|proportion|variance|parameter|statistic)
  parallel, perpendicular; qualitative, quantitative; dependent, independent; one-sided, two-sided; row(s), column(s)
  acute, chronic; benign, malignant; innate, adaptive; systolic, diastolic; sympathetic, parasympathetic
  arteries, veins; arterial, venous; proximal, distal; anterior, posterior; males, females
  aerobic, anaerobic; agonist(s), antagonist(s); intracellular, extracellular; hypertonic, hypotonic
  acidic, alkaline; bacterial, viral; prokaryotic, eukaryotic
  dominant, recessive @ allele|gene|trait|autosomal
  oxidation, reduction @ electron
  peak, trough @ level|dose
  buyer(s), seller(s); lender(s), borrower(s); landlord(s), tenant(s); plaintiff(s), defendant(s)
  imports, exports; tangible, intangible
  debit(s), credit(s) @ account|asset|liabilit|cash
  civil, criminal @ court|law|penalt|case
  gross, net @ income|profit|pay|lease
  supply, demand @ price
`;
