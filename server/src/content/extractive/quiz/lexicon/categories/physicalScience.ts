const CHEMISTRY = String.raw`
  oxygen, nitrogen, hydrogen, carbon dioxide, helium, methane
  carbon monoxide, sulfur dioxide, ozone, radon, ammonia
  proton(s), neutron(s), electron(s), photon(s), neutrino(s)
  isotope(s), isomer(s), allotrope(s), polymer(s) @ ^(an? )?#(:| is| are| have)|called (an? )?#[.,]
  cation(s), anion(s) + radical(s), isotope(s)
  covalent, ionic, metallic, hydrogen, peptide @ # bond
  alkali metals, alkaline earth metals, halogens, noble gases, transition metals
  electronegativity, ionization energy, atomic radius, electron affinity
  atomic number, mass number, oxidation number + Avogadro's number
  molarity, molality, normality + solubility @ mole|solut
  solute(s), solvent(s), catalyst(s), precipitate(s) @ dissolv|reaction|solution|activation
  oxidation, reduction, hydrolysis, neutralization, combustion @ electron|reaction
  exothermic, endothermic, isothermal, adiabatic
  entropy, enthalpy, activation energy, free energy @ heat|reaction|disorder|thermodynamic|spontaneous
  distillation, filtration, chromatography, titration, electrolysis
  alkane(s), alkene(s), alkyne(s), aldehyde(s), ketone(s), ester(s) @ carbon|bond|group
  tetrahedral, trigonal planar, octahedral + linear, bent @ molecul|geometry|bond
  Boyle's law, Charles's law, Dalton's law, Henry's law, Avogadro's law
  evaporation, condensation, sublimation, deposition @ water|vapor|liquid|gas\b
`;

const PHYSICS = String.raw`
  conduction, convection, radiation + insulation @ heat
  reflection, refraction, diffraction, polarization, dispersion @ light|wave
  velocity, acceleration, momentum, displacement @ mass (times|and|multiplied)|proportional|rate of change
  torque, inertia, friction, buoyancy, impulse @ ^#(:| is) @ force|motion|object
  gravitational, electromagnetic, frictional, centripetal + nuclear @ # force (is|acts|holds|keeps)
  kinetic energy, potential energy, thermal energy, chemical energy
  first, second, third + zeroth @ # law of thermodynamics
  first, second, third + gravitational @ Newton['’]s # law
  wavelength, frequency, amplitude, period @ ^(the )?#(:| is) @ wave|cycle|crest
  transverse, longitudinal, standing + torsional @ # waves?\b
  infrared, ultraviolet, microwave, gamma @ # (radiation|light|rays)
  alpha, beta, gamma + neutron @ # (decay|particle|emission)
  fission, fusion + ionization, annihilation @ nucle
  concave, convex + planar, cylindrical @ # (lens|mirror)
  Ohm's law, Faraday's law, Coulomb's law, Hooke's law, Snell's law, Lenz's law
  newton(s), pascal(s), joule(s), tesla(s), coulomb(s) @ unit|measured @ (in|the) #[.,]|^the # is
  Galileo, Newton, Kepler, Einstein, Aristotle, Archimedes @ (?<![a-z] )# (\w+ed|found|wrote|thought)\b
`;

const EARTH_AND_SPACE = String.raw`
  troposphere, stratosphere, mesosphere, ionosphere
  lithosphere, asthenosphere, hydrosphere, biosphere
  crust, mantle, outer core, inner core @ earth|magma|plate|seismic
  igneous, sedimentary, metamorphic + meteoric @ # rock|(is|are) #
  granite, basalt, limestone, marble, sandstone, shale @ rock|lava|magma|sediment|metamorph
  convergent, divergent, transform + passive @ # (plate )?boundar
  weathering, erosion, subduction, glaciation @ rock|plate|soil|sediment
  Precambrian, Paleozoic, Mesozoic, Cenozoic @ #
  Cambrian, Permian, Triassic, Jurassic, Cretaceous @ #
  Mercury, Venus, Mars, Jupiter, Saturn, Neptune @ planet|orbit|sun\b|moon
  red giant(s), white dwarf(s), neutron star(s), black hole(s) @ star|mass|collaps
  geothermal, hydroelectric, solar, nuclear, wind @ (from|by) # (power|energy)
`;

export const PHYSICAL_SCIENCE = [CHEMISTRY, PHYSICS, EARTH_AND_SPACE].join('');
