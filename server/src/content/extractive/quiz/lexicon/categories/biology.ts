export const BIOLOGY = String.raw`
  mitochondria, ribosomes, lysosomes, chloroplasts, vacuoles, centrioles
  mitochondrion, ribosome, lysosome, chloroplast, vacuole, nucleolus
  nucleus, cytoplasm, Golgi apparatus, endoplasmic reticulum, cell membrane, cell wall @ cell|DNA|RNA|genes?\b|glycolysis|protein|plant
  DNA, RNA, ATP, NADH @ ^#$|(into|produces?|makes?|requires?|yields?) #[.,;]
  mRNA, tRNA, rRNA + cDNA
  prophase, metaphase, anaphase, telophase, interphase
  mitosis, meiosis, apoptosis, binary fission + conjugation
  glycolysis, photosynthesis, fermentation, gluconeogenesis + transpiration
  Krebs cycle, Calvin cycle, electron transport chain + urea cycle
  osmosis, endocytosis, exocytosis, active transport, facilitated diffusion
  phagocytosis, chemotaxis, opsonization, agglutination
  transcription, translation, replication, splicing @ DNA|m?RNA|genes?\b|ribosome
  adenine, guanine, cytosine, thymine, uracil
  helicase, ligase, primase, DNA polymerase, telomerase
  codon(s), intron(s), exon(s), allele(s), plasmid(s), telomere(s)
  genotype, phenotype, karyotype + haplotype
  homozygous, heterozygous + haploid, polyploid
  haploid, diploid + triploid, tetraploid
  autosomal dominant, autosomal recessive, X-linked recessive + X-linked dominant
  missense, nonsense, silent, frameshift @ # mutation
  codominance, incomplete dominance, epistasis, pleiotropy
  amino acid(s), fatty acid(s), nucleotide(s), monosaccharide(s)
  glucose, fructose, lactose, sucrose @ (into|produces?|yields?|down|from|sugar is) #[.,;]|^#(:| is)
  glycogen, cellulose, starch, chitin
  natural selection, genetic drift, gene flow + nonrandom mating
  directional, stabilizing, disruptive + artificial @ # selection @ trait|phenotype|population|extreme
  homologous, analogous, vestigial + embryonic @ # structure
  mutualism, commensalism, parasitism, predation
  herbivore(s), carnivore(s), omnivore(s), decomposer(s), autotroph(s)
  tundra, taiga, savanna, chaparral
  xylem, phloem + cambium, cuticle
  stamen(s), pistil(s), sepal(s), petal(s)
  mammals, reptiles, amphibians, arthropods, mollusks @ ^#(:| are| have)
  phylum, genus + class, order, family @ taxonom|species|rank|kingdom
  prokaryote(s), eukaryote(s) + viroid(s), prion(s)
`;
