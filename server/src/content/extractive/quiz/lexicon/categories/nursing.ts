const INFECTION_CONTROL = String.raw`
  airborne, droplet, contact, neutropenic @ # (precautions|isolation)
  gloves, gown, goggles, mask @ (don|doff|remove|put on)\w* .*# @ first|last
  chemical, biological, mechanical + electrical @ # indicator @ steril|pack|load
  N95 respirator(s), surgical mask(s), face shield(s) + sterile gown(s)
  sterilization, high-level disinfection, low-level disinfection + routine cleaning @ (^|(requires?|needs?|undergo)\b.*)(?=#)
  critical, semi-critical, noncritical + single-use @ ^# (items|instruments)
  alcohol, bleach, saline, iodine, chlorhexidine @ (clean|wipe|disinfect|flush|irrigate|swab)\w* .*with #[ .,;]
  soap and water, alcohol-based hand rub + antiseptic wipes, sterile saline @ (use|with|preferred) (an? )?#
  negative-pressure, positive-pressure + laminar-flow, high-humidity @ # (room|isolation|airflow)
  reservoir, portal of entry, portal of exit, susceptible host + fomite @ ^(an? |the )?#(:| is) @ pathogen|organism|infect
  tuberculosis, influenza, scabies, tetanus, malaria, cholera @ (^|(causes?|prevents?|treats?|against|precautions for) )(?=#)
  measles, pertussis, rabies, botulism, syphilis @ (^|(causes?|prevents?|treats?|against|precautions for) )(?=#)
  MRSA, VRE, RSV, HPV, HIV
  Staphylococcus aureus, Clostridium difficile, Helicobacter pylori, Escherichia coli, Candida albicans
  bacteria, viruses, fungi, protozoa, prions @ (caused by|against|kills?|treats?) #[.,;]|^#(:| are| lack| have) @ infect|disease|cell|antibiotic|organism
  live attenuated, inactivated, toxoid, conjugate @ # vaccine
  endemic, epidemic, pandemic + zoonosis @ ^(an? )?#(:| is| means)
  incidence, prevalence + mortality, virulence @ ^#(:| is| measures| refers) @ cases
`;

const CARE = String.raw`
  supine, prone, side-lying, Trendelenburg, high Fowler's, lithotomy @ # position|(patient|client) #[ .,]
  left side, right side + back, abdomen @ (position|place|turn|lie|lay)\w* .*on (the|their|her|his) #
  inspection, palpation, percussion, auscultation @ ^#(:| is) @ exam|assess|abdom|listen|touch|tap|sound
  crackles, wheezes, rhonchi, bruits
  orthopnea, tachypnea, bradypnea, hemoptysis
  dysphagia, aphasia, dysarthria, ataxia, apraxia, agnosia
  oliguria, polyuria, dysuria, hematuria, nocturia, proteinuria
  cyanosis, jaundice, pallor, erythema, ecchymosis
  macule(s), papule(s), vesicle(s), pustule(s), wheal(s) @ skin|lesion|raised|flat|blister
  serous, sanguineous, serosanguineous, purulent @ # (drainage|exudate)|^#:
  dehiscence, evisceration, maceration, granulation, debridement
  hydrocolloid, alginate, hydrogel, transparent film @ # dressing
  superficial, partial-thickness, full-thickness + circumferential @ # burn
  infiltration, phlebitis, air embolism, fluid overload + hematoma @ IV\b|infusion|vein|catheter|site
  isotonic, hypotonic, hypertonic + colloid @ # (solution|fluid)|(is|are) #
  nasal cannula, Venturi mask, non-rebreather mask, simple face mask
  Braden, Glasgow, Morse, Apgar, Wong-Baker @ # (scale|score)
  Chvostek's, Trousseau's, Kernig's, Murphy's, Cullen's, Babinski @ # (sign|reflex)
  Kussmaul, Cheyne-Stokes, Biot's + agonal @ # (respiration|breathing)
  apical, radial, carotid, brachial, femoral, pedal @ # (pulse|artery)
  deltoid, vastus lateralis, ventrogluteal, dorsogluteal @ # (site|muscle)|inject|IM\b
  assessment, diagnosis, planning, implementation, evaluation @ nursing process @ (step|phase).* is #\.|^# is
  RN(s), LPN(s), UAP(s) + NP(s) @ delegat|scope|assign
  primary, secondary, tertiary + primordial @ # prevention
  autonomy, beneficence, nonmaleficence, veracity, fidelity @ ethic|principle|patient|client|harm|truth|promise
  living will, health care proxy, informed consent + incident report @ ^(an? |the )?#(:| is| names| states| allows)
  rescue, alarm, confine, extinguish @ fire @ (first|then|next|last)\W+(is )?(to )?#
  stress, urge, overflow, functional @ # incontinence
  somatic, visceral, neuropathic, referred, phantom @ # pain
`;

const LABORATORY = String.raw`
  sodium, potassium, calcium, magnesium, phosphate
  hypokalemia, hyperkalemia, hyponatremia, hypernatremia, hypocalcemia, hypercalcemia, hypomagnesemia
  hypoglycemia, hyperglycemia + hypocalcemia, hypernatremia
  metabolic acidosis, metabolic alkalosis, respiratory acidosis, respiratory alkalosis
  INR, aPTT, BUN, HbA1c, BNP, TSH
  troponin, creatinine, bilirubin, lipase, albumin, ferritin
  hemoglobin + myoglobin, fibrinogen, collagen, keratin
  LDL, HDL + VLDL, ALT, CRP
  thrombocytopenia, neutropenia, polycythemia, leukocytosis, eosinophilia
  MRI, CT, X-ray, ultrasound + PET @ # (scan|imaging|uses|is the)
  P wave(s), T wave(s), U wave(s), Q wave(s) @ ECG|EKG|polariz|kalemia|atri|ventric|peaked|infarct
  PR interval, QRS complex, ST segment, QT interval
`;

const DISEASES = String.raw`
  bradycardia, tachycardia, hypotension, hypertension, hypothermia @ ^#$|^#:|(caus|risk|sign|monitor for|watch for|leads? to|results? in|effects?:|toxicity:)\w*( \S+){0,2} (?=#)
  atrial fibrillation, ventricular fibrillation, sinus bradycardia, ventricular tachycardia + first-degree block
  type 1 diabetes, type 2 diabetes, gestational diabetes, diabetes insipidus
  hypothyroidism, hyperthyroidism, hypoparathyroidism, hyperaldosteronism
  Addison's disease, Graves' disease, Cushing's syndrome, Crohn's disease + Paget's disease
  Parkinson's disease, Alzheimer's disease, multiple sclerosis, myasthenia gravis, Huntington's disease
  hypovolemic, cardiogenic, septic, neurogenic, anaphylactic @ # shock
  stable, unstable, variant + microvascular @ # angina
  ischemic, hemorrhagic + cryptogenic, cerebellar @ # stroke
  tonic-clonic, absence, myoclonic, atonic @ # seizure
  iron deficiency, pernicious, aplastic, sickle cell @ # anemia
  asthma, emphysema, pneumonia, pneumothorax, atelectasis
  pulmonary embolism, cardiac tamponade, aortic dissection, myocardial infarction
  pancreatitis, cholecystitis, appendicitis, diverticulitis, cirrhosis
  osteoporosis, osteoarthritis, rheumatoid arthritis, osteomyelitis, gout
  glaucoma, macular degeneration, retinal detachment + optic neuritis
  myopia, hyperopia, presbyopia, astigmatism
  greenstick, comminuted, spiral, compound, impacted @ # fracture
  atrophy, hypertrophy, hyperplasia, metaplasia, dysplasia @ cell|tissue
`;

const MATERNITY_AND_CHILDREN = String.raw`
  first trimester, second trimester, third trimester + postpartum period @ (in|during|until|after|by) the #
  first, second, third, fourth @ # stage of labou?r
  latent, active, transition + recovery @ # phase @ labou?r|cm\b|contraction|dilat
  early deceleration(s), late deceleration(s), variable deceleration(s) + prolonged acceleration(s)
  cord compression, head compression, uteroplacental insufficiency + maternal dehydration
  placenta previa, placental abruption, uterine rupture, cord prolapse, ectopic pregnancy
  preeclampsia, polyhydramnios, oligohydramnios, chorioamnionitis, hyperemesis
  uterine atony, shoulder dystocia, retained placenta, uterine inversion
  effacement, dilation, station, engagement @ ^#(:| is| refers) @ cervi|fetal|ischial|pelvi|presenting
  lightening, quickening, crowning + molding, nesting @ fet|baby|pelvi|labou?r|head
  cephalic, breech, shoulder + compound @ # presentation
  amniotomy, episiotomy, amniocentesis, amnioinfusion, cerclage
  rubra, serosa, alba + nigra @ lochia #
  colostrum, meconium, vernix, lanugo, surfactant @ newborn|fet|infant|baby|milk|lung|stool
  Moro, rooting, tonic neck, palmar grasp, stepping @ # reflex
  presumptive, probable, positive + prodromal @ # signs? @ pregnan
  solitary, parallel, associative, cooperative @ # play
`;

const PSYCHIATRY = String.raw`
  schizophrenia, bipolar disorder, major depression, panic disorder, anorexia nervosa
  delirium, dementia + dysthymia, catatonia
  delusion(s), hallucination(s), obsession(s), compulsion(s), phobia(s)
  anhedonia, echolalia, avolition, confabulation, alogia
  borderline, antisocial, narcissistic, histrionic, schizoid @ # personality
  projection, displacement, regression, sublimation, repression, rationalization @ defen[cs]e mechanism|feelings|impulses|unacceptable
  denial, anger, bargaining, depression, acceptance @ grie[fv] @ # stage|stage.* is #
`;

const NUTRITION = String.raw`
  vitamin A, vitamin C, vitamin D, vitamin K, vitamin E
  vitamin B12, vitamin B6, vitamin B1, vitamin D3
  folic acid, thiamine, niacin, riboflavin, biotin
  iron, zinc, iodine, copper, fluoride @ deficien|supplement|diet|intake|absorption|anemia|thyroid
  scurvy, rickets, beriberi, pellagra, goiter
  carbohydrates, lipids, proteins, nucleic acids @ ^#(:| are (made|composed|built|polymers|broken))
  low-sodium, low-protein, high-fiber, gluten-free, low-purine, clear liquid @ # diet
  saturated, monounsaturated, polyunsaturated, trans @ # fats?\b
`;

export const NURSING = [
  INFECTION_CONTROL,
  CARE,
  LABORATORY,
  DISEASES,
  MATERNITY_AND_CHILDREN,
  PSYCHIATRY,
  NUTRITION,
].join('');
