import type { NextFunction, Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { ApiError } from '../../http/ApiError.ts';

export const PDF_FILE_FIELD = 'file';
const MAX_PDF_BYTE_COUNT = 50 * 1024 * 1024;

const parseMultipartBody = multer({
  defParamCharset: 'utf8',
  limits: { fileSize: MAX_PDF_BYTE_COUNT, files: 1, fields: 5 },
}).single(PDF_FILE_FIELD);

/** Sets req.file for a multipart request, and passes any other request on unchanged. */
export function receivePdfUpload(req: Request, res: Response, next: NextFunction): void {
  parseMultipartBody(req, res, (error: unknown) => {
    if (!error) return next();
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      return next(new ApiError('fileTooLarge', `The file exceeds MAX_PDF_BYTE_COUNT ${MAX_PDF_BYTE_COUNT}`));
    }
    next(
      new ApiError(
        'invalidRequest',
        `Expected a complete multipart body with one file named "${PDF_FILE_FIELD}"`,
      ),
    );
  });
}
