import type { FieldImportPreview } from '@swathline/domain';
import { useState } from 'react';
import { ImportFileStep } from '../../components/fieldImport/ImportFileStep';
import { ImportReviewStep } from '../../components/fieldImport/ImportReviewStep';

export function FieldImportScreen() {
  const [preview, setPreview] = useState<FieldImportPreview | null>(null);
  return preview ? (
    <ImportReviewStep preview={preview} onRestart={() => setPreview(null)} />
  ) : (
    <ImportFileStep onPreview={setPreview} />
  );
}
