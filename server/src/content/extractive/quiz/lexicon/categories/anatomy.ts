export const ANATOMY = String.raw`
  liver, kidneys, lungs, pancreas, spleen, gallbladder + stomach
  kidney, liver, lung, thyroid @ (?<!chronic )# (disease|failure|function|damage|cancer|problems)
  kidney + liver, lung, spleen @ (by|in|through) the #[.,;]
  bone marrow, thymus, lymph nodes + spleen, tonsils
  duodenum, jejunum, ileum, esophagus + colon
  small intestine, large intestine + gallbladder, esophagus
  renal, hepatic, pulmonary, cardiac + pancreatic @ # (function|impairment|failure|disease|dose|toxicity|clearance|metabolism|excretion) @ ^(?!.*(kidney|liver))
  hypothalamus, cerebellum, hippocampus, thalamus, amygdala + medulla
  medulla oblongata, corpus callosum, basal ganglia, cerebral cortex
  frontal lobe, parietal lobe, temporal lobe, occipital lobe
  dura mater, pia mater, arachnoid mater + choroid plexus
  axon(s), dendrite(s), synapse(s), myelin sheath(s)
  olfactory, optic, trigeminal, facial, vagus, phrenic @ # nerve
  sympathetic, parasympathetic, somatic, enteric @ # (nervous|division)
  dopamine, serotonin, acetylcholine, norepinephrine, histamine, glutamate
  adrenal cortex, adrenal medulla, anterior pituitary, posterior pituitary, pineal gland
  insulin, glucagon, cortisol, aldosterone, thyroxine, calcitonin
  estrogen, progesterone, oxytocin, prolactin, testosterone
  epinephrine, melatonin, erythropoietin, renin, leptin, gastrin
  ADH, ACTH, FSH, LH, PTH, hCG @ hormone|gland|secret|pituitary|releas|stimulat|level
  left atrium, right atrium, left ventricle, right ventricle
  mitral, tricuspid, aortic, pulmonic @ # valve
  aorta, pulmonary artery, pulmonary vein, vena cava
  SA node, AV node, bundle of His, Purkinje fibers
  endocardium, myocardium, pericardium + peritoneum
  preload, afterload, contractility, stroke volume, cardiac output, ejection fraction
  arteries, veins, capillaries + lymphatics, bronchioles
  systolic, diastolic + pulse, venous @ # (blood )?pressure (is|reflects|measures|represents)
  neutrophil(s), eosinophil(s), basophil(s), lymphocyte(s), platelet(s), erythrocyte(s)
  B cell(s), helper T cell(s), natural killer cell(s), mast cell(s), dendritic cell(s)
  macrophage(s), fibroblast(s), osteoclast(s), osteoblast(s), melanocyte(s)
  IgA, IgE, IgG, IgM, IgD
  innate, adaptive, passive + artificial @ # immun
  pharynx, larynx, trachea, epiglottis, diaphragm @ air|breath|swallow|throat|voice|vocal|lung|muscle
  alveoli, bronchi, pleurae, villi, cilia
  tidal volume, residual volume, vital capacity + anatomical dead space
  glomerulus, loop of Henle, proximal tubule, collecting duct, distal tubule
  ureter(s), urethra(s), nephron(s) + bile duct(s)
  amylase, pepsin, trypsin, lactase + lipase
  ovary, fallopian tube, endometrium + cervix @ fertiliz|ovulat|egg|implant|lining
  epidermis, dermis, hypodermis + periosteum
  epithelial, connective, nervous, muscle @ ^# tissue
  skeletal muscle, smooth muscle, cardiac muscle + elastic cartilage
  tendon(s), ligament(s) + fascicle(s), bursa(s) @ bone|muscle
  femur, tibia, fibula, humerus, ulna, patella
  clavicle, scapula, sternum, mandible, sacrum
  cervical, thoracic, lumbar, sacral @ # (vertebra|spine|region)
  hinge, pivot, ball-and-socket, saddle, gliding @ # joint
  flexion, abduction, adduction, pronation, supination @ limb|joint|palm|midline|arm|bend
  sagittal, coronal, transverse, oblique @ # plane
  cornea, retina, sclera, iris + lens @ eye|light|vision|pupil
  cochlea, tympanic membrane, eustachian tube, semicircular canal
  ectoderm, mesoderm, endoderm + trophoblast
`;
