import { Button, FooterButton, type ButtonProps } from '../ui';
import type { HandOffStop } from './handOffTexts';
import { useHandOff } from './useHandOff';

export const HAND_OFF_OPTIONS_LABEL = 'Other apps and coordinates';

interface HandOffButtonProps extends Partial<Omit<ButtonProps, 'onPress'>> {
  /** One field, or a route in order. Without any, the button is not rendered. */
  stops: readonly HandOffStop[];
  /** Lists every app and the coordinates, even when an app is preferred. */
  shouldAsk?: boolean;
  isInFooter?: boolean;
}

export function HandOffButton({
  stops,
  shouldAsk = false,
  isInFooter = false,
  ...buttonProps
}: HandOffButtonProps) {
  const handOff = useHandOff();
  const ButtonComponent = isInFooter ? FooterButton : Button;
  return stops.length > 0 ? (
    <ButtonComponent
      variant="outlined"
      label={shouldAsk ? HAND_OFF_OPTIONS_LABEL : 'Hand off'}
      icon={shouldAsk ? 'directions' : undefined}
      {...buttonProps}
      onPress={() => handOff(stops, { shouldAsk })}
    />
  ) : null;
}
