import { findNextLoad, type JobDetails } from '@swathline/domain';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { FooterButton } from '../ui';
import { formatLoadName } from './loadTexts';
import type { LoadMarks } from './useLoadMarks';
import type { LoadSelectionControls } from './useLoadSelection';

interface LoadActionButtonProps {
  details: JobDetails;
  selection: LoadSelectionControls;
  marks: LoadMarks;
}

/** After Mixed the button only navigates, so a double tap marks nothing else. */
export function LoadActionButton({
  details,
  selection: { shown, openLoad },
  marks,
}: LoadActionButtonProps) {
  const navigation = useAppNavigation();
  if (shown?.recipeState === 'changed') {
    return (
      <FooterButton
        label="Use the new recipe"
        variant="outlined"
        onPress={() => openLoad(shown.load)}
      />
    );
  }
  if (shown?.load.status === 'planned') {
    return (
      <FooterButton
        label={`Mark ${formatLoadName(shown.load, details)} mixed`}
        icon="check"
        variant={shown.recipeState === 'current' ? 'filled' : 'outlined'}
        onPress={() => void marks.markMixed(shown.load)}
      />
    );
  }
  const nextLoad = findNextLoad([details])?.load;
  return (
    <FooterButton
      label={nextLoad ? 'Show the next load' : 'Done'}
      variant="outlined"
      onPress={nextLoad ? () => openLoad(nextLoad) : navigation.goBack}
    />
  );
}
