import type { RecordContent } from '../model';

/** The labels of a record's text properties. */
export const RECORD_TEXT_LABELS = {
  operationName: 'Operation',
  operationAddress: 'Operation address',
  operationLicenceNo: 'Operation license',
  timezone: 'Time zone',
  customer: 'Customer',
  customerAddress: 'Customer address',
  fieldCustomer: 'Field customer',
  fieldName: 'Field',
  crop: 'Crop',
  targetPest: 'Target pest',
  method: 'Method',
  applicatorName: 'Applicator',
  pilotCertificateNo: 'Pilot certificate',
  licenceNo: 'Applicator license',
  rigId: 'Aircraft or rig',
  notes: 'Notes',
} satisfies Partial<Record<keyof RecordContent, string>>;
