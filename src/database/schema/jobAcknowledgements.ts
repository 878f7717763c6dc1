export const JOB_ACKNOWLEDGEMENT_STATEMENTS = [
  'CREATE TABLE job_acknowledgements (job_id TEXT PRIMARY KEY NOT NULL, data TEXT NOT NULL)',
];
