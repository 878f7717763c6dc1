export * from './createReportPdf';
export type * from './types';
