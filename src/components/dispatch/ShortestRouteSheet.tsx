import {
  formatDistance,
  isStopMovable,
  proposeRouteOrder,
  type DistanceUnit,
  type Field,
  type LonLat,
  type RouteItem,
  type RouteProposal,
} from '@swathline/domain';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import {
  buildRouteFeatures,
  computeFitBounds,
  createMarker,
  MapView,
} from '../map';
import {
  AppText,
  Column,
  FooterButton,
  SafeAreaOverride,
  SegmentedControl,
  Sheet,
  useDialog,
} from '../ui';
import { START_OPTIONS, useRouteStart } from './useRouteStart';

interface MappedRouteItem extends RouteItem {
  id: string;
  fields: readonly Field[];
}

interface ShortestRouteSheetProps {
  items: readonly MappedRouteItem[];
  unit: DistanceUnit;
  onClose(orderedIds: string[] | null): void;
}

function describeProposal(
  { outcome, previousLengthNm, lengthNm }: RouteProposal<unknown>,
  unit: DistanceUnit,
) {
  const length = formatDistance(lengthNm, unit);
  const difference = formatDistance(
    Math.abs(previousLengthNm - lengthNm),
    unit,
  );
  const comparison = `${length} instead of ${formatDistance(previousLengthNm, unit)}.`;
  return {
    shorter: { title: `Saves ${difference}`, detail: comparison },
    groupsMixes: {
      title: `Fewer mix changes, ${difference} longer`,
      detail: comparison,
    },
    unchanged: {
      title: 'No shorter order found',
      detail: `The route stays at ${length}.`,
    },
  }[outcome];
}

function buildProposalFeatures(
  items: readonly MappedRouteItem[],
  start: LonLat | null,
) {
  const stops = items.flatMap(({ id, fields, status }) =>
    fields.map(field => ({
      id: `${id}:${field.id}`,
      field,
      isCompleted: status === 'completed',
    })),
  );
  return [
    buildRouteFeatures(
      stops.map((stop, index) => ({ ...stop, stopNumber: index + 1 })),
    ),
    start && {
      markers: [
        createMarker(
          { kind: 'handle', id: 'routeStart' },
          start,
          {
            shape: 'badge',
            tone: 'info',
            diameterPx: 30,
            icon: 'flag',
            caption: 'Start',
          },
          'Start of the route',
        ),
      ],
    },
  ];
}

function ShortestRouteSheet({ items, unit, onClose }: ShortestRouteSheetProps) {
  const { startKind, start, hint, chooseKind, choosePoint } = useRouteStart();
  const proposal = useMemo(
    () => proposeRouteOrder(start, items),
    [start, items],
  );
  const features = useMemo(
    () => buildProposalFeatures(proposal.items, start),
    [proposal, start],
  );
  const [fitBounds] = useState(() =>
    computeFitBounds(
      items.flatMap(item => item.fields),
      start ? [start] : [],
    ),
  );
  const { title, detail } = describeProposal(proposal, unit);
  const isShorter = proposal.outcome === 'shorter';
  const hasConstraints = items.some(
    item => item.mixKey !== items[0]?.mixKey || !isStopMovable(item),
  );
  return (
    <Sheet
      title="Order by shortest route"
      isScrollable={false}
      onDismiss={() => onClose(null)}
      footer={
        <>
          <FooterButton
            variant="outlined"
            label="Keep order"
            onPress={() => onClose(null)}
          />
          {proposal.outcome !== 'unchanged' && (
            <FooterButton
              variant={isShorter ? 'filled' : 'outlined'}
              label={isShorter ? 'Use this order' : 'Group by mix'}
              onPress={() => onClose(proposal.items.map(item => item.id))}
            />
          )}
        </>
      }
    >
      <Column gap="none" aria-live="polite" style={styles.section}>
        <AppText variant="heading" color={isShorter ? 'success' : 'text'}>
          {title}
        </AppText>
        <AppText variant="detail" color="secondary">
          {detail}
          {hasConstraints &&
            ' Each mix stays together, and work already begun stays in place.'}
        </AppText>
      </Column>
      <SafeAreaOverride bottom={0}>
        <MapView
          features={features}
          fitBounds={fitBounds}
          fitLabel="Show the route"
          hasLayerToggle={false}
          onPress={choosePoint}
          onMarkerPress={(_target, point) => choosePoint(point)}
        />
      </SafeAreaOverride>
      <Column gap="xs" style={styles.section}>
        <AppText variant="detail" color="muted">
          {hint}
        </AppText>
        <SegmentedControl
          label="Start from"
          options={START_OPTIONS}
          value={startKind}
          onChange={chooseKind}
        />
      </Column>
    </Sheet>
  );
}

/** The returned function previews the shortest order, and resolves the ids in that order if it is accepted. */
export function useShortestRoute() {
  const showDialog = useDialog();
  return (items: readonly MappedRouteItem[], unit: DistanceUnit) =>
    showDialog<string[] | null>(close => (
      <ShortestRouteSheet items={items} unit={unit} onClose={close} />
    ));
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACING.md },
});
