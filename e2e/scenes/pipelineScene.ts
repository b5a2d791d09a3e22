import { askQuestion, choosePdf, openTab, pressButton, submitMaterial } from '../support/actions';
import { SAMPLE_PDF_PATH } from '../support/samples';
import { createStudyHistory } from './sampleCourses';
import type { Scene } from './Scene';

/** Shows text of real length. It speaks three lessons, which is too slow for `npm test`. */
export const PIPELINE_SCENE: Scene = {
  name: 'a course that the real pipeline makes from the sample PDF',
  async visitStates({ page, learner, captureState }) {
    await learner.grantPro();
    await page.goto('/create');
    await choosePdf(page, SAMPLE_PDF_PATH);
    await submitMaterial(page);
    await captureState('sample-outline', 'Generate free lesson');
    await page.getByRole('button', { expanded: false }).first().click();
    await captureState('sample-outline-expanded', 'Takeaways');

    const [{ id, lessons }] = await learner.listCourses();
    await learner.generateLessons(id, [lessons[0].id]);
    await learner.generateLessons(id, [lessons[1].id, lessons[2].id]);
    await learner.createOutlinedCourse({ title: 'Fluids and Electrolytes' });
    await createStudyHistory(learner, await learner.getCourse(id));

    await page.goto('/');
    await captureState('sample-home', 'Continue listening');
    await openTab(page, 'Review');
    await pressButton(page, 'Show answer');
    await captureState('sample-review', 'Hear it at');

    await page.goto(`/courses/${id}`);
    await captureState('sample-course', 'Resume');
    await pressButton(page, 'Ask AI');
    await askQuestion(page, 'Why not stop a beta blocker suddenly?');
    await page.getByRole('button', { name: /^Page/ }).first().waitFor();
    await askQuestion(page, 'What are the signs of digoxin toxicity?');
    await captureState('sample-ask', /nausea/i);
    await page.getByRole('button', { name: /^Page/ }).first().click();
    await captureState('sample-source-passage', 'From your material');
    await pressButton(page, /^Open page/);
    await captureState('sample-source-pdf', /^Page \d+/);

    const { questions } = await learner.getLesson(lessons[1].id);
    await page.goto(`/lessons/${lessons[1].id}/quiz`);
    for (const [index, { options }] of questions.entries()) {
      await pressButton(page, options[0]);
      await captureState(`sample-quiz-${index + 1}`, 'Hear it at');
      await pressButton(page, /^(Next question|See results)$/);
    }
    await captureState('sample-quiz-summary', 'Back to course');
    await pressButton(page, 'Play lesson 3');
    await captureState('sample-player', /^2:5[1-9]$/);
    await page.getByRole('switch', { name: 'Transcript' }).click();
    await captureState('sample-transcript', 'Maya');
  },
};
