import { Directory, File, Paths } from 'expo-file-system';

import type { PdfCache } from '@/dependencies/PdfCache';

import { PICKER_DIRECTORY, UPLOAD_DIRECTORY, VIEWER_FILE_NAME } from './cachePaths';
import { deleteIfExists } from './deleteIfExists';

export class ExpoPdfCache implements PdfCache {
  async deleteViewedPdf(): Promise<void> {
    deleteIfExists(new File(Paths.cache, VIEWER_FILE_NAME));
    // react-native-pdf downloads to this name first.
    deleteIfExists(new File(Paths.cache, `${VIEWER_FILE_NAME}.tmp`));
  }

  async deletePickedPdfs(): Promise<void> {
    deleteIfExists(new Directory(Paths.cache, PICKER_DIRECTORY));
    deleteIfExists(new Directory(Paths.cache, UPLOAD_DIRECTORY));
  }
}
