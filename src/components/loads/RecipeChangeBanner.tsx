import { NoticeBanner } from '../ui';
import type { LoadSelectionControls } from './useLoadSelection';

/** Explains a job change that arrived while a recipe was open. */
export function RecipeChangeBanner({
  selection,
}: {
  selection: LoadSelectionControls;
}) {
  switch (selection.shown?.recipeState) {
    case 'changed':
      return (
        <NoticeBanner
          tone="danger"
          title="This recipe just changed"
          message="These are the new amounts. Check each one before you mix."
          actionLabel="I already mixed the old recipe"
          onAction={() => selection.setKeepsOpenedRecipe(true)}
        />
      );
    case 'outdated':
      return (
        <NoticeBanner
          tone="warning"
          title="This is the old recipe"
          message="Mark it only if it is what you mixed, so the crew knows what is in the load."
          actionLabel="Show the new recipe"
          onAction={() => selection.setKeepsOpenedRecipe(false)}
        />
      );
    case 'unplanned':
      return (
        <NoticeBanner
          tone="danger"
          title="This load is no longer needed"
          message="Do not mix it. Mark it only if it is already mixed."
          actionLabel="Close this load"
          onAction={() => selection.openLoad()}
        />
      );
    default:
      return null;
  }
}
