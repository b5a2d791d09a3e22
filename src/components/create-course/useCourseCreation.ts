import { useRef, useState } from 'react';

import { useCreateDocument, useDeleteDocument, useDocument, type Material } from '@/data/documents';
import { getDocumentFailureMessage, getErrorMessage } from '@/data/errorMessages';
import { hasErrorCode } from '@/data/errors';

import { getCreationStage, type CreationProgress } from './creationProgress';

export type CreationState =
  | { status: 'idle' }
  | { status: 'running'; progress: CreationProgress }
  | { status: 'failed'; errorMessage: string }
  | { status: 'succeeded'; progress: CreationProgress; courseId: string };

interface CourseCreation {
  state: CreationState;
  submitMaterial: (material: Material) => void;
  /** Returns to idle, and deletes what the server has made of the material so far. */
  cancelCreation: () => void;
}

export function useCourseCreation(): CourseCreation {
  const createDocument = useCreateDocument();
  const documentQuery = useDocument(createDocument.data);
  const deleteDocument = useDeleteDocument();
  const [uploadFraction, setUploadFraction] = useState(0);
  const abortController = useRef<AbortController>(null);

  function getState(): CreationState {
    if (createDocument.isIdle) {
      return { status: 'idle' };
    }
    // After any other failed poll, polling continues, because the server is still working.
    if (createDocument.isError || hasErrorCode(documentQuery.error, 'notFound')) {
      return { status: 'failed', errorMessage: getErrorMessage(createDocument.error ?? documentQuery.error) };
    }
    const document = documentQuery.data;
    if (document?.status === 'failed') {
      return { status: 'failed', errorMessage: getDocumentFailureMessage(document) };
    }
    const progress = {
      stage: getCreationStage(document),
      uploadFraction,
      pageCount: document?.pageCount ?? null,
    };
    if (document?.status === 'ready' && document.courseId !== null) {
      return { status: 'succeeded', progress, courseId: document.courseId };
    }
    return { status: 'running', progress };
  }

  function submitMaterial(material: Material): void {
    abortController.current = new AbortController();
    setUploadFraction(0);
    createDocument.mutate({
      material,
      signal: abortController.current.signal,
      onProgress: setUploadFraction,
    });
  }

  function cancelCreation(): void {
    if (createDocument.isSuccess) {
      deleteDocument.mutate(createDocument.data);
    } else if (createDocument.isPending) {
      abortController.current?.abort();
    }
    createDocument.reset();
  }

  return { state: getState(), submitMaterial, cancelCreation };
}
