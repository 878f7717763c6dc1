import { expect, test } from 'vitest';
import { runCli } from '../../server/src/cli/runCli';
import type { Environment } from '../../server/src/config';
import { generateEmail, generatePassword } from '../support/startTestServer';
import { connectSocket } from './support/connectSocket';
import { startServerFixture } from './support/startServerFixture';
import { waitUntil } from './support/waitUntil';

const { server, anonymous, createCrew, captureLinkToken } =
  await startServerFixture();

async function runAdmin(
  commandLine: string,
  environment: Environment = { DATABASE_URL: server.database.url },
) {
  const lines: string[] = [];
  const printLine = (text: string) => lines.push(text);
  const exitCode = await runCli(commandLine.split(' '), environment, {
    printLine,
    printError: printLine,
  });
  return { exitCode, output: lines.join('\n') };
}

const buildFailure = (text: string) => ({
  exitCode: 1,
  output: expect.stringContaining(text),
});

test('creates and updates the first operation and invites a member, without --operation', async () => {
  const email = generateEmail();
  expect(await runAdmin('list-members')).toEqual(
    buildFailure('create-operation'),
  );
  await runAdmin(
    'create-operation --name Skyway --timezone america/denver --address Akron',
  );
  await runAdmin('update-operation --licence-no OP-7');
  const token = await captureLinkToken(email, () =>
    runAdmin(
      `invite-member --email ${email.toUpperCase()} --name Lee --role pilot --can-dispatch`,
    ),
  );

  expect((await runAdmin('list-operations')).output).toMatch(
    /^Skyway \(America\/Denver\), id /,
  );
  expect((await runAdmin('list-members')).output).toContain(
    `${email}  Lee   pilot (can dispatch)  invited`,
  );
  const response = await anonymous.post('/auth/accept-invite', {
    token,
    password: generatePassword(),
  });
  expect(response.json).toMatchObject({
    member: { name: 'Lee', role: 'pilot', canDispatch: true },
    operation: {
      name: 'Skyway',
      timezone: 'America/Denver',
      address: 'Akron',
      licenceNo: 'OP-7',
    },
  });
});

test("set-role, revoke-sessions and remove-member reach a running server's sockets", async () => {
  const { pilot, dispatcher } = await createCrew();
  const socket = await connectSocket(server.url, pilot.token);

  await runAdmin(`set-role --email ${pilot.email} --role driver`);
  await waitUntil(() => socket.changeSequences.includes(4));
  expect((await pilot.api.get('/me')).json).toMatchObject({
    member: { role: 'driver' },
  });

  expect(await runAdmin(`revoke-sessions --email ${pilot.email}`)).toEqual({
    exitCode: 0,
    output: 'Ended 1 session of Sam Reyes.',
  });
  expect(await waitUntil(() => socket.disconnectReasons[0])).toBe(
    'io server disconnect',
  );
  expect((await pilot.api.get('/me')).outcome).toBe('session_invalid');

  await runAdmin(`remove-member --email ${dispatcher.email}`);
  expect((await dispatcher.api.get('/me')).outcome).toBe('member_removed');
});

test('a refused command exits with 1 and names the cause', async () => {
  const { pilot, operationId } = await createCrew();
  const otherOperation = await server.createOperation();
  const invitation = `invite-member --name Lee --role pilot --email ${pilot.email}`;
  for (const [commandLine, cause] of [
    [
      'create-operation --name A --timezone CST',
      '"CST" is not a time zone name',
    ],
    ['list-members', operationId],
    [`${invitation} --operation ${operationId}`, 'is already a member'],
    [
      `${invitation} --operation ${otherOperation.id}`,
      'belongs to another operation',
    ],
    [
      `set-role --email ${pilot.email} --role admin`,
      'pilot, applicator, driver, dispatcher',
    ],
    [`remove-member --email ${generateEmail()}`, 'is not a member'],
    ['remove-member --email lee', 'Enter an e-mail address'],
  ] as const) {
    expect(await runAdmin(commandLine)).toEqual(buildFailure(cause));
  }
});

test('only a command that uses the database needs DATABASE_URL', async () => {
  expect(await runAdmin('--help', {})).toEqual({
    exitCode: 0,
    output: expect.stringContaining('invite-member'),
  });
  expect(await runAdmin('list-members', {})).toEqual(
    buildFailure('DATABASE_URL must be'),
  );
});
