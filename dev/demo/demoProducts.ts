import type { ProductInput } from '@swathline/domain';

const LIQUID = {
  form: 'liquid',
  epaRegistrationNo: '',
  isRestrictedUse: false,
  reiHours: 0,
} as const;
const DRY = { ...LIQUID, form: 'dry' } as const;

/** Fictional: no EPA company number is 00000. */
export const DEMO_PRODUCTS = {
  'Azoxy 2SC': {
    ...LIQUID,
    rate: 12,
    rateUnit: 'fl oz/ac',
    density: 9.1,
    epaRegistrationNo: '00000-101',
    reiHours: 4,
  },
  'Lambda 1EC': {
    ...LIQUID,
    rate: 3.2,
    rateUnit: 'fl oz/ac',
    density: 7.8,
    epaRegistrationNo: '00000-214',
    reiHours: 24,
    isRestrictedUse: true,
  },
  'Propicon 3.6': {
    ...LIQUID,
    rate: 4,
    rateUnit: 'fl oz/ac',
    density: 8.7,
    epaRegistrationNo: '00000-156',
    reiHours: 12,
  },
  'Glufos 280': {
    ...LIQUID,
    rate: 1,
    rateUnit: 'qt/ac',
    density: 9.5,
    epaRegistrationNo: '00000-330',
    reiHours: 12,
  },
  Surfactant: { ...LIQUID, rate: 0.8, rateUnit: 'fl oz/ac', density: null },
  'Crop Oil': { ...LIQUID, rate: 1, rateUnit: '% v/v', density: 7.4 },
  'Foliar 10-0-10': { ...LIQUID, rate: 1, rateUnit: 'gal/ac', density: 10.2 },
  'Spray-Grade AMS': {
    ...DRY,
    rate: 17,
    rateUnit: 'lb/100 gal',
    density: 14.8,
  },
  'Urea 46-0-0': { ...DRY, rate: 100, rateUnit: 'lb/ac', density: 6.4 },
} satisfies Record<string, Omit<ProductInput, 'name'>>;

export type DemoProductName = keyof typeof DEMO_PRODUCTS;
