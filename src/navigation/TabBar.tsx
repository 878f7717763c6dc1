import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { ScrollView, View } from 'react-native';
import { AppText, Icon, PressableSurface } from '../components/ui';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useIsTablet } from '../hooks/useIsTablet';
import { createThemedStyles, RADIUS, SPACING } from '../theme';
import { TAB_ICONS, type TabName } from './tabIcons';

/** A bottom bar on a phone and a rail on a tablet. The rail scrolls, because a phone in landscape is as wide as a tablet. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const isRail = useIsTablet();
  const isKeyboardVisible = useIsKeyboardVisible();

  const tabList = (
    <View
      role="tablist"
      style={[
        isRail ? styles.railItems : styles.bar,
        { paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as TabName}
          isSelected={index === state.index}
          isRail={isRail}
          onPress={() => navigation.navigate(route.name, route.params)}
        />
      ))}
    </View>
  );

  if (isRail) {
    return <ScrollView style={styles.rail}>{tabList}</ScrollView>;
  }
  return isKeyboardVisible ? null : tabList;
}

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  isRail: boolean;
  onPress(): void;
}

function TabButton({ name, isSelected, isRail, onPress }: TabButtonProps) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'muted';
  return (
    <PressableSurface
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, !isRail && styles.barTab]}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={TAB_ICONS[name]} size={24} color={color} />
      </View>
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {name}
      </AppText>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  rail: {
    flexGrow: 0,
    width: 88,
    backgroundColor: colors.card,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  railItems: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  tab: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: 7,
    borderRadius: RADIUS.card,
  },
  barTab: { flex: 1 },
  indicator: {
    width: 48,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
  },
  selectedIndicator: { backgroundColor: tints.primary.background },
}));
