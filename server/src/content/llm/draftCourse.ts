import { MaterialError } from '../../extraction/MaterialError.ts';
import { chooseCourseTitle } from '../partition/chooseCourseTitle.ts';
import { partitionDocument } from '../partition/partitionDocument.ts';
import type { DocumentPartition } from '../partition/types.ts';
import type { OutlineRequest } from '../types.ts';

export interface CourseDraft extends DocumentPartition {
  title: string;
}

/** Runs on a worker thread. An error loses its class between threads, so a refusal is a draft with no lessons. */
export function draftCourse({ document, fallbackTitle }: OutlineRequest): CourseDraft {
  const title = chooseCourseTitle(document, fallbackTitle);
  try {
    return { title, ...partitionDocument(document) };
  } catch (error) {
    if (error instanceof MaterialError) return { title, lessons: [], skippedPages: [] };
    throw error;
  }
}
