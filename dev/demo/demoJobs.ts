import type { JobPlan, JobStatus, LoadStatus } from '@swathline/domain';
import type { DemoFieldName } from './demoFields';
import type { DemoMemberKey } from './demoMembers';
import type { DemoProductName } from './demoProducts';

interface Treatment extends Partial<JobPlan> {
  productNames: DemoProductName[];
}

export interface DemoJob {
  /** Days after the day that is seeded; 0 by default. */
  dayOffset?: number;
  assignee: DemoMemberKey | null;
  status: JobStatus;
  fieldNames: [DemoFieldName, ...DemoFieldName[]];
  treatment: Treatment;
  plan?: Partial<JobPlan>;
  /** The marks of the first loads. Every load of a completed job is delivered. */
  loadStatuses?: LoadStatus[];
}

const CORN_FUNGICIDE: Treatment = {
  crop: 'Corn',
  targetPest: 'Gray leaf spot, rootworm beetle',
  productNames: ['Azoxy 2SC', 'Lambda 1EC', 'Surfactant'],
  carrierGalPerAc: 3,
  carrierBasis: 'totalSpray',
};
const SOYBEAN_FUNGICIDE: Treatment = {
  crop: 'Soybeans',
  targetPest: 'Frogeye leaf spot',
  productNames: ['Propicon 3.6', 'Foliar 10-0-10'],
  carrierGalPerAc: 2,
};
const UREA_TOP_DRESS: Treatment = {
  crop: 'Corn',
  targetPest: 'None (fertilizer)',
  productNames: ['Urea 46-0-0'],
  capacityUnit: 'lb',
};
const SOYBEAN_HERBICIDE: Treatment = {
  crop: 'Soybeans',
  targetPest: 'Waterhemp',
  productNames: ['Spray-Grade AMS', 'Glufos 280', 'Crop Oil'],
  carrierGalPerAc: 15,
  carrierBasis: 'totalSpray',
};

/** In route order per assignee and day. */
export const DEMO_JOBS: DemoJob[] = [
  {
    dayOffset: -6,
    assignee: 'pilot',
    status: 'completed',
    fieldNames: ['West Pivot'],
    treatment: UREA_TOP_DRESS,
  },
  {
    dayOffset: -2,
    assignee: 'pilot2',
    status: 'completed',
    fieldNames: ['Twin Pivot North', 'Twin Pivot South'],
    treatment: CORN_FUNGICIDE,
  },
  {
    dayOffset: -1,
    assignee: 'pilot',
    status: 'completed',
    fieldNames: ['Church Corner'],
    treatment: SOYBEAN_FUNGICIDE,
  },
  {
    assignee: 'pilot',
    status: 'completed',
    fieldNames: ['Home Quarter'],
    treatment: CORN_FUNGICIDE,
  },
  {
    assignee: 'pilot',
    status: 'started',
    fieldNames: ['River Bottom'],
    treatment: CORN_FUNGICIDE,
    plan: {
      notes: 'Fly only with a south or east wind: bees to the southeast.',
    },
    loadStatuses: ['delivered', 'mixed'],
  },
  {
    assignee: 'pilot',
    status: 'sent',
    fieldNames: ['West Pivot'],
    treatment: CORN_FUNGICIDE,
  },
  {
    assignee: 'pilot',
    status: 'sent',
    fieldNames: ['Gravel Pit 80'],
    treatment: UREA_TOP_DRESS,
  },
  {
    assignee: 'pilot',
    status: 'sent',
    fieldNames: ['Schoolhouse 40', 'Cemetery 40', 'Long 80'],
    treatment: SOYBEAN_FUNGICIDE,
    plan: { combinesFields: true, notes: 'One load covers all three.' },
  },
  {
    assignee: 'pilot2',
    status: 'completed',
    fieldNames: ['Windmill Pivot'],
    treatment: SOYBEAN_FUNGICIDE,
    // The missing value puts this job's record in the dispatcher's review.
    plan: { targetPest: '' },
  },
  {
    assignee: 'pilot2',
    status: 'paused',
    fieldNames: ['North Half'],
    treatment: CORN_FUNGICIDE,
    loadStatuses: ['delivered'],
  },
  {
    assignee: 'pilot2',
    status: 'sent',
    fieldNames: ['Section 14', 'Big Pivot'],
    treatment: CORN_FUNGICIDE,
  },
  {
    assignee: 'pilot2',
    status: 'cancelled',
    fieldNames: ['Seed Block A'],
    treatment: CORN_FUNGICIDE,
    plan: { notes: 'Detasseling crew in the field all day.' },
  },
  {
    assignee: 'pilot2',
    status: 'draft',
    fieldNames: ['Half Moon'],
    treatment: UREA_TOP_DRESS,
  },
  {
    assignee: 'applicator',
    status: 'completed',
    fieldNames: ['Shop 40'],
    treatment: SOYBEAN_HERBICIDE,
  },
  {
    assignee: 'applicator',
    status: 'sent',
    fieldNames: ['Railroad Triangle'],
    treatment: SOYBEAN_HERBICIDE,
    loadStatuses: ['mixed'],
  },
  {
    assignee: 'applicator',
    status: 'sent',
    fieldNames: ['Elevator Quarter'],
    treatment: SOYBEAN_HERBICIDE,
  },
  {
    assignee: null,
    status: 'draft',
    fieldNames: ['Duck Pond Quarter'],
    treatment: SOYBEAN_FUNGICIDE,
  },
  {
    dayOffset: 1,
    assignee: 'pilot',
    status: 'draft',
    fieldNames: ['East Pivot', 'Creek Strip'],
    treatment: CORN_FUNGICIDE,
  },
];
