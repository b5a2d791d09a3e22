import type { ApiClient } from '@/data/apiClient';
import { fetchAudioUrl } from '@/data/lessons';
import type { FileDownloadRequest, FileStore } from '@/dependencies/FileStore';
import type { AudioKey } from '@/domain/playbackQueue';

import type { Connectivity } from '../connectivity/Connectivity';
import { PARTIAL_DIRECTORY, transferFile } from './transferFile';

const AUDIO_DIRECTORY = 'audio';

interface AudioLibraryOptions {
  api: ApiClient;
  connectivity: Connectivity;
  fileStore: FileStore;
}

interface AudioDownloadOptions extends Pick<FileDownloadRequest, 'signal' | 'onProgress'> {
  expectedByteCount: number;
}

function getFileName({ lessonId, questionId }: AudioKey): string {
  return questionId === undefined ? `${lessonId}.mp3` : `${lessonId}.${questionId}.mp3`;
}

function getAudioPath(fileName: string): string {
  return `${AUDIO_DIRECTORY}/${fileName}`;
}

/** Locates the audio of lessons and clips. The directory listing is the only record of what is downloaded. */
export class AudioLibrary {
  /** For each lesson id, the byte count of each of its files by name. */
  private readonly lessonFiles = new Map<string, Map<string, number>>();

  constructor(private readonly options: AudioLibraryOptions) {}

  /** Lists the downloaded files and deletes the partial ones that an earlier run left behind. */
  async loadFiles(): Promise<void> {
    const { fileStore } = this.options;
    for (const { name, byteCount } of await fileStore.listFiles(AUDIO_DIRECTORY)) {
      this.addFile(name, byteCount);
    }
    await fileStore.deleteDirectory(PARTIAL_DIRECTORY);
  }

  getLessonIds(): string[] {
    return [...this.lessonFiles.keys()];
  }

  getFileCount(lessonId: string): number {
    return this.getFiles(lessonId).size;
  }

  getByteCount(lessonId: string): number {
    return [...this.getFiles(lessonId).values()].reduce((sum, byteCount) => sum + byteCount, 0);
  }

  isDownloaded(key: AudioKey): boolean {
    return this.getFiles(key.lessonId).has(getFileName(key));
  }

  isPlayable(key: AudioKey): boolean {
    return this.isDownloaded(key) || !this.options.connectivity.isOffline();
  }

  /** The URI of the downloaded file, or else a newly signed URL. */
  getAudioUrl(key: AudioKey): Promise<string> {
    const { api, fileStore } = this.options;
    return this.isDownloaded(key)
      ? fileStore.getFileUri(getAudioPath(getFileName(key)))
      : fetchAudioUrl(api, key);
  }

  async downloadAudio(key: AudioKey, options: AudioDownloadOptions): Promise<void> {
    const fileName = getFileName(key);
    const url = await fetchAudioUrl(this.options.api, key);
    await transferFile(this.options.fileStore, { ...options, url, path: getAudioPath(fileName) });
    this.addFile(fileName, options.expectedByteCount);
  }

  async deleteLessonFiles(lessonId: string): Promise<void> {
    const fileNames = [...this.getFiles(lessonId).keys()];
    this.lessonFiles.delete(lessonId);
    await Promise.all(fileNames.map((fileName) => this.options.fileStore.deleteFile(getAudioPath(fileName))));
  }

  async deleteAllFiles(): Promise<void> {
    this.lessonFiles.clear();
    await this.options.fileStore.deleteDirectory(AUDIO_DIRECTORY);
  }

  private getFiles(lessonId: string): Map<string, number> {
    return this.lessonFiles.get(lessonId) ?? new Map();
  }

  private addFile(fileName: string, byteCount: number): void {
    const lessonId = fileName.slice(0, fileName.indexOf('.'));
    this.lessonFiles.set(lessonId, this.getFiles(lessonId).set(fileName, byteCount));
  }
}
