import {
  describeNearbyHazard,
  formatAcres,
  formatFieldProgress,
  formatProductSummary,
  formatTimeAgo,
  getLonLat,
  getRoleVocabulary,
  isDriftSensitive,
  joinDetails,
  type HazardSource,
} from '@swathline/domain';
import { useRow } from '../../hooks/useRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { SharedPosition } from '../../repositories/positionRepository';
import { BriefingSummary } from '../briefing/BriefingSummary';
import { HAZARD_ICONS } from '../map';
import { Icon, IconLabel, JobStatusPill, NumberBadge } from '../ui';
import { DestinationActions } from './DestinationActions';
import { getStopTone } from './buildDayScene';
import type { RouteStop } from './listRoutes';
import { MapItemCard } from './MapItemCard';
import type { MapItem, RouteMapProps } from './useRouteMap';

function StopCard({ model, stop }: RouteMapProps & { stop: RouteStop }) {
  const navigation = useAppNavigation();
  const { field, stopNumber, progress, routeTitle } = stop;
  const { job, products, assignee } = stop.details;
  const isUnderWay =
    progress.state !== 'notFlown' && job.status !== 'completed';
  return (
    <MapItemCard
      title={field.name}
      subtitle={joinDetails([
        formatAcres(field.acres),
        job.crop,
        products.length === job.mix.length && formatProductSummary(products),
      ])}
      leading={
        stopNumber ? (
          <NumberBadge number={stopNumber} tone={getStopTone(stop)} />
        ) : (
          <Icon name="history" size={24} />
        )
      }
      badge={<JobStatusPill status={job.status} />}
      onClose={() => model.select(null)}
    >
      {routeTitle ? (
        <IconLabel icon="map-marker-path" variant="detail" label={routeTitle} />
      ) : null}
      {isUnderWay && (
        <IconLabel
          icon="progress-check"
          variant="label"
          color="secondary"
          label={formatFieldProgress(
            progress,
            getRoleVocabulary(assignee?.role ?? 'pilot'),
          )}
        />
      )}
      <BriefingSummary key={field.id} field={field} />
      <DestinationActions
        destination={field}
        onDirectTo={() =>
          model.startDirectTo({ kind: 'field', id: field.id }, field)
        }
        openAction={{
          label: 'Open job',
          onPress: () => navigation.navigate('JobDetail', { jobId: job.id }),
        }}
      />
    </MapItemCard>
  );
}

function SelectedFieldCard({ model, id }: RouteMapProps & { id: string }) {
  const navigation = useAppNavigation();
  const { data: field } = useRow('field', id);
  return field ? (
    <MapItemCard
      title={field.name}
      subtitle={joinDetails([
        formatAcres(field.acres),
        field.customer,
        'Not on this route',
      ])}
      leading={<Icon name="vector-polygon" size={24} color="muted" />}
      onClose={() => model.select(null)}
    >
      <BriefingSummary key={id} field={field} />
      <DestinationActions
        destination={field}
        onDirectTo={() => model.startDirectTo({ kind: 'field', id }, field)}
        openAction={{
          label: 'Open field',
          onPress: () => navigation.navigate('FieldDetail', { fieldId: id }),
        }}
      />
    </MapItemCard>
  ) : null;
}

function DriverCard({
  model,
  driver,
}: RouteMapProps & { driver: SharedPosition }) {
  const { name, member, position } = driver;
  const centroid = getLonLat(position);
  return (
    <MapItemCard
      title={name}
      subtitle={joinDetails([
        member.name !== name && member.name,
        `Position sent ${formatTimeAgo(position.at, model.serverTimeMs)}`,
      ])}
      leading={<Icon name="truck" size={24} color="info" />}
      onClose={() => model.select(null)}
    >
      <DestinationActions
        destination={{ name, centroid }}
        onDirectTo={() =>
          model.startDirectTo({ kind: 'driver', id: member.id }, { centroid })
        }
      />
    </MapItemCard>
  );
}

function HazardCard({
  model,
  item: { kind, id },
}: RouteMapProps & { item: MapItem }) {
  const { data: hazard } = useRow('hazard', kind === 'hazard' ? id : null);
  const { data: obstacle } = useRow(
    'obstacle',
    kind === 'obstacle' ? id : null,
  );
  const source: HazardSource | null | undefined = hazard
    ? { kind: 'hazard', hazard }
    : obstacle && { kind: 'obstacle', obstacle };
  if (!source) {
    return null;
  }
  const { type, title, detail } = describeNearbyHazard(source);
  return (
    <MapItemCard
      title={title}
      subtitle={detail || 'No note.'}
      leading={
        <Icon
          name={HAZARD_ICONS[type]}
          size={24}
          color={isDriftSensitive(source) ? 'warning' : 'danger'}
        />
      }
      onClose={() => model.select(null)}
    />
  );
}

export function SelectionCard({
  model,
  item,
}: RouteMapProps & { item: MapItem }) {
  switch (item.kind) {
    case 'stop': {
      const stop = model.stops.find(({ id }) => id === item.id);
      return stop && <StopCard model={model} stop={stop} />;
    }
    case 'driver': {
      const driver = model.drivers.find(({ member }) => member.id === item.id);
      return driver && <DriverCard model={model} driver={driver} />;
    }
    case 'field':
      return <SelectedFieldCard model={model} id={item.id} />;
    case 'hazard':
    case 'obstacle':
      return <HazardCard model={model} item={item} />;
  }
}
