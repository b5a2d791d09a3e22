import { ACCOUNT_SCENES } from './accountScenes';
import { COURSE_SCENES } from './courseScenes';
import { LISTENING_SCENES } from './listeningScenes';
import { START_SCENES } from './startScenes';
import { STUDY_SCENES } from './studyScenes';

/** Every screen and sheet, with lessons that the server's stubs make. */
export const SCRIPTED_SCENES = [
  ...START_SCENES,
  ...COURSE_SCENES,
  ...LISTENING_SCENES,
  ...STUDY_SCENES,
  ...ACCOUNT_SCENES,
];
