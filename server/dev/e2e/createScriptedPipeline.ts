import { ExtractiveContentGenerator } from '../../src/content/extractive/ExtractiveContentGenerator.ts';
import type { AppContext } from '../../src/context.ts';
import { FliteSpeechSynthesizer } from '../../src/speech/FliteSpeechSynthesizer.ts';
import type { SpeechTurn } from '../../src/speech/types.ts';
import type { StubContentGenerator } from '../stubs/StubContentGenerator.ts';
import { StubSpeechSynthesizer } from '../stubs/StubSpeechSynthesizer.ts';

/** Uploaded material takes the real pipeline. Lessons that a test has scripted, and all clips, take the stubs. */
export function createScriptedPipeline(
  stubGenerator: StubContentGenerator,
): Pick<AppContext, 'contentGenerator' | 'speechSynthesizer'> {
  const realGenerator = new ExtractiveContentGenerator();
  const realSynthesizer = new FliteSpeechSynthesizer();
  const stubSynthesizer = new StubSpeechSynthesizer();
  const stubScripts = new WeakSet<SpeechTurn[]>();

  return {
    contentGenerator: {
      generateOutline: (request) => realGenerator.generateOutline(request),
      answerQuestion: (request) => realGenerator.answerQuestion(request),
      close: () => realGenerator.close(),
      generateLesson: async (request) => {
        if (!stubGenerator.findLessonBehavior(request)) return realGenerator.generateLesson(request);
        const content = await stubGenerator.generateLesson(request);
        stubScripts.add(content.turns);
        return content;
      },
    },
    speechSynthesizer: {
      close: () => realSynthesizer.close(),
      synthesizeScript: (turns, options) =>
        stubScripts.has(turns) || options.priority === 'low'
          ? stubSynthesizer.synthesizeScript(turns)
          : realSynthesizer.synthesizeScript(turns, options),
    },
  };
}
