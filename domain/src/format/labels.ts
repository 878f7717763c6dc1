import type {
  CarrierBasis,
  HazardType,
  JobStatus,
  LoadStatus,
  Role,
} from '../model';
import type { DistanceUnit } from './numbers';

export const JOB_STATUS_LABELS: Record<JobStatus, string> = {
  draft: 'Draft',
  sent: 'Sent',
  started: 'Started',
  paused: 'Paused',
  completed: 'Completed',
  cancelled: 'Canceled',
};

export const LOAD_STATUS_LABELS: Record<LoadStatus, string> = {
  planned: 'Planned',
  mixed: 'Mixed',
  delivered: 'Delivered',
};

export const ROLE_LABELS: Record<Role, string> = {
  pilot: 'Pilot',
  applicator: 'Ground applicator',
  driver: 'Driver',
  dispatcher: 'Dispatcher',
};

export const HAZARD_TYPE_LABELS: Record<HazardType, string> = {
  tower: 'Tower',
  powerline: 'Power line',
  house: 'House',
  apiary: 'Apiary',
  water: 'Water',
  other: 'Other hazard',
};

export const CARRIER_BASIS_LABELS: Record<CarrierBasis, string> = {
  water: 'Water',
  totalSpray: 'Total spray',
};

export interface RoleVocabulary {
  distanceUnit: DistanceUnit;
  applyVerb: 'Fly' | 'Apply';
  appliedParticiple: 'flown' | 'applied';
  rigLabel: 'Aircraft' | 'Rig';
  tankNoun: 'hopper' | 'tank';
}

const AERIAL_VOCABULARY: RoleVocabulary = {
  distanceUnit: 'NM',
  applyVerb: 'Fly',
  appliedParticiple: 'flown',
  rigLabel: 'Aircraft',
  tankNoun: 'hopper',
};

const GROUND_VOCABULARY: RoleVocabulary = {
  distanceUnit: 'mi',
  applyVerb: 'Apply',
  appliedParticiple: 'applied',
  rigLabel: 'Rig',
  tankNoun: 'tank',
};

export function isGroundRole(role: Role): boolean {
  return role === 'applicator' || role === 'driver';
}

export function getRoleVocabulary(role: Role): RoleVocabulary {
  return isGroundRole(role) ? GROUND_VOCABULARY : AERIAL_VOCABULARY;
}
