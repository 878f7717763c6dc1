import { clamp } from 'es-toolkit';
import { createContext, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { createThemedStyles } from '../../../theme';

export const IsSecondaryPaneContext = createContext(false);

interface TwoPaneLayoutProps {
  primary: ReactNode;
  /** Rendered only on a tablet. */
  secondary: ReactNode;
}

/** `primary` stays mounted when a rotation crosses the tablet width. */
export function TwoPaneLayout({ primary, secondary }: TwoPaneLayoutProps) {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const width = clamp(Math.round(useWindowDimensions().width * 0.38), 350, 440);
  return (
    <View style={styles.panes}>
      <View style={isTablet ? [styles.sidePane, { width }] : styles.mainPane}>
        {primary}
      </View>
      {isTablet && (
        <View style={styles.mainPane}>
          <IsSecondaryPaneContext value>{secondary}</IsSecondaryPaneContext>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  sidePane: { borderRightWidth: 1, borderRightColor: colors.border },
  mainPane: { flex: 1, minWidth: 0 },
}));
