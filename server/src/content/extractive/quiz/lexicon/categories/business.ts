const ACCOUNTING_AND_TAX = String.raw`
  balance sheet, income statement, cash flow statement, trial balance
  assets, liabilities, revenues, expenses @ debit|credit|equity|balance sheet
  accounts receivable, accounts payable, retained earnings, unearned revenue, prepaid expenses
  FIFO, LIFO, weighted average, specific identification @ inventory|cost
  depreciation, amortization, depletion + accretion @ asset|cost|intangible|loan|resource
  straight-line, double-declining, units-of-production + sum-of-the-years @ # (balance )?(method|depreciation)
  operating, investing, financing + noncash @ # activit @ cash
  accrual, cash + modified, tax @ # (basis|method) @ accounting|revenue|income|expense
  matching, going concern, materiality, conservatism @ # (principle|assumption|concept)
  current ratio, quick ratio, debt ratio + payout ratio
  liquidity, solvency, profitability + efficiency @ measures? (\S+ ){0,2}#[.,]|^#(:| is)
  unqualified, qualified, adverse + disclaimed @ # opinion
  inherent, control, detection + sampling @ ^# risk(:| is) @ audit|misstatement
  net present value, internal rate of return, payback period, profitability index
  progressive, regressive, proportional + retroactive @ # tax|tax\w* (is|are) #
  gross income, taxable income, net income + passive income
  tax credit(s), tax deduction(s) + tax deferral(s), tax lien(s)
  ordinary income, capital gains + tax-free income, gifts @ taxed (as|at) #
  head of household, married filing jointly, married filing separately, qualifying surviving spouse
  Roth IRA(s), traditional IRA(s), SEP IRA(s), SIMPLE IRA(s)
  sole proprietorship(s), general partnership(s), C corporation(s), S corporation(s)
  common stock, preferred stock, corporate bonds, Treasury bills, municipal bonds
  call option(s), put option(s), futures contract(s) + credit swap(s)
  market order(s), limit order(s), stop order(s) + day order(s)
  premium, discount + profit, penalty @ bond @ (sells?|sold|trades?|issued) at a #
`;

const INSURANCE = String.raw`
  deductible, coinsurance, copayment, premium @ ^(an? |the )?#(:| is) @ insur|pay|policy
  term life, whole life, universal life, variable life @ # @ insur|polic|premium|cash value
  subrogation, indemnity, estoppel, insurable interest, utmost good faith
  peril(s), hazard(s) + exposure(s), rider(s) @ ^(an? )?#(:| is| are) @ loss
  aleatory, unilateral, bilateral, implied @ # contract
  actual cash value, replacement cost, agreed value, salvage value
  HMO(s), PPO(s), HSA(s) + EPO(s)
  Medicare, Medicaid, Social Security, workers' compensation @ ^#(:| is| covers| pays| provides)
  collision, comprehensive, liability, uninsured motorist @ # coverage
  grace, elimination, free-look, contestability @ # period @ policy|premium|insur|benefit
`;

const REAL_ESTATE = String.raw`
  easement(s), lien(s), encroachment(s), covenant(s) @ land|propert|owner|deed|title|debt
  joint tenancy, tenancy in common, tenancy by the entirety, community property
  periodic tenancy, tenancy at will, tenancy at sufferance, estate for years
  fee simple, life estate, leasehold + remainder
  quitclaim deed(s), general warranty deed(s), special warranty deed(s), trust deed(s)
  eminent domain, escheat, adverse possession, police power
  grantor, grantee, mortgagor, mortgagee, lessor, lessee
  gross, net, percentage, ground @ # lease
  sales comparison, cost, income + residual @ # approach @ apprais|propert|comparable
  functional obsolescence, external obsolescence, physical deterioration + accrued appreciation
  redlining, blockbusting, steering, commingling @ neighborhood|buyer|lend|loan|funds|sell
  FHA, VA, conventional, balloon @ # (loan|mortgage)
`;

const MANAGEMENT = String.raw`
  product owner, scrum master, project sponsor + development team
  sprint planning, sprint review, sprint retrospective, daily scrum
  product backlog, sprint backlog, definition of done, burndown chart
  project charter, scope statement, work breakdown structure, risk register, stakeholder register
  initiating, planning, executing, closing @ # (process group|phase) @ project
  crashing, fast tracking, resource leveling, gold plating, scope creep @ schedule|project|scope|activit
  earned value, planned value, actual cost, cost variance, schedule variance
  analogous, parametric, bottom-up, three-point @ # estimat
  fixed-price, cost-plus, time and materials + unit-price @ # contract
  forming, storming, norming, performing, adjourning @ ^#:|# (stage|phase) @ team|group|conflict
  functional, matrix, projectized + virtual @ ^(in )?an? # (organization|structure)
  autocratic, democratic, laissez-faire, transformational, transactional @ # leader
  skimming, penetration, cost-plus, prestige @ # pricing
`;

export const BUSINESS = [ACCOUNTING_AND_TAX, INSURANCE, REAL_ESTATE, MANAGEMENT].join('');
