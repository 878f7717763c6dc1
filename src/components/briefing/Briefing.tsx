import {
  isDriftSensitive,
  NO_HAZARDS_LABEL,
  type Field,
} from '@swathline/domain';
import { StyleSheet } from 'react-native';
import type {
  BriefingData,
  FieldBriefing,
} from '../../repositories/briefingRepository';
import { SPACING } from '../../theme';
import {
  AppText,
  Column,
  QueryView,
  SectionCard,
  SectionRow,
  useShowMore,
} from '../ui';
import { useEntryRestrictions } from './useEntryRestrictions';
import { HazardRow } from './HazardRow';
import { useBriefing } from './useBriefing';
import { WindRow } from './WindRow';

const INITIAL_FIELD_COUNT = 6;

interface BriefingProps {
  fields: readonly Pick<Field, 'id'>[];
  /** Hazards that the caller has already read, shown until the wind and entry restrictions load. */
  knownHazards?: readonly Pick<FieldBriefing, 'field' | 'hazards'>[];
}

/** What is in and around each of `fields`. It informs, and never states that spraying is safe. */
export function Briefing({ fields, knownHazards }: BriefingProps) {
  const query = useBriefing(fields);
  if (query.isPending && knownHazards) {
    return (
      <BriefingCard
        fields={knownHazards.map(({ field, hazards }) => ({
          field,
          hazards,
          applications: [],
        }))}
      />
    );
  }
  return (
    <QueryView query={query}>
      {briefing => <BriefingCard {...briefing} />}
    </QueryView>
  );
}

function BriefingCard({
  weather,
  fields,
}: Partial<BriefingData> & Pick<BriefingData, 'fields'>) {
  const { visibleItems, showMoreButton } = useShowMore(
    fields,
    INITIAL_FIELD_COUNT,
    'field',
  );
  const hazards = fields.flatMap(briefing => briefing.hazards);
  return (
    <SectionCard
      title="Hazards"
      tone={hazards.length > 0 ? 'danger' : undefined}
    >
      {visibleItems.map(briefing => (
        <FieldSection
          key={briefing.field.id}
          {...briefing}
          showsName={fields.length > 1}
        />
      ))}
      {showMoreButton}
      {weather !== undefined && hazards.some(isDriftSensitive) && (
        <WindRow weather={weather} />
      )}
    </SectionCard>
  );
}

function FieldSection({
  field,
  hazards,
  applications,
  showsName,
}: FieldBriefing & { showsName: boolean }) {
  const restrictions = useEntryRestrictions(applications);
  return (
    <Column gap="none">
      {showsName && (
        <AppText variant="label" color="secondary" style={styles.fieldName}>
          {field.name}
        </AppText>
      )}
      {hazards.map(hazard => (
        <HazardRow key={hazard.id} hazard={hazard} />
      ))}
      {hazards.length === 0 && (
        <SectionRow
          icon="map-marker-question-outline"
          label={NO_HAZARDS_LABEL}
        />
      )}
      {restrictions.map(text => (
        <SectionRow
          key={text}
          icon="hand-back-right"
          label={text}
          labelColor="warning"
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ fieldName: { paddingTop: SPACING.gap } });
