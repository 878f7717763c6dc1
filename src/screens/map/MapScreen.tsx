import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { RouteMap } from '../../components/routeMap/RouteMap';
import { RouteSummary } from '../../components/routeMap/RouteSummary';
import { SelectionCard } from '../../components/routeMap/SelectionCard';
import { StopList, StopListSheet } from '../../components/routeMap/StopList';
import {
  useRouteMap,
  type RouteMapProps,
} from '../../components/routeMap/useRouteMap';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { Card, QueryView, Row, Screen } from '../../components/ui';
import { useOperation } from '../../context/SessionContext';
import { useIsTablet } from '../../hooks/useIsTablet';
import type { TabScreenProps } from '../../navigation/useAppNavigation';
import { createThemedStyles, SPACING } from '../../theme';

/** In a shorter landscape window, a card over the map would cover most of it. */
const MIN_OVERLAY_WINDOW_HEIGHT_PX = 500;
const MAX_CARD_HEIGHT_RATIO = 0.42;

export function MapScreen({ route }: TabScreenProps<'Map'>) {
  const styles = useStyles();
  const model = useRouteMap(route.params);
  const { width, height } = useWindowDimensions();
  const isShort = width > height && height < MIN_OVERLAY_WINDOW_HEIGHT_PX;
  const hasSidePane = useIsTablet() || isShort;
  const operation = useOperation();
  const selectionCard = model.selection && (
    <SelectionCard model={model} item={model.selection} />
  );

  function renderSidePane() {
    return isShort && selectionCard ? (
      <Screen>{selectionCard}</Screen>
    ) : (
      <Screen
        title={isShort ? undefined : 'Route map'}
        subtitle={operation.name}
        right={<SyncBadge />}
        isScrollable={false}
      >
        <StopList model={model} header={<RouteSummary model={model} />} />
      </Screen>
    );
  }

  function renderOverlay() {
    if (selectionCard && !isShort) {
      return (
        <View style={{ maxHeight: height * MAX_CARD_HEIGHT_RATIO }}>
          {selectionCard}
        </View>
      );
    }
    return !hasSidePane && !model.directTo && <DayCard model={model} />;
  }

  return (
    <Screen isScrollable={false}>
      <QueryView query={model.dayQuery}>
        {() => (
          <Row isFlexible gap="none" align="stretch">
            {hasSidePane && (
              <View style={styles.sidePane}>{renderSidePane()}</View>
            )}
            <RouteMap model={model}>{renderOverlay()}</RouteMap>
          </Row>
        )}
      </QueryView>
    </Screen>
  );
}

function DayCard({ model }: RouteMapProps) {
  const styles = useStyles();
  const [isListOpen, setIsListOpen] = useState(false);
  return (
    <Card isFloating style={styles.dayCard}>
      <RouteSummary model={model} onShowList={() => setIsListOpen(true)} />
      {isListOpen && (
        <StopListSheet model={model} onDismiss={() => setIsListOpen(false)} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sidePane: {
    width: '36%',
    minWidth: 340,
    maxWidth: 440,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  dayCard: { padding: SPACING.gap, paddingTop: SPACING.sm },
}));
