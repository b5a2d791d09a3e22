import { getDocumentAsync } from 'expo-document-picker';

import type { PdfPicker, PickedFile } from '@/dependencies/PdfPicker';

export class ExpoPdfPicker implements PdfPicker {
  async pickPdf(): Promise<PickedFile | null> {
    const { assets } = await getDocumentAsync({ type: 'application/pdf', copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, byteCount: asset.size ?? null } : null;
  }
}
