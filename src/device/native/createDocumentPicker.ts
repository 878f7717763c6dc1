import type * as Documents from '@react-native-documents/picker';
import type { DocumentPicker } from '../system';

export interface DocumentPickerLibrary extends Pick<
  typeof Documents,
  'isErrorWithCode'
> {
  pick: typeof Documents.pick<{ mode: 'import' }>;
  errorCodes: Pick<typeof Documents.errorCodes, 'OPERATION_CANCELED'>;
}

export function createDocumentPicker(
  documents: DocumentPickerLibrary,
): DocumentPicker {
  return {
    async pickDocument() {
      try {
        // No type filter: file providers disagree on the media types of KML, GPX and GeoJSON.
        const [{ uri, name, size }] = await documents.pick({ mode: 'import' });
        return {
          uri,
          fileName: name ?? decodeURIComponent(uri).replace(/^.*\//, ''),
          byteLength: size,
        };
      } catch (error) {
        if (
          documents.isErrorWithCode(error) &&
          error.code === documents.errorCodes.OPERATION_CANCELED
        ) {
          return null;
        }
        throw error;
      }
    },
  };
}
