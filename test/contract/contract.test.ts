import { describe } from 'vitest';
import { CONTRACT_SERVERS } from './contractServers';
import { createContractFixture } from './createContractFixture';
import { defineAuthContract } from './defineAuthContract';
import { defineSyncContract } from './defineSyncContract';

describe.each(CONTRACT_SERVERS)('API contract: %s', (_name, startServer) => {
  const fixture = createContractFixture(startServer);
  defineAuthContract(fixture);
  defineSyncContract(fixture);
});
