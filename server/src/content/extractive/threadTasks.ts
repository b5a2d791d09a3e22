export { createLesson } from './createLesson.ts';
export { createOutline } from './createOutline.ts';
export { warmUpThread } from './warmUpThread.ts';
