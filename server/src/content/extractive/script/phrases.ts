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

export const FIRST_SUBTOPIC = ['To begin: {}', 'First: {}', 'For a start: {}'];

export const RESUMED_TOPIC = [
  'Back to the wider topic: {}',
  'Returning to the main subject: {}',
  'Zooming out again: {}',
];

export const OPENING_QUESTIONS = [
  'What do we need to know?',
  "What's the main point?",
  'What are the essentials?',
];

export const DEFINITION_QUESTIONS = [
  'What do we mean by {}?',
  'Can you define {}?',
  "What's meant by {}?",
  'How would you describe {}?',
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
  'What do I need to know about {}?',
  'How about {}?',
  "What's the key point on {}?",
  'What should we remember about {}?',
  'Can you fill me in on {}?',
];

export const FOLLOW_UP_QUESTIONS = [
  'What else should we know about {}?',
  'What more is there on {}?',
  'What else could come up about {}?',
  'Is there another point about {}?',
];

export const CONTINUATION_QUESTIONS = [
  'What comes next?',
  'What else is worth knowing?',
  'Is there more to it?',
  "What's the next point?",
];

export const LIST_CONTINUATION_QUESTIONS = [
  'What else is on that list?',
  'Is there anything to add?',
  'Does the list go on?',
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

export const TERM_RECALL_QUESTIONS = ['What do we call {}?', 'What is the name for {}?'];

export const LABEL_RECALL_QUESTIONS = ['Which term goes with "{}"?', 'What did we describe as "{}"?'];

export const OPEN_RECALL_QUESTIONS = ['What do you remember about {}?', 'What did we say about {}?'];

export const ENDING_RECALL_QUESTIONS = ['How does this end: "{}…"?', 'Can you finish this: "{}…"?'];

export const TAKEAWAY_INTRODUCTIONS = [
  "Let's close with the takeaways.",
  "Before we go, here's what to take away.",
  'To finish, the takeaways.',
];

export const SIGN_OFFS = [
  "That's the lesson. The quiz is waiting whenever your hands are free.",
  "That's it for this one. Try the quiz when it's safe to look at your phone.",
  'And that wraps it up. Four quiz questions are ready when you are.',
];
