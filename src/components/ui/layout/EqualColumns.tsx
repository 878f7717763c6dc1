import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from './Stack';

interface EqualColumnsProps {
  /** At 100 % text size. A child that would be narrower moves to the next line. */
  minColumnWidth?: number;
  children: ReactNode;
}

/** Lays out inputs, buttons or tiles side by side in equal widths. */
export function EqualColumns({
  minColumnWidth = 96,
  children,
}: EqualColumnsProps) {
  const flexBasis = minColumnWidth * useWindowDimensions().fontScale;
  return (
    <Row canWrap align="stretch">
      {Children.map(children, child =>
        child ? (
          <View style={[styles.column, { flexBasis }]}>{child}</View>
        ) : null,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, flexShrink: 1 } });
