import type { MemberProfile, Role } from '@swathline/domain';

export const DEMO_OPERATION = {
  name: 'Prairie Air Service',
  timezone: 'America/Chicago',
  address: '1 Airstrip Road, Alder Grove, NE',
  licenceNo: 'AB-000417',
};

interface DemoMember {
  name: string;
  role: Role;
  canDispatch?: boolean;
  profile?: Partial<MemberProfile>;
}

const members = {
  pilot: {
    name: 'Sam Reyes',
    role: 'pilot',
    profile: {
      licenceNo: 'CA-000123',
      pilotCertificateNo: '0000481',
      rigId: 'N000AG',
      capacityGal: 500,
      capacityLb: 4000,
      swathWidthFt: 66,
    },
  },
  dispatcher: { name: 'Dana Whitlock', role: 'dispatcher' },
  driver: {
    name: 'Luis Ortega',
    role: 'driver',
    profile: { rigId: 'Truck 1', shareLocation: true },
  },
  applicator: {
    name: 'Kayla Brandt',
    role: 'applicator',
    profile: {
      licenceNo: 'CA-000377',
      rigId: 'Sprayer 2',
      capacityGal: 1200,
      capacityLb: 12_000,
      swathWidthFt: 120,
    },
  },
  pilot2: {
    name: 'Jo Lindqvist',
    role: 'pilot',
    canDispatch: true,
    profile: {
      licenceNo: 'CA-000208',
      pilotCertificateNo: '0000952',
      rigId: 'N002AG',
      capacityGal: 400,
      capacityLb: 3200,
      swathWidthFt: 66,
    },
  },
} satisfies Record<string, DemoMember>;

export type DemoMemberKey = keyof typeof members;
export const DEMO_MEMBERS: Record<DemoMemberKey, DemoMember> = members;

export const getDemoEmail = (key: string) => `${key}@prairie-air.example`;

/** Has an unused invitation in the inbox. */
export const DEMO_INVITEE = {
  name: 'Riley Chen',
  role: 'pilot',
  email: getDemoEmail('riley'),
} as const;
