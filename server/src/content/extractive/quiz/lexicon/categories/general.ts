// Values that a rule of any field may set one way or another, so that common sense does not tell which.
const RULES = String.raw`
  case-by-case, rolling, random, first-come + seasonal @ on an? # basis
  daily, weekly, monthly, quarterly, annual @ on an? # basis
  weekly, monthly, quarterly, annually @ (least|(review|updat|test|report|inspect|renew|submit|conduct|perform|check|monitor|assess|paid|fil|publish|repeat)\w*( \w+){0,3}) #([.,;]| (thereafter|to|for|in|by)\b)
  annual, quarterly, monthly, weekly + biennial @ (an?|requires?|submits?|conducts?|performs?|provides?|completes?) # (review|report|audit|inspection|assessment|training|test|renewal|meeting|screening|exam)
  hour, day, week, month, year @ (once (a|per|every)|twice (a|per)|least every) #[.,;]
  calendar, business + banking, school @ \d+\)? # days\b
  calendar, fiscal, academic + rolling @ (each|per|every|the) # year
  in writing, orally, by telephone + in person @ (notif|request|report|give|made|submit|inform|consent|approv|confirm)\w* (\S+ ){0,5}#
  written, verbal + implied, notarized @ (requires?|obtains?|give|provide|without|with) (an? |prior )?# (consent|notice|approval|permission|authorization|request|order)
  electronically, by mail, in person, by phone, by fax @ (submit|transmit|fil|appl|renew|regist|sen[dt]|appear)\w* (\S+ ){0,5}#
  federal, state, county, municipal @ at the # level|(set|regulated|governed|licensed|issued|determined|enforced) by (the )?# (law|government|agenc|authorit|statute)
  low, moderate, high, critical @ (rated|categorized|classified|considered|designated) (as )?(an? )?#( impact| risk| severity| priority|[.,;])
  low-impact, moderate-impact, high-impact + critical-impact @ (for|only|as) (an? )?# system
  mild, moderate, severe + terminal @ (is|are|considered|classified as|indicates?) #[.,;]
  strategic, tactical, operational + technical @ ^(an? |the )?# (plan|planning|level|goal)|at the # level
  first-line, second-line, third-line + last-resort @ # (treatment|therapy|drug|agent|option)|(is|are) #[.,;]
  civil, criminal, administrative + contractual @ (subject to|faces?|results? in|is an?) # (penalt|offen[cs]e|liability|sanction)
  suspended, revoked + downgraded, reissued @ (licen[cs]e|certificate|permit|registration) (is|\w+ be) #[ .,]
  sunrise, sunset + noon, midnight @ (minutes|hours?) (before|after) (official )?#
  January, April, July, October @ (due|by|begins?|starts?|ends?|expires?) (on )?# \d\d?\b(?!, \d)
`;

const MEASURES = String.raw`
  increases, decreases + stays the same, drops to zero @ (as|when|if)\b.* #[.;]
  rises, falls + stays the same, drops to zero @ (as|when|if)\b.* #[.;]
  goes up, goes down + stays flat, drops to zero @ (as|when|if)\b.* #[.;]
  higher, lower + unchanged, zero @ (as|when|if)\b.*\b(is|are|be) #[.,;]
  doubles, triples, quadruples + halves @ # the\b
  vertical, horizontal + diagonal, inverted @ in an? # position
  one-quarter, one-third, two-thirds, three-quarters @ #
  second, third, fourth, fifth, sixth @ #[ -](larg|small|high|low|long|bigg|old|most|lead)
  red, green, yellow, blue, orange @ # (colou?r|urine|vision|halo|tag|label|flame)|(turns?|colou?red) #[.,;]
`;

export const GENERAL = [RULES, MEASURES].join('');
