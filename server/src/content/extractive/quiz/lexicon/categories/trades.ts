const ELECTRICAL = String.raw`
  resistance, capacitance, inductance, voltage @ ^#$|^#(:| is)|(called|measures?|unit of) #[.,;]
  ohm(s), volt(s), ampere(s), watt(s), farad(s), joule(s) @ ^\D*$ @ ^(the )?#\.?$|unit|measured
  resistor(s), capacitor(s), inductor(s), diode(s), transistor(s)
  conductor(s), insulator(s), semiconductor(s) + electrolyte(s) @ ^(an? )?#(\.?$|:)|(good|is an?|are) #[.,]
  oscillator(s), mixer(s), amplifier(s), rectifier(s), transformer(s) @ ^(an? |the )?#\.?$|signal|current|voltage
  voltmeter, ammeter, ohmmeter, wattmeter
  in series, in parallel + to ground, in reverse @ (connected|wired|placed) #
  GFCI(s), AFCI(s) + SPD(s), MCB(s)
  black, white, green, red, blue @ # (wire|conductor|insulation)|(wire|conductor)s? (is|are|be) #[.,]
  single-phase, three-phase + two-phase, six-phase @ # (power|motor|service|supply)
  anode, cathode + gate, base @ electro|diode|oxid|reduc|terminal
  MF, HF, VHF, UHF, SHF @ ^#$|band|frequenc|radio|signal|antenna|[MG]Hz
  AM, FM, SSB, CW @ ^#$|modulat|bandwidth|mode\b
  vertical, horizontal, circular + diagonal @ # polarization|^#$
  QRM, QRN, QSB, QSY, QRZ, QTH, QSL
  lithium-ion, lead-acid, nickel-cadmium, alkaline @ # (batter|cell)
`;

const BUILDING = String.raw`
  joist(s), rafter(s), stud(s), lintel(s), footing(s) @ wall|floor|roof|foundation|fram|load
  dead, live, wind, seismic @ # loads?\b
  tensile, compressive, shear, torsional @ # (strength|stress)
  gable, hip, gambrel, mansard @ # roof
  compressor, condenser, evaporator, expansion valve @ refrigerant
  sensible, latent, specific + radiant @ # heat\b
  gate, globe, check, relief @ ^(an? |the )?# valve
  copper, aluminum, PVC, cast iron, galvanized steel @ (made of|use|be) #( pip| wir| conduct|[.,])
  brazing, soldering, annealing, tempering, quenching @ metal|steel|filler|heat
  MIG, TIG, stick, oxyacetylene @ # welding
  intake, compression, power, exhaust @ # stroke @ piston|valve|engine|cylinder
  alternator, radiator, catalytic converter, camshaft, crankshaft @ engine|battery|exhaust|valve|piston|coolant
`;

export const TRADES = [ELECTRICAL, BUILDING].join('');
