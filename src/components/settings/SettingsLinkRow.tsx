import { createContext, use, type ComponentProps } from 'react';
import { View } from 'react-native';
import type { MemberStackParams } from '../../navigation/routeParams';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { SectionRow } from '../ui';

/** The routes that take no parameters. */
export type SettingsRoute = {
  [Name in keyof MemberStackParams]: MemberStackParams[Name] extends undefined
    ? Name
    : never;
}[keyof MemberStackParams];

/** Provided on a tablet, where a page can open beside the list. */
export const SettingsPaneContext = createContext<{
  selectedRoute: SettingsRoute;
  openRoute(route: SettingsRoute): void;
} | null>(null);

export function SettingsLinkRow({
  route,
  ...rowProps
}: ComponentProps<typeof SectionRow> & { route: SettingsRoute }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const pane = use(SettingsPaneContext);
  return (
    <View
      style={[styles.row, pane?.selectedRoute === route && styles.selected]}
    >
      <SectionRow
        {...rowProps}
        onPress={() =>
          pane ? pane.openRoute(route) : navigation.navigate(route)
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    marginHorizontal: -SPACING.sm,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.input,
  },
  selected: { backgroundColor: colors.inset },
}));
