import type { ApiClient } from '@/data/apiClient';
import type { AppDependencies } from '@/dependencies/AppDependencies';

import type { Connectivity } from './connectivity/Connectivity';
import { AudioLibrary } from './downloads/AudioLibrary';
import { DownloadResumer } from './downloads/DownloadResumer';
import { DownloadService } from './downloads/DownloadService';
import type { CourseCatalog } from './lessons/CourseCatalog';
import { LessonContentStore } from './lessons/LessonContentStore';
import { LessonPrefetcher } from './lessons/LessonPrefetcher';
import { PlaybackService } from './playback/PlaybackService';
import { StudySessionService } from './playback/StudySessionService';
import type { Session } from './session/Session';
import type { StudyStore } from './study/StudyStore';
import type { StudySync } from './sync/StudySync';

export interface ListeningServices {
  audioLibrary: AudioLibrary;
  downloads: DownloadService;
  lessonContent: LessonContentStore;
  playback: PlaybackService;
  studySession: StudySessionService;
}

interface ListeningServicesOptions extends Pick<
  AppDependencies,
  'audioPlayer' | 'errorReporter' | 'fileStore'
> {
  api: ApiClient;
  catalog: CourseCatalog;
  connectivity: Connectivity;
  session: Session;
  study: StudyStore;
  studySync: StudySync;
}

/** Call this after the study store is added to `session`, so that playback stops and saves before the store clears. */
export function createListeningServices(options: ListeningServicesOptions): ListeningServices {
  const audioLibrary = new AudioLibrary(options);
  const lessonContent = new LessonContentStore(options);
  const sources = { audioLibrary, lessonContent };
  const prefetcher = new LessonPrefetcher({ ...options, lessonContent });
  const downloads = new DownloadService({ ...options, ...sources });
  const downloadResumer = new DownloadResumer({ ...options, downloads });
  const playback = new PlaybackService({ ...options, ...sources });
  const studySession = new StudySessionService({ ...options, ...sources, playback });

  for (const service of [lessonContent, prefetcher, downloads, downloadResumer, playback, studySession]) {
    options.session.addUserService(service);
  }
  return { ...sources, downloads, playback, studySession };
}
