import {
  computeDistanceNm,
  formatAcres,
  formatDistance,
  formatTimeAgo,
  getLonLat,
  getRoleVocabulary,
  joinDetails,
  type LonLat,
} from '@swathline/domain';
import type { ReactNode } from 'react';
import { useCurrentMember } from '../../context/SessionContext';
import { useCoarseOwnPoint } from '../../hooks/useOwnPosition';
import type { SharedPosition } from '../../repositories/positionRepository';
import { HazardCountLabel } from '../job/HazardCountLabel';
import { computeFitBounds, isPositionStale } from '../map';
import {
  CardList,
  EmptyState,
  FieldThumbnail,
  IconDisc,
  IconLabel,
  JobStatusPill,
  ListCard,
  Sheet,
} from '../ui';
import { getStopTone } from './buildDayScene';
import type { RouteStop } from './listRoutes';
import type { RouteMapProps } from './useRouteMap';

interface RowProps extends RouteMapProps {
  ownPoint: LonLat | null;
  onSelected?(): void;
}

function DistanceLabel({ from, to }: { from: LonLat | null; to: LonLat }) {
  const { distanceUnit } = getRoleVocabulary(useCurrentMember().role);
  return (
    from && (
      <IconLabel
        icon="navigation-variant-outline"
        label={formatDistance(computeDistanceNm(from, to), distanceUnit)}
      />
    )
  );
}

function StopRow({
  model,
  stop,
  ownPoint,
  onSelected,
}: RowProps & { stop: RouteStop }) {
  const { field, hazards } = stop;
  const { job } = stop.details;
  const tone = getStopTone(stop);
  return (
    <ListCard
      tone={tone}
      title={field.name}
      caption={joinDetails([formatAcres(field.acres), job.crop])}
      leading={
        <FieldThumbnail field={field} number={stop.stopNumber} tone={tone} />
      }
      badge={<JobStatusPill status={job.status} />}
      meta={
        <>
          <HazardCountLabel count={hazards.length} />
          <DistanceLabel from={ownPoint} to={field.centroid} />
        </>
      }
      isSelected={stop.id === model.selection?.id}
      onPress={() => {
        model.revealField(field, stop.id);
        onSelected?.();
      }}
    />
  );
}

function DriverRow({
  model,
  driver,
  ownPoint,
  onSelected,
}: RowProps & { driver: SharedPosition }) {
  const { name, member, position } = driver;
  const point = getLonLat(position);
  const tone = isPositionStale(position, model.serverTimeMs)
    ? 'neutral'
    : 'info';
  return (
    <ListCard
      tone={tone}
      title={name}
      caption={joinDetails([
        member.name !== name && member.name,
        formatTimeAgo(position.at, model.serverTimeMs),
      ])}
      leading={<IconDisc icon="truck" tone={tone} size={44} />}
      meta={<DistanceLabel from={ownPoint} to={point} />}
      isSelected={member.id === model.selection?.id}
      onPress={() => {
        model.select({ kind: 'driver', id: member.id });
        model.setFocus(computeFitBounds([], [point]));
        onSelected?.();
      }}
    />
  );
}

function StopRows({ header, ...rowProps }: RowProps & { header?: ReactNode }) {
  const { stops, drivers } = rowProps.model;
  return (
    <CardList
      items={[...stops, ...drivers]}
      getKey={item => ('field' in item ? item.id : item.member.id)}
      getGroupTitle={item =>
        'field' in item ? item.routeTitle : 'Crew positions'
      }
      renderItem={item =>
        'field' in item ? (
          <StopRow {...rowProps} stop={item} />
        ) : (
          <DriverRow {...rowProps} driver={item} />
        )
      }
      header={header}
      emptyState={
        <EmptyState
          icon="map-marker-path"
          tone="neutral"
          title="No route for this day"
          message="Stops show here in order once a job is sent."
        />
      }
    />
  );
}

/** The stops in route order, then the members who share a position. A press selects and frames the item. */
export function StopList(props: RouteMapProps & { header: ReactNode }) {
  return <StopRows {...props} ownPoint={useCoarseOwnPoint()} />;
}

export function StopListSheet({
  model,
  onDismiss,
}: RouteMapProps & { onDismiss(): void }) {
  // The sheet's portal has no navigation context, which the position hook needs.
  const ownPoint = useCoarseOwnPoint();
  return (
    <Sheet
      title={model.stops.length > 0 ? 'Stops' : 'Crew'}
      isScrollable={false}
      onDismiss={onDismiss}
    >
      <StopRows model={model} ownPoint={ownPoint} onSelected={onDismiss} />
    </Sheet>
  );
}
