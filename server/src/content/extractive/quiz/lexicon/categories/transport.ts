const AVIATION = String.raw`
  lift, drag, thrust, weight @ \b(lift|drag|thrust|wings?|propellers?|airfoil)\b @ ^#(:| is| acts| opposes)|(opposes|produces?|generates?|creates?|called) #[.,;]
  aileron(s), rudder(s), elevator(s), flap(s) @ pitch|roll|yaw|wing
  pitch, roll, yaw + trim @ controls? #[.,;]|called #[.,] @ aileron|rudder|elevator|axis
  longitudinal, lateral, vertical + diagonal @ # axis @ pitch|roll|yaw|aircraft|airplane
  altimeter, airspeed indicator, attitude indicator, heading indicator, turn coordinator
  density, pressure, true, indicated, absolute @ ^# altitude|(is|called|as) (the )?# altitude
  indicated, calibrated, true + equivalent @ # airspeed
  induced, parasite + wave, cooling @ # drag
  prohibited, restricted, warning, alert @ ^(an? )?# areas?\b @ airspace|flight|aircraft|pilot
  METAR(s), TAF(s), NOTAM(s), SIGMET(s), PIREP(s)
  AGL, MSL + IAS, DME @ feet #
  anti-authority, impulsivity, invulnerability, macho, resignation @ attitude|antidote
  hypoxia, hyperventilation, spatial disorientation + decompression sickness
  civil twilight + nautical twilight, astronomical twilight, solar noon
`;

const WEATHER = String.raw`
  cumulus, stratus, cirrus, cumulonimbus @ #
  cold front(s), warm front(s), occluded front(s), stationary front(s)
  radiation, advection, upslope, steam @ # fog
  rime, clear, mixed + black @ # ic(e|ing) @ droplet|aircraft|freez
  dew point, relative humidity, lapse rate + heat index
  temperature inversion(s), microburst(s), squall line(s), sea breeze(s)
  cumulus, mature, dissipating + dormant @ # stage @ thunderstorm|downdraft|updraft
  barometer, anemometer, hygrometer + hydrometer
`;

const DRIVING = String.raw`
  solid yellow, broken yellow, solid white, broken white @ # lines?\b
  flashing red, flashing yellow, steady red, steady yellow @ # (light|signal|arrow|traffic)
  octagonal, triangular, diamond-shaped, pennant-shaped, rectangular @ # sign
  white, yellow, red, blue, green @ # (curb|signs?\b)
  low-beam, high-beam, parking, hazard @ use (your )?# (head)?lights
  toward the curb, away from the curb + straight ahead, fully to the left @ wheels #
  hydroplaning, tailgating, fishtailing + coasting @ tire|road|wet|vehicle
  service, parking, emergency + engine @ # brake @ air|spring|pedal
  port, starboard, bow, stern @ boat|vessel|ship @ # side|(the|to) #[.,]
`;

export const TRANSPORT = [AVIATION, WEATHER, DRIVING].join('');
