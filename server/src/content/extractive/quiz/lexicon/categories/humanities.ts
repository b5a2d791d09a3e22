// The countries of a set are neighbors, so that the region of a text rules out none of them.
const GEOGRAPHY = String.raw`
  Africa, Asia, Europe, South America, North America
  Atlantic, Pacific, Indian, Arctic @ # ocean
  Mediterranean, Caribbean, Baltic, Caspian, Adriatic @ # sea\b
  France, Germany, Spain, Italy, Portugal, Britain
  Russia, Poland, Austria, Hungary, Ukraine
  Sweden, Norway, Denmark, Finland, Iceland
  England, Scotland, Wales, Ireland
  China, Japan, India, Indonesia, Vietnam, Thailand
  Iran, Iraq, Syria, Turkey, Egypt, Saudi Arabia
  Nigeria, Kenya, Ethiopia, Ghana, Sudan
  Brazil, Argentina, Chile, Peru, Colombia, Mexico, Cuba
  Fiji, Samoa, Tonga + Vanuatu
  London, Paris, Berlin, Vienna, Rome, Moscow
  Athens, Sparta, Carthage, Constantinople, Alexandria
  Nile, Danube, Ganges, Yangtze, Euphrates, Mississippi @ # (river|valley|delta)|the #[.,]
  Himalayas, Andes, Alps, Rockies, Urals
  north, south, east, west @ (lies?|located|situated|miles|kilometres|kilometers|km) (\S+ )?# of
  northeast, northwest, southeast, southwest @ (in|to|from) the #|# of
  tropical, temperate, arid, continental, polar @ # climate
  Spanish, French, Mandarin, Arabic, Portuguese @ # is the .*language|language is #|speaks? #[.,]
  Latin, Greek, Arabic, Sanskrit @ (from|in) (the )?#[.,;]
  Christianity, Islam, Judaism, Hinduism, Buddhism, Sikhism
  Catholic, Protestant, Orthodox + Coptic @ (mainly|mostly|predominantly|largely|became|remained) #
`;

const HISTORY = String.raw`
  Roman, Ottoman, Byzantine, Persian, Mongol, Mughal @ # empire
  Qin, Han, Tang, Song, Ming, Qing @ # dynasty
  Aztecs, Incas, Maya, Olmecs @ the #
  Sumerians, Babylonians, Phoenicians, Assyrians, Egyptians
  Vikings, Normans, Saxons, Franks, Huns @ the #
  Stone Age, Bronze Age, Iron Age, Middle Ages
  Renaissance, Reformation, Enlightenment, Industrial Revolution @ the #
  American, French, Russian, Haitian, Glorious @ # revolution
  First World War, Second World War, Korean War, Vietnam War, Crimean War
  World War I, World War II + the Korean War, the Crimean War
  Versailles, Westphalia, Utrecht, Tordesillas, Ghent @ (treaty|peace) of #
  Monroe Doctrine, Truman Doctrine, Marshall Plan, New Deal
  Jefferson, Madison, Hamilton, Lincoln, Roosevelt, Truman @ (president )#|^# (\w+ed|wrote|was|led)\b
  Dutch, French, Spanish, Portuguese, British, German, Italian @ # (explorer|navigator|scientist|physicist|chemist|engineer|philosopher|mathematician|settlers)
  feudalism, mercantilism, capitalism, socialism, fascism
  Socrates, Plato, Descartes, Kant, Locke, Hobbes, Rousseau
  utilitarianism, deontology, existentialism, stoicism, empiricism
  Baroque, Gothic, Romanesque, Neoclassical @ # (style|architecture|art|period)
  metaphor, simile, hyperbole, personification, alliteration, onomatopoeia
`;

export const HUMANITIES = [GEOGRAPHY, HISTORY].join('');
