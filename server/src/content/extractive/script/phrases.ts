// "{}" stands for the value that PhraseBook fills in. The built-in voices do not raise their pitch at a
// question mark, so every question is worded as one.

export const FIRST_TOPIC = ['First up: {}', "Here's where we start: {}", 'Our first topic: {}'];

export const NEXT_TOPIC = [
  'Next up: {}',
  'On to the next topic: {}',
  'Moving on: {}',
  'Now for something new: {}',
  "Here's the next subject: {}",
  'Another area to know: {}',
  'New topic: {}',
  'Next on the list: {}',
];

export const TOPIC_QUESTIONS = [
  'What should we know about {}?',
  'What matters when it comes to {}?',
  'What do I need to remember about {}?',
  'Can you take me through {}?',
  'What does the material say about {}?',
  'What is worth knowing about {}?',
  'What can you tell me about {}?',
  'What should I keep in mind about {}?',
];

export const TERM_QUESTIONS = [
  'What about {}?',
  'How would you explain {}?',
  'And how about {}?',
  'Can you sum up {}?',
  'What do we have on {}?',
  'Where does the material stand on {}?',
  'Tell me about {}.',
];

export const FOLLOW_UP_QUESTIONS = [
  'What else should we know about {}?',
  'What more is there on {}?',
  'What else could come up about {}?',
];

export const ROLE_SWAPS = [
  'Your turn to answer, {}.',
  'Let me ask you a few, {}.',
  "Now I'll do the asking, {}.",
  'Over to you, {}.',
];

export const LISTENER_PROMPTS = [
  "Here's one for you, listening along.",
  'Time to check your memory.',
  'See if you can answer this before we do.',
  'Try this one out loud.',
];

export const TAKEAWAY_INTRODUCTIONS = [
  "Let's close with the takeaways.",
  "Before we go, here's what to take away.",
  'To finish, the takeaways.',
];
