const LAW = String.raw`
  negligence, battery, assault, defamation, conversion, nuisance @ torts?\b|liab|consent|duty|plaintiff|defendant|apprehension|offensive|reputation|chattel
  false imprisonment, malicious prosecution, invasion of privacy, trespass to chattels
  libel, slander + perjury, fraud
  strict liability, vicarious liability + joint liability, limited liability
  contributory negligence, comparative negligence, assumption of risk + sovereign immunity
  res ipsa loquitur, respondeat superior, stare decisis, res judicata, habeas corpus
  mens rea, actus reus + prima facie, voir dire
  invitee(s), licensee(s), trespasser(s) + bailee(s) @ land|premises|duty|guest|owner
  compensatory, punitive, nominal, liquidated, consequential @ # damages
  specific performance, rescission, restitution, reformation @ contract|remed|breach
  void, voidable, unenforceable, executory @ contract
  novation, assignment, delegation + ratification @ contract @ ^(an? )?#(:| is)
  duress, undue influence, misrepresentation, unconscionability
  statute of frauds, statute of limitations, parol evidence rule, mailbox rule
  larceny, robbery, burglary, embezzlement, extortion, arson
  felony, misdemeanor, infraction + tort @ (is|as) an? #[.,;]|^(an? )?#(:| is)
  purposely, knowingly, recklessly, negligently @ acts? #
  probable cause, reasonable suspicion, reasonable doubt + actual notice
  preponderance of the evidence, clear and convincing evidence + proof beyond reasonable doubt, scintilla of evidence
  strict scrutiny, intermediate scrutiny, rational basis + de novo review
  standing, ripeness, mootness + venue @ ^#(:| is| requires) @ court|case|plaintiff|injury
  arraignment, indictment, deposition, subpoena @ court|jury|defendant|witness|testi
  mediation, arbitration, litigation + conciliation @ binding|neutral|third party
  patent(s), trademark(s), copyright(s), trade secret(s) @ ^(an? )?#(:| protects?| lasts?| covers?| grants?)
  express, implied, apparent + inherent @ # authority @ agent|principal
`;

const GOVERNMENT = String.raw`
  legislative, executive, judicial + administrative @ # (branch|power)
  Senate, House of Representatives, Supreme Court, Electoral College
  First, Fourth, Fifth, Sixth, Eighth, Tenth, Fourteenth, Nineteenth @ # amendment
  commerce, supremacy, due process, equal protection, establishment @ # clause
  enumerated, implied, reserved, concurrent @ # powers
  filibuster, cloture, gerrymandering, impeachment, pocket veto
  Declaration of Independence, Articles of Confederation, Bill of Rights, Federalist Papers, Magna Carta
  simple, two-thirds, three-fifths, three-fourths @ # (majority|vote)
  constitutional monarchy, absolute monarchy, federal republic, military dictatorship
  oligarchy, theocracy, autocracy + technocracy
  proportional representation, first-past-the-post + ranked-choice voting, indirect election
  HIPAA, GDPR, FERPA, FISMA, GLBA, SOX @ ^(the )?#(:| is| protects| applies| covers| governs)
`;

export const LAW_AND_GOVERNMENT = [LAW, GOVERNMENT].join('');
