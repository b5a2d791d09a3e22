// Each line is a set of things that a learner could confuse, no two of them synonyms.
// createPhraseMatcher describes the format.

const HEALTH = String.raw`
  liver, kidneys, lungs, pancreas, spleen, stomach, gallbladder
  kidney, liver, lung, thyroid
  bone marrow, thymus, lymph nodes, spleen, liver
  duodenum, jejunum, ileum, colon, esophagus
  renal, hepatic, pulmonary, cardiac, pancreatic
  hypothalamus, cerebellum, medulla, hippocampus, thalamus
  adrenal cortex, adrenal medulla, anterior pituitary, posterior pituitary
  frontal lobe, parietal lobe, temporal lobe, occipital lobe
  left atrium, right atrium, left ventricle, right ventricle
  mitral, tricuspid, aortic, pulmonic @ # valve
  aorta, pulmonary artery, pulmonary vein, vena cava
  apical, radial, carotid, brachial, femoral @ # (pulse|artery)
  deltoid, vastus lateralis, ventrogluteal, dorsogluteal
  sodium, potassium, calcium, magnesium, phosphate
  hypokalemia, hyperkalemia, hyponatremia, hypernatremia, hypocalcemia, hypercalcemia, hypomagnesemia
  hypoglycemia, hyperglycemia, hypocalcemia, hypernatremia
  bradycardia, tachycardia, hypotension, hypertension, hypothermia
  metabolic acidosis, metabolic alkalosis, respiratory acidosis, respiratory alkalosis
  lactic acidosis, respiratory alkalosis, serotonin syndrome, aplastic anemia
  vitamin A, vitamin C, vitamin D, vitamin K, vitamin E
  vitamin B12, vitamin B6, vitamin B1, vitamin D3
  insulin, glucagon, cortisol, aldosterone, thyroxine, calcitonin
  estrogen, progesterone, oxytocin, prolactin, testosterone
  dopamine, serotonin, acetylcholine, norepinephrine, histamine
  naloxone, flumazenil, acetylcysteine, protamine, atropine
  protamine sulfate, calcium gluconate, magnesium sulfate, sodium bicarbonate
  beta blocker(s), ACE inhibitor(s), calcium channel blocker(s), loop diuretic(s), thiazide diuretic(s)
  INR, aPTT, BUN, HbA1c, BNP
  neutrophil(s), eosinophil(s), basophil(s), monocyte(s), platelet(s)
  IgA, IgE, IgG, IgM, IgD
  orally, intravenously, subcutaneously, intramuscularly, sublingually
  intravenous, subcutaneous, intramuscular, intradermal, sublingual
  supine, prone, side-lying, Trendelenburg, high Fowler's @ # position|(patient|client) #
  airborne, droplet, contact, neutropenic @ # precautions
  first trimester, second trimester, third trimester, postpartum period
  once a day, twice a day, three times a day, four times a day
  once daily, twice daily, three times daily, four times daily
  rapid-acting, short-acting, intermediate-acting, long-acting @ # insulin|is #
  ototoxicity, hepatotoxicity, cardiotoxicity, phototoxicity
  alcohol, bleach, saline, iodine @ (cleans?e?|wipe|disinfect|flush|irrigate)\w* .*with #
  innate, adaptive, passive, artificial @ # immun
  systolic, diastolic, pulse, venous @ # (blood )?pressure
  sympathetic, parasympathetic, somatic, enteric @ # nervous
  isotonic, hypotonic, hypertonic, colloid @ # (solution|fluid)|(is|are) #
  in the morning, at bedtime, at noon, in the afternoon @ (take|give|dose|weigh).* #[.;]
  with meals, on an empty stomach, at bedtime, between meals @ (take|give|dose).* #[.;]
  P wave(s), T wave(s), U wave(s), Q wave(s)
`;

const SCIENCE = String.raw`
  mitochondria, ribosomes, lysosomes, chloroplasts, vacuoles
  mitochondrion, ribosome, lysosome, chloroplast, vacuole
  DNA, RNA, ATP, NADH @ ^#$|(of|into|as|produces?|makes?) #[.,;]
  nucleus, cytoplasm, Golgi apparatus, endoplasmic reticulum, cell membrane @ cell|DNA|RNA|gene|glycolysis|protein
  prophase, metaphase, anaphase, telophase, interphase
  mitosis, meiosis, apoptosis, glycolysis, osmosis, photosynthesis
  transcription, translation, replication, splicing @ DNA|RNA|gene|ribosome
  adenine, guanine, cytosine, thymine, uracil
  amino acid(s), fatty acid(s), nucleotide(s), monosaccharide(s)
  glucose, fructose, lactose, sucrose
  oxygen, nitrogen, hydrogen, carbon dioxide, helium, methane
  proton(s), neutron(s), electron(s), photon(s), neutrino(s)
  covalent, ionic, metallic, hydrogen @ # bond
  evaporation, condensation, precipitation, transpiration, sublimation @ water|vapor|liquid
  conduction, convection, radiation, insulation @ heat
  reflection, refraction, diffraction, polarization @ light|wave
  velocity, acceleration, momentum, displacement @ mass (times|and|multiplied)|proportional|rate of change
  gravitational, electromagnetic, frictional, nuclear @ # force
  kinetic energy, potential energy, thermal energy, chemical energy
  resistance, capacitance, inductance, voltage @ ^#$|circuit|current|electric|ohm
  ohm(s), volt(s), ampere(s), watt(s), farad(s), joule(s) @ ^\D*$
  resistor(s), capacitor(s), inductor(s), diode(s), transistor(s)
  conductor(s), insulator(s), semiconductor(s), electrolyte(s) @ ^\S* ?#$|electric|current
  oscillator(s), mixer(s), amplifier(s), rectifier(s), transformer(s) @ ^\S* ?#$|signal|current|voltage
  MF, HF, VHF, UHF, SHF
  voltmeter, ammeter, ohmmeter, wattmeter
  troposphere, stratosphere, mesosphere, ionosphere
  cumulus, stratus, cirrus, cumulonimbus
  Mercury, Venus, Mars, Jupiter, Saturn, Neptune @ planet|orbit|sun|moon
  median, mean, mode, range @ (?=.*(average|sample|middle|outlier|skew|frequent)).*\bthe #
  standard deviation, standard error, interquartile range, sample size
  normal, binomial, uniform, exponential, Poisson @ # distribution
  null, alternative, composite, conditional @ ^(?!.*\bH([₀0]|A\b)).*# hypothes
  nominal, ordinal, interval, ratio @ # (scale|data|variable)
  dependent, independent, constant, categorical @ # (random )?variable
  linear, exponential, logarithmic, quadratic @ # (model|function|growth|time|relationship|regression)
  parallel, orthogonal, identical, opposite @ # (\w*vectors|lines|planes)
  physical, chemical, biological, electrical @ # (change|indicator|weathering|hazard)
  normally, uniformly, exponentially, binomially @ # distributed
  real, imaginary, rational, integers @ (?=.*(complex|value|root|number)).*\b(are|always|be) #[.,;]
`;

const COMPUTING = String.raw`
  confidentiality, integrity, availability, non-repudiation @ triad|hash|encrypt|signature|denial
  authentication, authorization, accounting, encryption @ identity|password|credential|permission
  physical, data link, network, transport, session, presentation, application @ # layer
  TCP, UDP, ICMP, ARP
  DNS, DHCP, SNMP, SMTP, NTP, LDAP
  SSH, Telnet, FTP, RDP
  OSPF, BGP, RIP, EIGRP
  AES, RSA, SHA-256, MD5, Diffie-Hellman
  WEP, WPA, WPA2, WPA3
  Infrastructure as a Service, Platform as a Service, Software as a Service, Function as a Service
  symmetric, asymmetric, homomorphic, quantum @ # (encryption|cryptograph|cipher|algorithm)
  public, private, session, master @ # key(?! infra| crypto)
  synchronous, asynchronous, manual, transactional @ (is|are) #|# (replication|cop)
  region, account, zone, instance, subnet @ at the # level
  IaaS, PaaS, SaaS, FaaS
  router(s), hub(s), repeater(s), firewall(s), modem(s) @ ^(an? |the )?# .*(network|traffic|packet)
  phishing, vishing, smishing, tailgating, spoofing
  worm(s), trojan(s), rootkit(s), keylogger(s) @ malware|network|software|computer
  preventive, detective, corrective, deterrent, compensating @ # control
  public cloud, private cloud, hybrid cloud, community cloud
  full, incremental, differential, synthetic @ # backup
  hot site(s), warm site(s), cold site(s), mobile site(s)
  object storage, block storage, file storage, tape storage
  at rest, in transit, in use, at disposal @ data|encrypt
  JSON, XML, CSV, HTML
  stack(s), queue(s), heap(s), linked list(s) @ first.in|last.in|LIFO|FIFO|data structure
`;

const BUSINESS_AND_LAW = String.raw`
  balance sheet, income statement, cash flow statement, trial balance
  assets, liabilities, revenues, expenses @ debit|credit|equity|balance sheet
  FIFO, LIFO, weighted average, specific identification @ inventory|cost
  depreciation, amortization, depletion, accretion
  inflation, deflation, stagflation, recession
  sole proprietorship(s), partnership(s), corporation(s), cooperative(s) @ liabilit|tax|owner
  common stock, preferred stock, corporate bonds, Treasury bills
  easement(s), lien(s), encroachment(s), covenant(s)
  joint tenancy, tenancy in common, tenancy by the entirety, community property
  quitclaim deed(s), general warranty deed(s), special warranty deed(s), trust deed(s)
  void, voidable, unenforceable, executory @ contract
  negligence, battery, assault, defamation @ \b(tort|liab|consent|duty)
  autonomy, beneficence, nonmaleficence, veracity, fidelity @ ethic|principle|patient|client
  avoidance, mitigation, transference, acceptance @ risk # (is|means)
  legislative, executive, judicial, administrative @ # (branch|power)
  product owner, scrum master, project sponsor, development team
`;

const GENERAL = String.raw`
  north, south, east, west @ # of\b|to the #
  increases, decreases, stays the same, drops to zero @ \b(as|when|if)\b.* #[.;]
  rises, falls, stays the same, drops to zero @ \b(as|when|if)\b.* #[.;]
  goes up, goes down, stays flat, drops to zero @ \b(as|when|if)\b.* #[.;]
  higher, lower, unchanged, zero @ \b(as|when|if)\b.*\b(is|are|be) #[.,;]
  one-quarter, one-third, two-thirds, three-quarters
  50th, 75th, 90th, 95th, 99th @ # percentile
  second, third, fourth, fifth, sixth @ #[ -](\w+est|most)\b
  immediately, overnight, weekly, monthly @ (load|report|updat|process|sent)\w* #(?! (after|before|prior|follow|upon))
  second, minute, hour, day, week, month, year @ \b(each|every|once a|twice a) #[.,;]
  seconds, minutes, hours, days, weeks, months @ \b(within|takes?|few|several) #
  email, fax, phone, letter @ \b(by|via) #[.,;]
  electronically, by mail, in person, by phone @ (sign|submit|transmit|fil)\w*(s|ed) .*#
  vertical, horizontal, diagonal, inverted @ # (position|axis|line|scaling|polarization)
  northeast, northwest, southeast, southwest
  Africa, Asia, Europe, South America, North America
  Atlantic, Pacific, Indian, Arctic @ # ocean
  Dutch, French, Spanish, Portuguese, British, German, Italian @ # (explorer|scientist|physicist|chemist|engineer|philosopher)
  Latin, Greek, Arabic, Sanskrit
  weekly, monthly, quarterly, annually @ #[.,;]| least #|ed # 
  daily, weekly, monthly, quarterly @ (?<!once|twice|times|maximum|total) # \w
  red, green, yellow, blue, orange @ # (colou?r|light|urine|vision|halo|wire)
  lift, drag, thrust, weight @ \b(lift|drag|thrust|wings?|propellers?)\b
  aileron(s), rudder(s), elevator(s), flap(s) @ pitch|roll|yaw|wing
`;

export const CATEGORIES = [HEALTH, SCIENCE, COMPUTING, BUSINESS_AND_LAW, GENERAL].join('');
