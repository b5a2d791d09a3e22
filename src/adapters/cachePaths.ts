/** The default name is a hash of the signed URL, which would leave one copy per visit in the cache directory. */
export const VIEWER_FILE_NAME = 'source-preview.pdf';
/** Fixed in the native code of expo-document-picker. */
export const PICKER_DIRECTORY = 'DocumentPicker';
export const UPLOAD_DIRECTORY = 'uploads';
