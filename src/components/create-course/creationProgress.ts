import type { SourceDocument } from '@/data/types';

export const CREATION_STAGES = ['uploading', 'extracting', 'outlining'] as const;

export type CreationStage = (typeof CREATION_STAGES)[number];

export interface CreationProgress {
  stage: CreationStage;
  /** From 0 to 1. Only a PDF upload reports it. */
  uploadFraction: number;
  pageCount: number | null;
}

/** The server creates the course once the text is extracted, so a courseId marks the start of outlining. */
export function getCreationStage(document: SourceDocument | undefined): CreationStage {
  if (document === undefined || document.status === 'uploading') {
    return 'uploading';
  }
  return document.courseId === null ? 'extracting' : 'outlining';
}

/** The stages count equally. The server reports no progress within its two, so each shows as half done. */
export function calculateOverallFraction({ stage, uploadFraction }: CreationProgress): number {
  const stageFraction = stage === 'uploading' ? uploadFraction : 0.5;
  return (CREATION_STAGES.indexOf(stage) + stageFraction) / CREATION_STAGES.length;
}
