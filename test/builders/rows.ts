import {
  EMPTY_MEMBER_PROFILE,
  getLoadId,
  type ApplicationRecord,
  type Field,
  type Hazard,
  type Job,
  type Load,
  type Member,
  type Obstacle,
  type Operation,
  type Photo,
  type PlannedLoad,
  type Product,
  type Track,
  type VersionedRow,
} from '@swathline/domain';
import { v4 as createId } from 'uuid';
import { buildBoundary } from './buildBoundary';
import {
  TEST_CENTER,
  TEST_DATE,
  TEST_OPERATION_ID,
  TEST_TIME_MS,
  TEST_TIME_ZONE,
} from './defaults';
import {
  buildFieldInput,
  buildHazardInput,
  buildJobPlan,
  buildMixSnapshot,
  buildProductInput,
  buildRecordContent,
} from './inputs';

const buildSyncedRow = () => ({
  id: createId(),
  operationId: TEST_OPERATION_ID,
  updatedAt: TEST_TIME_MS,
  changeSequence: 1,
});

const buildVersionedRow = (): VersionedRow => ({
  ...buildSyncedRow(),
  version: 1,
  versionItemId: null,
  createdBy: null,
  deleted: false,
});

export function buildOperation(overrides: Partial<Operation> = {}): Operation {
  return {
    id: TEST_OPERATION_ID,
    updatedAt: TEST_TIME_MS,
    changeSequence: 1,
    name: 'Prairie Air Service',
    timezone: TEST_TIME_ZONE,
    address: '1 Airport Road, Alder, NE',
    licenceNo: 'OP-000100',
    ...overrides,
  };
}

/** A pilot. */
export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    ...buildSyncedRow(),
    ...EMPTY_MEMBER_PROFILE,
    name: 'Sam Reyes',
    licenceNo: 'CA-000123',
    pilotCertificateNo: '0000123',
    rigId: 'N000AG',
    role: 'pilot',
    canDispatch: false,
    isRemoved: false,
    propertyTimestamps: {},
    ...overrides,
  };
}

/** The default boundary follows `acres` (150) and `centroid`. */
export function buildField(overrides: Partial<Field> = {}): Field {
  const { acres = 150, centroid = TEST_CENTER } = overrides;
  return {
    ...buildVersionedRow(),
    ...buildFieldInput({ boundary: buildBoundary(acres, centroid) }),
    acres,
    centroid,
    ...overrides,
  };
}

export function buildHazard(overrides: Partial<Hazard> = {}): Hazard {
  return { ...buildVersionedRow(), ...buildHazardInput(), ...overrides };
}

export function buildObstacle(overrides: Partial<Obstacle> = {}): Obstacle {
  return {
    ...buildSyncedRow(),
    obstacleNo: '31-000001',
    type: 'TOWER',
    point: TEST_CENTER,
    heightAglFt: 190,
    heightAmslFt: 2090,
    lighting: 'R',
    fileDate: TEST_DATE,
    deleted: false,
    ...overrides,
  };
}

export function buildProduct(overrides: Partial<Product> = {}): Product {
  return { ...buildVersionedRow(), ...buildProductInput(), ...overrides };
}

/** A sent job. The defaults of `sentAt`, `cancelledAt`, `workActions` and `assigneeHistory` follow `status` and `assigneeId`. */
export function buildJob(overrides: Partial<Job> = {}): Job {
  const { status = 'sent', assigneeId = createId() } = overrides;
  const isSent = status !== 'draft';
  return {
    ...buildVersionedRow(),
    ...buildJobPlan({ assigneeId, fieldIds: [createId()] }),
    status,
    sentAt: isSent ? TEST_TIME_MS : null,
    cancelledAt: status === 'cancelled' ? TEST_TIME_MS : null,
    workActions:
      assigneeId && (status === 'started' || status === 'paused')
        ? { [assigneeId]: { status, at: TEST_TIME_MS } }
        : {},
    assigneeHistory: isSent && assigneeId ? [assigneeId] : [],
    noticeVersion: isSent ? 1 : 0,
    seenNoticeVersion: 0,
    ...overrides,
  };
}

/** A mixed load. The defaults of `id`, `mixSnapshot` and the marks follow the key and `status`. */
export function buildLoad(overrides: Partial<Load> = {}): Load {
  const {
    jobId = createId(),
    fieldId = createId(),
    index = 0,
    status = 'mixed',
  } = overrides;
  const mixSnapshot = overrides.mixSnapshot ?? buildMixSnapshot();
  const mark =
    status === 'planned'
      ? null
      : { memberId: overrides.loaderId ?? createId(), at: TEST_TIME_MS };
  return {
    ...buildSyncedRow(),
    id: getLoadId({ jobId, fieldId, index }),
    jobId,
    fieldId,
    index,
    amount: mixSnapshot.amount,
    unit: mixSnapshot.unit,
    status,
    loaderId: mark && mark.memberId,
    mixSnapshot: mark && mixSnapshot,
    mixedMark: mark,
    deliveredMark: status === 'delivered' ? mark : null,
    propertyTimestamps: {},
    ...overrides,
  };
}

/** A closed, uploaded phone track. */
export function buildTrack(overrides: Partial<Track> = {}): Track {
  return {
    ...buildSyncedRow(),
    jobId: createId(),
    fieldId: createId(),
    startAt: TEST_TIME_MS,
    endAt: TEST_TIME_MS + 3_600_000,
    pointCount: 3600,
    swathWidthFt: 66,
    isMistake: false,
    createdBy: createId(),
    source: 'phone',
    fileName: '',
    uploaded: true,
    propertyTimestamps: {},
    ...overrides,
  };
}

export function buildRecord(
  overrides: Partial<ApplicationRecord> = {},
): ApplicationRecord {
  const { completedBy = createId() } = overrides;
  return {
    ...buildSyncedRow(),
    ...buildRecordContent(),
    jobId: createId(),
    fieldId: createId(),
    completedBy,
    createdAt: TEST_TIME_MS,
    flags: [],
    revision: 1,
    revisedBy: completedBy,
    revisedAt: TEST_TIME_MS,
    voiding: null,
    review: null,
    propertyTimestamps: {},
    ...overrides,
  };
}

/** A photo whose file is not uploaded. */
export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  return {
    ...buildSyncedRow(),
    recordId: createId(),
    takenAt: TEST_TIME_MS,
    lat: null,
    lon: null,
    createdBy: createId(),
    remoteUrl: null,
    deleted: false,
    ...overrides,
  };
}

/** The row that marking `load` as mixed stores. */
export function buildMarkedLoad({
  jobId,
  fieldId,
  index,
  mixSnapshot,
}: PlannedLoad): Load {
  return buildLoad({ jobId, fieldId, index, mixSnapshot });
}
