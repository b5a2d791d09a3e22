import { expect, it } from 'vitest';
import { askAboutClause } from '../askAboutClause.ts';

it.each([
  ['If the pulse is slow, hold the dose.', 'What should you do if the pulse is slow?'],
  ['Before takeoff, the pilot must check the fuel.', 'What must the pilot do before takeoff?'],
  ['When a fuse blows, the circuit opens quickly.', 'What happens when a fuse blows?'],
  ['If a key leaks, the certificate should be revoked.', 'What is recommended if a key leaks?'],
  ['In 1903 the brothers flew a glider.', 'When did the brothers fly a glider?'],
  ['Naloxone is the antidote for opioids.', 'What is the antidote for opioids?'],
  ['The antidote for opioids is naloxone.', 'What is the antidote for opioids?'],
  ['Normal sodium is 135 to 145 mEq/L.', 'What is normal sodium?'],
  ['Early signs of shock include thirst.', 'What are some early signs of shock?'],
  ['A car battery has a voltage of 12 volts.', 'What voltage does a car battery have?'],
  ['Ice increases drag because it roughens the wing.', 'Why does ice increase drag?'],
  ['The filter must be changed every 6 months.', 'How often must the filter be changed?'],
  ['An accident must be reported within 10 days.', 'How soon must an accident be reported?'],
  ['Records are kept for 3 years.', 'For how long are records kept?'],
  ['Do not give morphine if breathing is slow.', 'When should you not give morphine?'],
  ['Flaps add lift by increasing the camber.', 'How do flaps add lift?'],
  ['Bile is stored in the gallbladder.', 'Where is bile stored?'],
  ['Diuretics can cause dehydration.', 'What can diuretics cause?'],
  ['Lift depends on airspeed.', 'What does lift depend on?'],
  ['The owner is responsible for repairs.', 'What is the owner responsible for?'],
  ['The liver makes bile.', 'What does the liver make?'],
  ['Ice is heavy, so pilots must avoid clouds.', 'Why must pilots avoid clouds?'],
  ['Statins lower cholesterol in the blood.', 'What do statins do?'],
  ['For patients with asthma, a spacer is recommended.', 'What is recommended for patients with asthma?'],
  ['The bridge was opened on 4 May 1932.', 'When was the bridge opened?'],
  ['The Norse were the first people to reach Iceland.', 'Who were the first people to reach Iceland?'],
  ['The current prime minister is Ann Lee.', 'Who is the current prime minister?'],
  ['A beehive has three castes.', 'How many castes does a beehive have?'],
  ['There are four chambers in the heart.', 'How many chambers are there in the heart?'],
  ['Malaria is transmitted by mosquitoes.', 'How is malaria transmitted?'],
  ['Antibiotics do not treat viruses.', 'Do antibiotics treat viruses?'],
  ['Do not crush coated tablets.', 'Should you crush coated tablets?'],
  ['A driver must not pass a school bus.', 'May a driver pass a school bus?'],
  ['Offer the vaccine to adults over 65.', 'To which adults should you offer the vaccine?'],
  ['Because the air is thin, engines lose power.', 'Why do engines lose power?'],
  ['Regular backups are essential for recovering data.', 'Why are regular backups essential?'],
  ['Tape is cheaper than disk.', 'How does tape compare with disk?'],
  ['Divers use a regulator to breathe.', 'What do divers use to breathe?'],
  ['Caffeine can raise the heart rate.', 'What can raise the heart rate?'],
  ['In general, diuretics can cause thirst.', 'What can diuretics cause?'],
  ['In children, aspirin can cause liver damage.', 'In children, what can aspirin cause?'],
])('asks about %j', (sentence, expected) => {
  expect(askAboutClause(sentence)[0]?.text).toBe(expected);
});

it.each([
  'Antibiotics do not always treat infections.',
  'The seal may not hold at high pressure.',
  'Do not give aspirin unless a doctor agrees.',
  'A logbook would include every flight.',
  'Token based login.',
  'Owners include a photo of the damage.',
  'If used twice, the filter clogs.',
  'The board agreed the fee should rise when costs rise.',
  'The shop uses, repairs and sells tools.',
  'A test is required to find the leak.',
  'The town was named Hope after a ship.',
  'Once a bird lands on it, the wire sags.',
  'Tools are stored so that they stay dry.',
  'Aspirin never prevents infection.',
  'No vaccine prevents every infection.',
  'Only adults need a license.',
  'The difference is that veins have valves.',
  'Use a soft toothbrush.',
  'The law treats large gifts as income.',
  'NEVER give IV push potassium.',
  'Companies determine the length of a contract.',
  'The sum of two Gaussian variables is Gaussian.',
  'The board decided in 1990 that the law was void.',
  'Scale based on actual measured usage.',
  'Wing loading is about 3 times greater than tail loading.',
  'Post notices with advice to patients with a cough.',
])('asks nothing about %j', (sentence) => {
  expect(askAboutClause(sentence)).toEqual([]);
});

it.each([
  ['Lift depends on airspeed, which the pilot controls.', 'airspeed'],
  ['An accident must be reported within 10 days.', 'within 10 days'],
  ['Naloxone is the antidote for opioids.', 'naloxone'],
  ['If the pulse is slow, hold the dose.', 'hold the dose'],
  ['Antibiotics do not treat viruses.', 'No'],
])('finds the answer in %j', (sentence, expected) => {
  expect(askAboutClause(sentence)[0]?.answer).toBe(expected);
});

it('also asks for a subject that is a role', () => {
  const questions = askAboutClause('The safety officer is responsible for fire drills.');

  expect(questions.at(-1)).toMatchObject({
    text: 'Who is responsible for fire drills?',
    answer: 'the safety officer',
  });
});
