import { pressButton } from './renderScreen';

/** Two options of `buildQuestion()`. */
export const CORRECT_OPTION = 'A pulse of 54';
export const WRONG_OPTION = 'A pulse of 72';

/** Chooses one option for each question in turn and moves on. */
export async function answerQuestions(options: string[]) {
  for (const option of options) {
    await pressButton(option);
    await pressButton(/^(Next question|See results)$/);
  }
}
