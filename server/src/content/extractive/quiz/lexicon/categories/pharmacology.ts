/** The drug is the subject or the remedy. Elsewhere, as in "patients who take it", any drug would fit. */
const NAMED_DRUG = '(^|(give|administer|antidote is|antidote:|treat with|reversed (by|with)) )(?=#)';

// The drugs of a set belong to different classes, since what is said of one drug is mostly true of its class.
export const PHARMACOLOGY = String.raw`
  beta blocker(s), ACE inhibitor(s), calcium channel blocker(s), loop diuretic(s), cardiac glycoside(s)
  thiazide diuretic(s), potassium-sparing diuretic(s), osmotic diuretic(s) + cardiac glycoside(s), beta blocker(s)
  anticoagulant(s), antiarrhythmic(s), antiemetic(s), anticonvulsant(s), antitussive(s) @ (^|(is an?|are) )(?=#)
  thrombolytic(s), vasopressor(s), bronchodilator(s), tocolytic(s), mucolytic(s)
  statin(s), nitrate(s), fibrate(s) + opioid(s), antacid(s) @ cholesterol|LDL|angina|myopathy|rhabdo|triglyceride|headache
  aminoglycoside(s), tetracycline(s), macrolide(s), fluoroquinolone(s), cephalosporin(s), sulfonamide(s)
  SSRI(s), MAOI(s), NSAID(s), PPI(s) + ARB(s)
  benzodiazepine(s), antipsychotic(s), corticosteroid(s), anticholinergic(s), decongestant(s)
  sulfonylurea(s), biguanide(s), thiazolidinedione(s), SGLT2 inhibitor(s), DPP-4 inhibitor(s)
  proton pump inhibitor(s), H2 blocker(s), stool softener(s), bulk-forming laxative(s), prokinetic agent(s)
  digoxin, furosemide, warfarin, nitroglycerin, atorvastatin, lisinopril @ ${NAMED_DRUG}
  heparin, amiodarone, spironolactone, metoprolol, colchicine @ ${NAMED_DRUG}
  clopidogrel, amlodipine, hydrochlorothiazide, ezetimibe, dobutamine @ ${NAMED_DRUG}
  albuterol, fluticasone, montelukast, theophylline, guaifenesin @ ${NAMED_DRUG}
  acetaminophen, ibuprofen, morphine, gabapentin, lidocaine @ ${NAMED_DRUG}
  aspirin, allopurinol, methotrexate, alendronate, baclofen @ ${NAMED_DRUG}
  vancomycin, metronidazole, rifampin, acyclovir, fluconazole @ ${NAMED_DRUG}
  penicillin, gentamicin, doxycycline, ciprofloxacin, isoniazid @ ${NAMED_DRUG}
  lithium, haloperidol, fluoxetine, lorazepam, methylphenidate @ toxic|bipolar|mani|level|dose|psych|depress|anxi|ADHD @ ${NAMED_DRUG}
  clozapine, phenytoin, bupropion, disulfiram, donepezil, levodopa @ ${NAMED_DRUG}
  metformin, levothyroxine, prednisone, methimazole, desmopressin @ ${NAMED_DRUG}
  omeprazole, ondansetron, lactulose, loperamide, sucralfate @ ${NAMED_DRUG}
  terbutaline, misoprostol, betamethasone, methylergonovine + metoclopramide @ ${NAMED_DRUG}
  doxorubicin, cisplatin, vincristine, bleomycin, tamoxifen @ ${NAMED_DRUG}
  naloxone, flumazenil, acetylcysteine, protamine, atropine, deferoxamine, dantrolene
  protamine sulfate, calcium gluconate, magnesium sulfate, sodium bicarbonate, activated charcoal
  lispro, glargine, NPH + regular @ insulin|onset|peak|cloudy
  rapid-acting, short-acting, intermediate-acting, long-acting @ # insulin|is #
  ototoxicity, hepatotoxicity, cardiotoxicity, nephrotoxicity, phototoxicity
  angioedema, rhabdomyolysis, agranulocytosis, gynecomastia, photosensitivity, gingival hyperplasia
  tardive dyskinesia, akathisia, acute dystonia, pseudoparkinsonism
  serotonin syndrome, neuroleptic malignant syndrome, Stevens-Johnson syndrome, Reye's syndrome + nephrotic syndrome
  lactic acidosis + respiratory alkalosis, serotonin syndrome, aplastic anemia
  absorption, distribution, metabolism, excretion @ ^#(:| is) @ drug|medication
  pharmacokinetics, pharmacodynamics, pharmacogenomics, pharmacovigilance
  half-life, bioavailability, therapeutic index, first-pass effect, loading dose @ ^(an? |the )?#(:| is| refers)
  agonist(s), antagonist(s) + prodrug(s), substrate(s) @ receptor
  CYP3A4, CYP2D6, CYP2C9, CYP1A2, CYP2C19
  grapefruit juice + orange juice, apple juice, tomato juice
  St John's wort, ginkgo biloba, saw palmetto, black cohosh, valerian root
  orally, intravenously, subcutaneously, intramuscularly, sublingually @ (give|administer|take|inject|dose|mg)\w* .*#
  intravenous, subcutaneous, intramuscular, intradermal, sublingual @ # (route|injection|administration)|(is|are) #\.
  once a day, twice a day, three times a day, four times a day @ #
  once daily, twice daily, three times daily, four times daily @ #
  in the morning, at bedtime, at noon, in the afternoon @ (take|give|dose|weigh|administer).* #([.;]| to )
  with meals, on an empty stomach, between meals + at bedtime @ (take|give|dose|administer).* #([.;]| to )
  urine, feces, bile + sweat, saliva @ (excreted|eliminated|recovered) (\w+ )?in (the )?#[.,;]
`;
