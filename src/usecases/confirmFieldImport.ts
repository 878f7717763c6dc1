import type {
  FieldImportResult,
  FieldImportSelection,
} from '@swathline/domain';
import { postFieldSelection } from '../api/fieldImportRoutes';
import type { UseCaseContext } from './UseCaseContext';

/** Safe to repeat after a lost response: the server adds a boundary only once. */
export async function confirmFieldImport(
  { api, syncCoordinator }: UseCaseContext,
  importId: string,
  selection: FieldImportSelection,
): Promise<FieldImportResult> {
  const result = await postFieldSelection(api, importId, selection);
  void syncCoordinator.pullNow();
  return result;
}
