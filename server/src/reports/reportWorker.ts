// The entry point of the worker thread that ReportRenderer starts.
export { createReportPdf as default } from '@swathline/domain/report';
