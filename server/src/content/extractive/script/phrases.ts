// "{}" stands for the value that PhraseBook fills in. The built-in voices do not raise their pitch at a
// question mark, so every question is worded as one.

export const FIRST_TOPIC = ["Let's start with {}.", 'We begin with {}.', 'Our first topic is {}.'];

export const NEXT_TOPIC = [
  'Next up: {}.',
  "Let's turn to {}.",
  'Moving on to {}.',
  'Now for {}.',
  'That brings us to {}.',
  'Our next topic is {}.',
  "Let's look at {}.",
  'Time for {}.',
  "Now let's talk about {}.",
  'On to {}.',
];

export const FIRST_SUBTOPIC = ['First, {}.', "We'll open with {}.", 'To begin, {}.'];

export const RESUMED_TOPIC = ['Back to {}.', 'Returning to {}.', 'A little more on {}.'];

export const SECTION_TITLES = ['Next topic: {}', 'New topic: {}', 'On to the next topic: {}', 'Now this: {}'];

export const DEFINITION_QUESTIONS = [
  'What do we mean by {}?',
  'Can you define {}?',
  "What's meant by {}?",
  'How would you describe {}?',
  'What does the term {} refer to?',
  'How do we define {}?',
  'Can you explain {}?',
  "What's the meaning of {}?",
  'How would you define {}?',
];

export const TOPIC_QUESTIONS = [
  'What should we know about {}?',
  'What do I need to remember about {}?',
  'What is worth knowing about {}?',
  'What can you tell me about {}?',
  'What should I keep in mind about {}?',
  'What do I need to know about {}?',
  'What should we remember about {}?',
];

export const TERM_QUESTIONS = [
  'What about {}?',
  "What's the key point on {}?",
  'How about {}?',
  'What do we have on {}?',
  'What should I note about {}?',
  'Can you fill me in on {}?',
];

export const FIGURE_QUESTIONS = [
  'What are the figures for {}?',
  'Which numbers do we have for {}?',
  'How do the numbers look for {}?',
];

export const RULE_QUESTIONS = [
  "What's the rule on {}?",
  'Which rule applies to {}?',
  'Is there a rule about {}?',
];

export const ADVICE_QUESTIONS = [
  "What's the advice on {}?",
  'What should we do about {}?',
  "What's the guidance on {}?",
];

export const FOLLOW_UP_QUESTIONS = [
  'What else should we know?',
  'What else matters here?',
  "What's the next point?",
  'What else is worth remembering?',
  'Is there more to know?',
  'What else do we need to know?',
];

export const LIST_CONTINUATION_QUESTIONS = ['What else is on that list?', 'What else belongs there?'];

export const ADDITIONS = ['Also: {}', 'On top of that: {}', 'In addition: {}'];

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

export const RECALL_TOPICS = ['Think back to {}.', 'The subject is {}.'];

export const TERM_RECALL_QUESTIONS = ['What do we call {}?', 'What is the term for {}?'];

export const LABEL_RECALL_QUESTIONS = ['Which term goes with "{}"?', 'What did we describe as "{}"?'];

export const VALUE_RECALL_QUESTIONS = ['What figure did we give for {}?', 'Which value goes with {}?'];

export const ABBREVIATION_QUESTIONS = ['What does {} stand for?', 'What is {} short for?'];

export const ENDING_RECALL_QUESTIONS = ['How does this sentence end: "{}…"?', 'Can you finish this: "{}…"?'];

export const TERM_ANSWERS = ['The answer is {}.', 'We were looking for {}.'];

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
