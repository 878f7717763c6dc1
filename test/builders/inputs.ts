import {
  createMixRecipe,
  EMPTY_JOB_PLAN,
  type FieldInput,
  type HazardInput,
  type JobPlan,
  type MixLine,
  type MixRecipe,
  type MixSnapshot,
  type Product,
  type ProductInput,
  type ProductTotal,
  type RecordContent,
} from '@swathline/domain';
import { v4 as createId } from 'uuid';
import { buildBoundary } from './buildBoundary';
import {
  TEST_CENTER,
  TEST_DATE,
  TEST_TIME_MS,
  TEST_TIME_ZONE,
} from './defaults';

/** 150 ac. */
export function buildFieldInput(
  overrides: Partial<FieldInput> = {},
): FieldInput {
  return {
    name: 'Home Quarter',
    customer: 'Larkin Farms',
    boundary: buildBoundary(),
    ...overrides,
  };
}

export function buildHazardInput(
  overrides: Partial<HazardInput> = {},
): HazardInput {
  return {
    fieldId: createId(),
    type: 'tower',
    point: TEST_CENTER,
    note: '',
    heightFt: null,
    lineGeometry: null,
    ...overrides,
  };
}

/** A liquid at 1 gal/ac. */
export function buildProductInput(
  overrides: Partial<ProductInput> = {},
): ProductInput {
  return {
    name: 'Azoxy 2SC',
    form: 'liquid',
    rate: 1,
    rateUnit: 'gal/ac',
    density: 9.1,
    epaRegistrationNo: '00000-101',
    isRestrictedUse: false,
    reiHours: 4,
    ...overrides,
  };
}

/** `product` at its default rate. */
export function buildMixLine(
  product: Pick<Product, 'id' | 'rate' | 'rateUnit'>,
  overrides: Partial<MixLine> = {},
): MixLine {
  return {
    productId: product.id,
    rate: product.rate,
    rateUnit: product.rateUnit,
    ...overrides,
  };
}

/** Water at 2 gal/ac in a 100 gal hopper. Sending it needs `assigneeId` and `fieldIds`. */
export function buildJobPlan(overrides: Partial<JobPlan> = {}): JobPlan {
  return {
    ...EMPTY_JOB_PLAN,
    date: TEST_DATE,
    carrierGalPerAc: 2,
    capacity: 100,
    customer: 'Larkin Farms',
    customerAddress: '410 County Road 12, Alder, NE',
    crop: 'Corn',
    targetPest: 'Gray leaf spot',
    ...overrides,
  };
}

/** 100 gal of water for 50 ac. */
export function buildMixSnapshot(
  overrides: Partial<MixSnapshot> = {},
): MixSnapshot {
  return {
    acres: '50',
    amount: 100,
    unit: 'gal',
    rigId: 'N000AG',
    recipe: buildMixRecipe([]),
    ...overrides,
  };
}

export function buildProductTotal(
  overrides: Partial<ProductTotal> = {},
): ProductTotal {
  return {
    productId: createId(),
    name: 'Azoxy 2SC',
    rate: 1,
    rateUnit: 'gal/ac',
    epaRegistrationNo: '00000-101',
    isRestrictedUse: false,
    reiHours: 4,
    amount: 150,
    unit: 'gal',
    ...overrides,
  };
}

/** A complete record of 150 ac. A record's payload also needs `jobId` and `fieldId`. */
export function buildRecordContent(
  overrides: Partial<RecordContent> = {},
): RecordContent {
  return {
    operationName: 'Prairie Air Service',
    operationAddress: '1 Airport Road, Alder, NE',
    operationLicenceNo: 'OP-000100',
    timezone: TEST_TIME_ZONE,
    customer: 'Larkin Farms',
    customerAddress: '410 County Road 12, Alder, NE',
    fieldCustomer: '',
    fieldName: 'Home Quarter',
    fieldBoundary: buildBoundary(),
    fieldCentroid: TEST_CENTER,
    fieldAcres: 150,
    crop: 'Corn',
    targetPest: 'Gray leaf spot',
    method: 'aerial',
    applicatorName: 'Sam Reyes',
    pilotCertificateNo: '0000123',
    startAt: TEST_TIME_MS,
    endAt: TEST_TIME_MS + 3_600_000,
    acresApplied: 150,
    isPartial: false,
    productTotals: [buildProductTotal()],
    sprayGalPerAc: 3,
    windMph: 6,
    windDir: 160,
    tempF: 74,
    rigId: 'N000AG',
    licenceNo: 'CA-000123',
    trackId: null,
    importedTrackId: null,
    photoIds: [],
    notes: '',
    ...overrides,
  };
}

/** Water at 2 gal/ac, with each of `products` at its default rate. */
export function buildMixRecipe(
  products: readonly Product[],
  overrides: Partial<MixRecipe> = {},
): MixRecipe {
  const mix = products.map(product => buildMixLine(product));
  return { ...createMixRecipe(buildJobPlan({ mix }), products), ...overrides };
}
