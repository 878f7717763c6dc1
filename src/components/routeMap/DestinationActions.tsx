import { StyleSheet, useWindowDimensions } from 'react-native';
import { useLocationProblem } from '../../hooks/useOwnPosition';
import { SPACING } from '../../theme';
import {
  HAND_OFF_OPTIONS_LABEL,
  HandOffButton,
} from '../handoff/HandOffButton';
import type { HandOffStop } from '../handoff/handOffTexts';
import { useHandOff } from '../handoff/useHandOff';
import { LocationNotice } from '../map';
import { Button, IconButton, Row, type ButtonProps } from '../ui';

/** In a narrower window the buttons fit on one line only without the icon. */
const MIN_ICON_WINDOW_WIDTH_PX = 360;

interface DestinationActionsProps {
  destination: HandOffStop;
  onDirectTo(): void;
  openAction?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function DestinationActions({
  destination,
  onDirectTo,
  openAction,
}: DestinationActionsProps) {
  const handOff = useHandOff();
  const hasIcon = useWindowDimensions().width >= MIN_ICON_WINDOW_WIDTH_PX;
  return (
    <>
      <Row canWrap style={styles.row}>
        <Button
          icon={hasIcon ? 'ray-start-arrow' : undefined}
          label="Direct to"
          disabled={useLocationProblem() !== null}
          style={styles.button}
          onPress={onDirectTo}
        />
        <HandOffButton stops={[destination]} style={styles.button} />
        {openAction && (
          <Button {...openAction} variant="outlined" style={styles.button} />
        )}
        <IconButton
          variant="outlined"
          icon="dots-horizontal"
          label={HAND_OFF_OPTIONS_LABEL}
          onPress={() => handOff([destination], { shouldAsk: true })}
        />
      </Row>
      <LocationNotice message="" style={styles.notice} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, marginTop: SPACING.xs },
  button: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  notice: { marginTop: SPACING.xs },
});
