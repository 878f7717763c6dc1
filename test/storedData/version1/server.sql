CREATE TABLE public.accounts (
    member_id uuid NOT NULL,
    operation_id uuid NOT NULL,
    email text NOT NULL,
    password_hash text,
    is_removed boolean DEFAULT false NOT NULL,
    permission_version integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.applied_items (
    operation_id uuid NOT NULL,
    item_id uuid NOT NULL
);
CREATE TABLE public.auth_links (
    token_hash text NOT NULL,
    member_id uuid NOT NULL,
    kind text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.entities (
    operation_id uuid NOT NULL,
    id uuid NOT NULL,
    entity text NOT NULL,
    change_sequence bigint NOT NULL,
    parent_id uuid,
    is_dispatcher_only boolean NOT NULL,
    is_open_job boolean NOT NULL,
    job_date text COLLATE pg_catalog."C",
    start_at bigint,
    search_bounds box,
    byte_length integer NOT NULL,
    document json NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.obstacle_catalog (
    file_date text NOT NULL
);
CREATE TABLE public.obstacle_entries (
    obstacle_no text NOT NULL,
    type text NOT NULL,
    lon double precision NOT NULL,
    lat double precision NOT NULL,
    height_agl_ft double precision NOT NULL,
    height_amsl_ft double precision,
    lighting text NOT NULL
);
CREATE TABLE public.operations (
    id uuid NOT NULL,
    change_sequence bigint NOT NULL,
    write_nonce text NOT NULL
);
CREATE TABLE public.positions (
    operation_id uuid NOT NULL,
    member_id uuid NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    heading double precision,
    at bigint NOT NULL
);
CREATE TABLE public.rate_limits (
    key character varying(255) NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);
CREATE TABLE public.record_revisions (
    operation_id uuid NOT NULL,
    record_id uuid NOT NULL,
    revision integer NOT NULL,
    document json NOT NULL
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    member_id uuid NOT NULL,
    last_used_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.socket_io_attachments (
    id bigint NOT NULL,
    created_at timestamp with time zone DEFAULT now(),
    payload bytea
);
CREATE SEQUENCE public.socket_io_attachments_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.socket_io_attachments_id_seq OWNED BY public.socket_io_attachments.id;
CREATE TABLE public.track_files (
    operation_id uuid NOT NULL,
    track_id uuid NOT NULL,
    content bytea NOT NULL
);
CREATE TABLE public.track_originals (
    operation_id uuid NOT NULL,
    track_id uuid NOT NULL,
    content bytea NOT NULL
);
CREATE TABLE public.writes (
    operation_id uuid NOT NULL,
    write_token text NOT NULL
);
ALTER TABLE ONLY public.socket_io_attachments ALTER COLUMN id SET DEFAULT nextval('public.socket_io_attachments_id_seq'::regclass);
INSERT INTO public.accounts VALUES ('04420c36-efb1-54e9-885b-f34029dc586d', 'be54d2f1-a595-4a57-84a0-92004f290ad9', 'dana@example.test', '$argon2id$v=19$m=19456,t=2,p=1$9q6rCFvk5Osuay3iPSR9RA$1LRj1aipD0rh5oAJR7i7fJApSzY7zBaTSQSjNRKNFgM', false, 0);
INSERT INTO public.accounts VALUES ('3b2d2cd3-f1ca-5785-828f-99ae831ff844', 'be54d2f1-a595-4a57-84a0-92004f290ad9', 'sam@example.test', '$argon2id$v=19$m=19456,t=2,p=1$65XN7rM8YIfEyOVn7ShzRg$oX5fHFgh73mXGUXpKMPnR051H2tDusxuUQ3oDTNCYbU', false, 0);
INSERT INTO public.applied_items VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', 'b3a4ce3d-ff8e-4740-ab91-316d44b0b3ff');
INSERT INTO public.applied_items VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', 'c57fb0c2-1a72-4f17-b4ec-c7812afabdc1');
INSERT INTO public.applied_items VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', 'a63c39fc-2906-485e-856e-0bbbb975a0af');
INSERT INTO public.applied_items VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '11d941ab-9e4a-422a-b950-820be3a91f67');
INSERT INTO public.applied_items VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', 'bb039680-8f4c-49df-8fa1-91c5fb50b5c8');
INSERT INTO public.applied_items VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', 'a804d07b-be62-4de6-9534-159755916bd0');
INSERT INTO public.applied_items VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '46b76b14-335d-4b3f-bf5d-7ad8269efe13');
INSERT INTO public.applied_items VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '27bc2ae7-1b22-4133-bc0a-41d6f850a624');
INSERT INTO public.applied_items VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '5ee778c4-5539-488a-bfb6-e31e91f215e3');
INSERT INTO public.applied_items VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', 'b9c23697-b250-4134-aa4e-0e143003b03a');
INSERT INTO public.applied_items VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '068f7142-b5e0-497a-9b63-d13ea327f0bb');
INSERT INTO public.applied_items VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', 'a347d0cc-0a22-48b8-b7f3-0ab673bf33e3');
INSERT INTO public.applied_items VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '9704fccd-73ab-4098-a692-1a4962439b97');
INSERT INTO public.applied_items VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '0ce015a9-d791-4f30-97ab-f27bf77f9d1b');
INSERT INTO public.entities VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', 'be54d2f1-a595-4a57-84a0-92004f290ad9', 'operation', 1, NULL, false, false, NULL, NULL, NULL, 210, '{"id":"be54d2f1-a595-4a57-84a0-92004f290ad9","updatedAt":1784030400000,"changeSequence":1,"name":"Prairie Air Service","timezone":"America/Chicago","address":"1 Airport Road, Alder, NE","licenceNo":"OP-000100"}');
INSERT INTO public.entities VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '04420c36-efb1-54e9-885b-f34029dc586d', 'member', 4, NULL, false, false, NULL, NULL, NULL, 401, '{"name":"Dana Holt","licenceNo":"","pilotCertificateNo":"","rigId":"","capacityGal":null,"capacityLb":null,"swathWidthFt":null,"shareLocation":true,"id":"04420c36-efb1-54e9-885b-f34029dc586d","operationId":"be54d2f1-a595-4a57-84a0-92004f290ad9","updatedAt":1784030400000,"changeSequence":4,"role":"dispatcher","canDispatch":false,"isRemoved":false,"propertyTimestamps":{"shareLocation":1784030400000}}');
INSERT INTO public.entities VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '9e85f702-659b-4ad3-a49b-e62a2a67c4aa', 'field', 6, NULL, false, false, NULL, NULL, '(-98.47630804021435,40.818062385321895),(-98.52369195978565,40.7819376146781)', 604, '{"name":"Home Quarter","customer":"Larkin Farms","boundary":{"type":"Polygon","coordinates":[[[-98.50461624376766,40.79649203059484],[-98.49538375623234,40.79649203059484],[-98.49538375623234,40.80350796940515],[-98.50461624376766,40.80350796940515],[-98.50461624376766,40.79649203059484]]]},"id":"9e85f702-659b-4ad3-a49b-e62a2a67c4aa","operationId":"be54d2f1-a595-4a57-84a0-92004f290ad9","updatedAt":1784030400000,"changeSequence":6,"version":1,"versionItemId":"a63c39fc-2906-485e-856e-0bbbb975a0af","createdBy":"04420c36-efb1-54e9-885b-f34029dc586d","deleted":false,"acres":150,"centroid":[-98.5,40.8]}');
INSERT INTO public.entities VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', 'a151fad6-defb-5fab-add9-0e9b9294b211', 'obstacle', 7, NULL, false, false, NULL, NULL, '(-98.5,40.806),(-98.5,40.806)', 299, '{"obstacleNo":"31-000001","type":"TOWER","point":[-98.5,40.806],"heightAglFt":300,"heightAmslFt":2300,"lighting":"R","id":"a151fad6-defb-5fab-add9-0e9b9294b211","operationId":"be54d2f1-a595-4a57-84a0-92004f290ad9","fileDate":"2026-06-09","deleted":false,"updatedAt":1784030400000,"changeSequence":7}');
INSERT INTO public.entities VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '69fd0e7b-9df4-4dc4-9d99-a4e68a90eda5', 'field', 8, NULL, false, false, NULL, NULL, '(-98.457553327207,40.817116274549065),(-98.50244667279301,40.78288372545093)', 603, '{"name":"Creek Piece","customer":"Larkin Farms","boundary":{"type":"Polygon","coordinates":[[[-98.48337122778999,40.79743814136767],[-98.47662877221002,40.79743814136767],[-98.47662877221002,40.80256185863232],[-98.48337122778999,40.80256185863232],[-98.48337122778999,40.79743814136767]]]},"id":"69fd0e7b-9df4-4dc4-9d99-a4e68a90eda5","operationId":"be54d2f1-a595-4a57-84a0-92004f290ad9","updatedAt":1784030400000,"changeSequence":8,"version":1,"versionItemId":"11d941ab-9e4a-422a-b950-820be3a91f67","createdBy":"04420c36-efb1-54e9-885b-f34029dc586d","deleted":false,"acres":80,"centroid":[-98.48,40.8]}');
INSERT INTO public.entities VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '7c023d6b-d245-47aa-95a8-5e93f1eb50d8', 'field', 9, NULL, false, false, NULL, NULL, '(-98.43679549612374,40.81769203913791),(-98.48320450387625,40.782307960862084)', 607, '{"name":"Peña Pivot","customer":"Larkin Farms","boundary":{"type":"Polygon","coordinates":[[[-98.46412889394607,40.796862376778826],[-98.45587110605392,40.796862376778826],[-98.45587110605392,40.80313762322117],[-98.46412889394607,40.80313762322117],[-98.46412889394607,40.796862376778826]]]},"id":"7c023d6b-d245-47aa-95a8-5e93f1eb50d8","operationId":"be54d2f1-a595-4a57-84a0-92004f290ad9","updatedAt":1784030400000,"changeSequence":9,"version":1,"versionItemId":"bb039680-8f4c-49df-8fa1-91c5fb50b5c8","createdBy":"04420c36-efb1-54e9-885b-f34029dc586d","deleted":false,"acres":120,"centroid":[-98.46,40.8]}');
INSERT INTO public.entities VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', 'fcdd84b8-d285-4236-b403-abb947bb76f4', 'field', 10, NULL, false, false, NULL, NULL, '(-98.41854095189585,40.816365923528096),(-98.46145904810415,40.7836340764719)', 605, '{"name":"East Forty","customer":"Larkin Farms","boundary":{"type":"Polygon","coordinates":[[[-98.44238381803122,40.79818849238864],[-98.43761618196878,40.79818849238864],[-98.43761618196878,40.801811507611355],[-98.44238381803122,40.801811507611355],[-98.44238381803122,40.79818849238864]]]},"id":"fcdd84b8-d285-4236-b403-abb947bb76f4","operationId":"be54d2f1-a595-4a57-84a0-92004f290ad9","updatedAt":1784030400000,"changeSequence":10,"version":1,"versionItemId":"a804d07b-be62-4de6-9534-159755916bd0","createdBy":"04420c36-efb1-54e9-885b-f34029dc586d","deleted":false,"acres":40,"centroid":[-98.44,40.8]}');
INSERT INTO public.entities VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '8b064000-8e1c-4db7-bf5d-a3fa9f9e5f8a', 'hazard', 11, '9e85f702-659b-4ad3-a49b-e62a2a67c4aa', false, false, NULL, NULL, '(-98.5,40.8),(-98.5,40.8)', 417, '{"fieldId":"9e85f702-659b-4ad3-a49b-e62a2a67c4aa","type":"tower","point":[-98.5,40.8],"note":"Met tower","heightFt":190,"lineGeometry":null,"id":"8b064000-8e1c-4db7-bf5d-a3fa9f9e5f8a","operationId":"be54d2f1-a595-4a57-84a0-92004f290ad9","updatedAt":1784030400000,"changeSequence":11,"version":1,"versionItemId":"46b76b14-335d-4b3f-bf5d-7ad8269efe13","createdBy":"04420c36-efb1-54e9-885b-f34029dc586d","deleted":false}');
INSERT INTO public.entities VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '3b2d2cd3-f1ca-5785-828f-99ae831ff844', 'member', 14, NULL, false, false, NULL, NULL, NULL, 430, '{"name":"Sam Reyes","licenceNo":"CA-000123","pilotCertificateNo":"","rigId":"N000AG","capacityGal":null,"capacityLb":null,"swathWidthFt":null,"shareLocation":false,"id":"3b2d2cd3-f1ca-5785-828f-99ae831ff844","operationId":"be54d2f1-a595-4a57-84a0-92004f290ad9","updatedAt":1784030400000,"changeSequence":14,"role":"pilot","canDispatch":true,"isRemoved":false,"propertyTimestamps":{"licenceNo":1784030400000,"rigId":1784030400000}}');
INSERT INTO public.entities VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '68de6456-8398-4449-bbb3-56344b0aea94', 'product', 24, NULL, false, false, NULL, NULL, NULL, 426, '{"name":"Azoxy 2SC","form":"liquid","rate":1,"rateUnit":"gal/ac","density":9.1,"epaRegistrationNo":"00000-101","isRestrictedUse":false,"reiHours":12,"id":"68de6456-8398-4449-bbb3-56344b0aea94","operationId":"be54d2f1-a595-4a57-84a0-92004f290ad9","updatedAt":1784037600000,"changeSequence":24,"version":2,"versionItemId":"0ce015a9-d791-4f30-97ab-f27bf77f9d1b","createdBy":"04420c36-efb1-54e9-885b-f34029dc586d","deleted":false}');
INSERT INTO public.entities VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', 'c1e25070-e2bd-4061-bb04-eccafa06a909', 'job', 13, NULL, false, true, '2026-07-14', NULL, NULL, 993, '{"date":"2026-07-14","assigneeId":"3b2d2cd3-f1ca-5785-828f-99ae831ff844","sequence":2,"fieldIds":["69fd0e7b-9df4-4dc4-9d99-a4e68a90eda5","7c023d6b-d245-47aa-95a8-5e93f1eb50d8","fcdd84b8-d285-4236-b403-abb947bb76f4"],"mix":[{"productId":"68de6456-8398-4449-bbb3-56344b0aea94","rate":1,"rateUnit":"pt/ac"}],"carrierGalPerAc":2,"carrierBasis":"water","capacity":100,"capacityUnit":"gal","combinesFields":false,"customer":"Larkin Farms","customerAddress":"410 County Road 12, Alder, NE","crop":"Soybeans","targetPest":"Gray leaf spot","notes":"","id":"c1e25070-e2bd-4061-bb04-eccafa06a909","operationId":"be54d2f1-a595-4a57-84a0-92004f290ad9","updatedAt":1784030400000,"changeSequence":13,"version":1,"versionItemId":"5ee778c4-5539-488a-bfb6-e31e91f215e3","createdBy":"04420c36-efb1-54e9-885b-f34029dc586d","deleted":false,"status":"sent","sentAt":1784030400000,"cancelledAt":null,"workActions":{},"assigneeHistory":["3b2d2cd3-f1ca-5785-828f-99ae831ff844"],"noticeVersion":1,"seenNoticeVersion":0}');
INSERT INTO public.entities VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '5196a802-cab4-4133-ada8-fbdbd28f3f77', 'job', 19, NULL, false, false, '2026-07-14', NULL, NULL, 916, '{"date":"2026-07-14","assigneeId":"3b2d2cd3-f1ca-5785-828f-99ae831ff844","sequence":1,"fieldIds":["9e85f702-659b-4ad3-a49b-e62a2a67c4aa"],"mix":[{"productId":"68de6456-8398-4449-bbb3-56344b0aea94","rate":1,"rateUnit":"pt/ac"}],"carrierGalPerAc":2,"carrierBasis":"water","capacity":100,"capacityUnit":"gal","combinesFields":false,"customer":"Larkin Farms","customerAddress":"410 County Road 12, Alder, NE","crop":"Corn","targetPest":"Gray leaf spot","notes":"","id":"5196a802-cab4-4133-ada8-fbdbd28f3f77","operationId":"be54d2f1-a595-4a57-84a0-92004f290ad9","updatedAt":1784030400000,"changeSequence":19,"version":1,"versionItemId":"27bc2ae7-1b22-4133-bc0a-41d6f850a624","createdBy":"04420c36-efb1-54e9-885b-f34029dc586d","deleted":false,"status":"completed","sentAt":1784030400000,"cancelledAt":null,"workActions":{},"assigneeHistory":["3b2d2cd3-f1ca-5785-828f-99ae831ff844"],"noticeVersion":1,"seenNoticeVersion":0}');
INSERT INTO public.entities VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '50ac80ca-2faa-4c19-b224-638ae73493f5', 'track', 20, '5196a802-cab4-4133-ada8-fbdbd28f3f77', false, false, NULL, 1784030400000, NULL, 482, '{"jobId":"5196a802-cab4-4133-ada8-fbdbd28f3f77","fieldId":"9e85f702-659b-4ad3-a49b-e62a2a67c4aa","startAt":1784030400000,"endAt":1784030401000,"pointCount":2,"swathWidthFt":null,"isMistake":false,"id":"50ac80ca-2faa-4c19-b224-638ae73493f5","operationId":"be54d2f1-a595-4a57-84a0-92004f290ad9","updatedAt":1784030400000,"changeSequence":20,"createdBy":"3b2d2cd3-f1ca-5785-828f-99ae831ff844","source":"phone","fileName":"","uploaded":true,"propertyTimestamps":{"jobId":1784030400000}}');
INSERT INTO public.entities VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', 'ba4fc629-0bfd-407a-bfcf-b60e57e7d13e', 'photo', 21, '35a5edd9-a739-4344-9feb-19b588158f50', false, false, NULL, NULL, NULL, 366, '{"recordId":"35a5edd9-a739-4344-9feb-19b588158f50","takenAt":1784030400000,"lat":null,"lon":null,"id":"ba4fc629-0bfd-407a-bfcf-b60e57e7d13e","operationId":"be54d2f1-a595-4a57-84a0-92004f290ad9","updatedAt":1784030400000,"changeSequence":21,"createdBy":"3b2d2cd3-f1ca-5785-828f-99ae831ff844","remoteUrl":"/photos/ba4fc629-0bfd-407a-bfcf-b60e57e7d13e","deleted":false}');
INSERT INTO public.entities VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '256a245d-4293-5407-a3d6-0a689d62a6f0', 'track', 22, '5196a802-cab4-4133-ada8-fbdbd28f3f77', false, false, NULL, 1784030400000, NULL, 470, '{"id":"256a245d-4293-5407-a3d6-0a689d62a6f0","operationId":"be54d2f1-a595-4a57-84a0-92004f290ad9","jobId":"5196a802-cab4-4133-ada8-fbdbd28f3f77","fieldId":"9e85f702-659b-4ad3-a49b-e62a2a67c4aa","startAt":1784030400000,"endAt":1784034000000,"pointCount":2,"swathWidthFt":null,"isMistake":false,"createdBy":"04420c36-efb1-54e9-885b-f34029dc586d","source":"import","fileName":"home.csv","uploaded":true,"propertyTimestamps":{},"updatedAt":1784037600000,"changeSequence":22}');
INSERT INTO public.entities VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '35a5edd9-a739-4344-9feb-19b588158f50', 'record', 23, '5196a802-cab4-4133-ada8-fbdbd28f3f77', false, false, NULL, 1784030400000, NULL, 1751, '{"operationName":"Prairie Air Service","operationAddress":"1 Airport Road, Alder, NE","operationLicenceNo":"OP-000100","timezone":"America/Chicago","customer":"Larkin Farms","customerAddress":"410 County Road 12, Alder, NE","fieldCustomer":"","fieldName":"Home Quarter","fieldBoundary":{"type":"Polygon","coordinates":[[[-98.50461624376766,40.79649203059484],[-98.49538375623234,40.79649203059484],[-98.49538375623234,40.80350796940515],[-98.50461624376766,40.80350796940515],[-98.50461624376766,40.79649203059484]]]},"fieldCentroid":[-98.5,40.8],"fieldAcres":150,"crop":"Corn","targetPest":"Gray leaf spot","method":"aerial","applicatorName":"Sam Reyes","pilotCertificateNo":"0000123","startAt":1784030400000,"endAt":1784034000000,"acresApplied":150,"isPartial":false,"productTotals":[{"name":"Azoxy 2SC","rate":1,"rateUnit":"gal/ac","epaRegistrationNo":"00000-101","isRestrictedUse":false,"reiHours":4,"productId":"dcc101b2-7ced-4a34-bf13-acaab3ff7d81","amount":150,"unit":"gal"}],"sprayGalPerAc":3,"windMph":6,"windDir":160,"tempF":74,"rigId":"N000AG","licenceNo":"CA-000123","trackId":"50ac80ca-2faa-4c19-b224-638ae73493f5","importedTrackId":"256a245d-4293-5407-a3d6-0a689d62a6f0","photoIds":["ba4fc629-0bfd-407a-bfcf-b60e57e7d13e"],"notes":"","id":"35a5edd9-a739-4344-9feb-19b588158f50","operationId":"be54d2f1-a595-4a57-84a0-92004f290ad9","updatedAt":1784037600000,"changeSequence":23,"jobId":"5196a802-cab4-4133-ada8-fbdbd28f3f77","fieldId":"9e85f702-659b-4ad3-a49b-e62a2a67c4aa","completedBy":"3b2d2cd3-f1ca-5785-828f-99ae831ff844","createdAt":1784030400000,"flags":[],"revision":2,"revisedBy":"04420c36-efb1-54e9-885b-f34029dc586d","revisedAt":1784037600000,"voiding":null,"review":null,"propertyTimestamps":{"importedTrackId":1784037600000}}');
INSERT INTO public.kysely_migration VALUES ('0001_initialSchema', '2026-07-14T12:00:00.000Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.obstacle_catalog VALUES ('2026-06-09');
INSERT INTO public.obstacle_entries VALUES ('31-000001', 'TOWER', -98.5, 40.806, 300, 2300, 'R');
INSERT INTO public.operations VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', 24, 'y_8lHq6q');
INSERT INTO public.positions VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '04420c36-efb1-54e9-885b-f34029dc586d', 40.7, -98.4, 90, 1784030400000);
INSERT INTO public.record_revisions VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '35a5edd9-a739-4344-9feb-19b588158f50', 1, '{"operationName":"Prairie Air Service","operationAddress":"1 Airport Road, Alder, NE","operationLicenceNo":"OP-000100","timezone":"America/Chicago","customer":"Larkin Farms","customerAddress":"410 County Road 12, Alder, NE","fieldCustomer":"","fieldName":"Home Quarter","fieldBoundary":{"type":"Polygon","coordinates":[[[-98.50461624376766,40.79649203059484],[-98.49538375623234,40.79649203059484],[-98.49538375623234,40.80350796940515],[-98.50461624376766,40.80350796940515],[-98.50461624376766,40.79649203059484]]]},"fieldCentroid":[-98.5,40.8],"fieldAcres":150,"crop":"Corn","targetPest":"Gray leaf spot","method":"aerial","applicatorName":"Sam Reyes","pilotCertificateNo":"0000123","startAt":1784030400000,"endAt":1784034000000,"acresApplied":150,"isPartial":false,"productTotals":[{"name":"Azoxy 2SC","rate":1,"rateUnit":"gal/ac","epaRegistrationNo":"00000-101","isRestrictedUse":false,"reiHours":4,"productId":"dcc101b2-7ced-4a34-bf13-acaab3ff7d81","amount":150,"unit":"gal"}],"sprayGalPerAc":3,"windMph":6,"windDir":160,"tempF":74,"rigId":"N000AG","licenceNo":"CA-000123","trackId":"50ac80ca-2faa-4c19-b224-638ae73493f5","importedTrackId":null,"photoIds":["ba4fc629-0bfd-407a-bfcf-b60e57e7d13e"],"notes":"","id":"35a5edd9-a739-4344-9feb-19b588158f50","operationId":"be54d2f1-a595-4a57-84a0-92004f290ad9","updatedAt":1784030400000,"changeSequence":18,"jobId":"5196a802-cab4-4133-ada8-fbdbd28f3f77","fieldId":"9e85f702-659b-4ad3-a49b-e62a2a67c4aa","completedBy":"3b2d2cd3-f1ca-5785-828f-99ae831ff844","createdAt":1784030400000,"flags":[],"revision":1,"revisedBy":"3b2d2cd3-f1ca-5785-828f-99ae831ff844","revisedAt":1784030400000,"voiding":null,"review":null,"propertyTimestamps":{}}');
INSERT INTO public.sessions VALUES ('89976cfe282a8f62a11ecc58a7cd10fd403a61dcc497e12e2bd002791c5f3ae3', '04420c36-efb1-54e9-885b-f34029dc586d', '2026-07-14 14:01:09+00');
INSERT INTO public.sessions VALUES ('736e27a0ddefbfaecd83b3fd6711af4b88859d541abbee9558c4e3b4dcf2ba70', '3b2d2cd3-f1ca-5785-828f-99ae831ff844', '2026-07-14 14:01:09+00');
INSERT INTO public.sessions VALUES ('4ab5fe49eb03e1220177b72a8f07cbaefe3415a7f96d84228406cf7e269951c2', '3b2d2cd3-f1ca-5785-828f-99ae831ff844', '2026-07-14 14:01:09+00');
INSERT INTO public.track_files VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '50ac80ca-2faa-4c19-b224-638ae73493f5', '\xa8dd9a05020400000000020000d0c7fc87ec670a3bcfcf000000e8c3f4260a7bcece000000bff6f75d0000020000e05d0000020000e00800000200000000000000000000000000');
INSERT INTO public.track_files VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '256a245d-4293-5407-a3d6-0a689d62a6f0', '\xa8dd9a05020400000000000000000000d0cbf4260a3bcfcf000000bff6f75d00000000000000000000000000000000000000000000000000000000');
INSERT INTO public.track_originals VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '256a245d-4293-5407-a3d6-0a689d62a6f0', '\x6c61742c6c6f6e0a34302e382c2d39382e350a34302e3830312c2d39382e350a');
INSERT INTO public.writes VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '1.2pGo2G1N');
INSERT INTO public.writes VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '2.oNFcLqTt');
INSERT INTO public.writes VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '3.8eV-k_gf');
INSERT INTO public.writes VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '4.6wFPy3O_');
INSERT INTO public.writes VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '5.-1fIUCaH');
INSERT INTO public.writes VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '7.2iORjvfS');
INSERT INTO public.writes VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '8._UhwST9c');
INSERT INTO public.writes VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '9.r_MDKmL6');
INSERT INTO public.writes VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '10.XeMYnaqe');
INSERT INTO public.writes VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '11.LuhDVtOz');
INSERT INTO public.writes VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '12.3veNuQNX');
INSERT INTO public.writes VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '13.u0GvC_KH');
INSERT INTO public.writes VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '19.nYVudKHv');
INSERT INTO public.writes VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '20.nGuO_59L');
INSERT INTO public.writes VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '21.VJOpftpz');
INSERT INTO public.writes VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '23.yZWKO49l');
INSERT INTO public.writes VALUES ('be54d2f1-a595-4a57-84a0-92004f290ad9', '24.y_8lHq6q');
SELECT pg_catalog.setval('public.socket_io_attachments_id_seq', 1, false);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_email_operation_id_key UNIQUE (email, operation_id);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_pkey PRIMARY KEY (member_id);
ALTER TABLE ONLY public.applied_items
    ADD CONSTRAINT applied_items_pkey PRIMARY KEY (operation_id, item_id);
ALTER TABLE ONLY public.auth_links
    ADD CONSTRAINT auth_links_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.entities
    ADD CONSTRAINT entities_pkey PRIMARY KEY (operation_id, id, entity);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.obstacle_catalog
    ADD CONSTRAINT obstacle_catalog_pkey PRIMARY KEY (file_date);
ALTER TABLE ONLY public.operations
    ADD CONSTRAINT operations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.positions
    ADD CONSTRAINT positions_pkey PRIMARY KEY (operation_id, member_id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.record_revisions
    ADD CONSTRAINT record_revisions_pkey PRIMARY KEY (operation_id, record_id, revision);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.socket_io_attachments
    ADD CONSTRAINT socket_io_attachments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.track_files
    ADD CONSTRAINT track_files_pkey PRIMARY KEY (operation_id, track_id);
ALTER TABLE ONLY public.track_originals
    ADD CONSTRAINT track_originals_pkey PRIMARY KEY (operation_id, track_id);
ALTER TABLE ONLY public.writes
    ADD CONSTRAINT writes_pkey PRIMARY KEY (operation_id, write_token);
CREATE UNIQUE INDEX accounts_active_email ON public.accounts USING btree (email) WHERE (NOT is_removed);
CREATE INDEX auth_links_by_member ON public.auth_links USING btree (member_id);
CREATE INDEX entities_by_bounds ON public.entities USING gist (search_bounds) WHERE (search_bounds IS NOT NULL);
CREATE UNIQUE INDEX entities_by_change ON public.entities USING btree (operation_id, change_sequence);
CREATE INDEX entities_by_entity ON public.entities USING btree (operation_id, entity, start_at);
CREATE INDEX entities_by_job_date ON public.entities USING btree (operation_id, job_date) WHERE (job_date IS NOT NULL);
CREATE INDEX entities_by_parent ON public.entities USING btree (operation_id, parent_id) WHERE (parent_id IS NOT NULL);
CREATE INDEX entities_open_jobs ON public.entities USING btree (operation_id) WHERE is_open_job;
CREATE INDEX obstacle_entries_by_position ON public.obstacle_entries USING btree (lat, lon);
CREATE INDEX records_by_customer ON public.entities USING btree (operation_id, lower((document ->> 'customer'::text)), start_at) WHERE (entity = 'record'::text);
CREATE INDEX sessions_by_member ON public.sessions USING btree (member_id);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_operation_id_fkey FOREIGN KEY (operation_id) REFERENCES public.operations(id);
ALTER TABLE ONLY public.applied_items
    ADD CONSTRAINT applied_items_operation_id_fkey FOREIGN KEY (operation_id) REFERENCES public.operations(id);
ALTER TABLE ONLY public.auth_links
    ADD CONSTRAINT auth_links_member_id_fkey FOREIGN KEY (member_id) REFERENCES public.accounts(member_id);
ALTER TABLE ONLY public.entities
    ADD CONSTRAINT entities_operation_id_fkey FOREIGN KEY (operation_id) REFERENCES public.operations(id);
ALTER TABLE ONLY public.positions
    ADD CONSTRAINT positions_member_id_fkey FOREIGN KEY (member_id) REFERENCES public.accounts(member_id);
ALTER TABLE ONLY public.positions
    ADD CONSTRAINT positions_operation_id_fkey FOREIGN KEY (operation_id) REFERENCES public.operations(id);
ALTER TABLE ONLY public.record_revisions
    ADD CONSTRAINT record_revisions_operation_id_fkey FOREIGN KEY (operation_id) REFERENCES public.operations(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_member_id_fkey FOREIGN KEY (member_id) REFERENCES public.accounts(member_id);
ALTER TABLE ONLY public.track_files
    ADD CONSTRAINT track_files_operation_id_fkey FOREIGN KEY (operation_id) REFERENCES public.operations(id);
ALTER TABLE ONLY public.track_originals
    ADD CONSTRAINT track_originals_operation_id_track_id_fkey FOREIGN KEY (operation_id, track_id) REFERENCES public.track_files(operation_id, track_id);
ALTER TABLE ONLY public.writes
    ADD CONSTRAINT writes_operation_id_fkey FOREIGN KEY (operation_id) REFERENCES public.operations(id);
