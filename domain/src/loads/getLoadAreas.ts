import { groupBy, keyBy } from 'es-toolkit';
import Fraction from 'fraction.js';
import { COMBINED_FIELD_ID } from '../model';
import {
  getMaxFraction,
  getMinFraction,
  subtractClamped,
  sumFractions,
  ZERO,
} from '../quantities';
import { getRemainingAcres, sumAppliedAcres } from './recordedAcres';
import type { LoadPlanField, LoadPlanInput, PlannedLoad } from './types';

/** The acre accounting of one load group. */
export interface LoadArea {
  fieldId: string;
  name: string;
  isRemoved: boolean;
  acres: Fraction;
  remainingAcres: Fraction;
  /** See `MixSnapshot.unmarkedAcres`. */
  unmarkedAcres: Fraction;
  markedLoads: PlannedLoad[];
}

const COMBINED_FIELD_NAME = 'All fields';

const sumLoadAcres = (loads: readonly PlannedLoad[]) =>
  sumFractions(loads.map(load => load.amounts.acres));

/** The acres of `markedLoads` that have been used, given that the group's records total `appliedAcres`. */
export function getUsedLoadAcres(
  markedLoads: readonly PlannedLoad[],
  appliedAcres: Fraction,
): Fraction {
  const unmarkedAcres = markedLoads
    .map(load => new Fraction(load.mixSnapshot.unmarkedAcres ?? 0))
    .reduce(getMaxFraction, ZERO);
  return getMinFraction(
    sumLoadAcres(markedLoads),
    subtractClamped(appliedAcres, unmarkedAcres),
  );
}

/** The job's groups in field order, then the groups that remain only for their marked loads. */
export function getLoadAreas(
  { job, fields, records = [] }: LoadPlanInput,
  jobFields: readonly LoadPlanField[],
  markedLoads: readonly PlannedLoad[],
): LoadArea[] {
  const assignment = { assigneeHistory: job.assigneeHistory ?? [] };
  const loadsByFieldId = groupBy(markedLoads, load => load.fieldId);
  const recordsByFieldId = groupBy(records, record => record.fieldId);
  const groups = job.combinesFields
    ? [
        {
          id: COMBINED_FIELD_ID,
          name: COMBINED_FIELD_NAME,
          fields: jobFields,
          records,
        },
      ]
    : jobFields.map(field => ({
        ...field,
        fields: [field],
        records: recordsByFieldId[field.id] ?? [],
      }));

  // An offline loader can mark loads of the other grouping after `combinesFields` changed. They cover groups in order.
  let carriedAcres = sumLoadAcres(
    (job.combinesFields ? job.fieldIds : [COMBINED_FIELD_ID]).flatMap(
      fieldId => loadsByFieldId[fieldId] ?? [],
    ),
  );
  const areas = groups.map((group): LoadArea => {
    const groupLoads = loadsByFieldId[group.id] ?? [];
    const appliedAcres = sumAppliedAcres(assignment, group.records);
    const usedLoadAcres = getUsedLoadAcres(groupLoads, appliedAcres);
    const unmarkedAcres = appliedAcres.sub(usedLoadAcres);
    const uncoveredAcres = subtractClamped(
      sumFractions(
        group.fields.map(field =>
          getRemainingAcres(
            assignment,
            field,
            recordsByFieldId[field.id] ?? [],
          ),
        ),
      ),
      sumLoadAcres(groupLoads).sub(usedLoadAcres),
    );
    const remainingAcres = subtractClamped(
      uncoveredAcres,
      subtractClamped(carriedAcres, unmarkedAcres),
    );
    carriedAcres = subtractClamped(
      carriedAcres,
      unmarkedAcres.add(uncoveredAcres),
    );
    return {
      fieldId: group.id,
      name: group.name,
      isRemoved: false,
      acres: sumFractions(group.fields.map(field => field.acres)),
      remainingAcres: job.status === 'cancelled' ? ZERO : remainingAcres,
      unmarkedAcres,
      markedLoads: groupLoads,
    };
  });

  const groupsById = keyBy(areas, area => area.fieldId);
  const removedAreas = Object.entries(loadsByFieldId)
    .filter(([fieldId]) => !groupsById[fieldId])
    .map(([fieldId, groupLoads]) => ({
      fieldId,
      name:
        fieldId === COMBINED_FIELD_ID
          ? COMBINED_FIELD_NAME
          : (fields.find(field => field.id === fieldId)?.name ??
            'Removed field'),
      isRemoved: true,
      acres: ZERO,
      remainingAcres: ZERO,
      unmarkedAcres: ZERO,
      markedLoads: groupLoads,
    }));
  return [...areas, ...removedAreas];
}
