import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Row } from '../ui';

const MIN_COLUMN_WIDTH = 330;

interface RecordStepColumnsProps {
  firstStep: ReactNode;
  children: ReactNode;
}

/** Where two columns fit, the other steps sit beside the first, so a tablet shows the whole record. */
export function RecordStepColumns({
  firstStep,
  children,
}: RecordStepColumnsProps) {
  const flexBasis = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  const columnStyle = { flexGrow: 1, flexShrink: 1, flexBasis };
  return (
    <Row canWrap gap="gap" align="flex-start">
      <Column style={columnStyle}>{firstStep}</Column>
      <Column style={columnStyle}>{children}</Column>
    </Row>
  );
}
