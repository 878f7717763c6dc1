import { sessionResponseSchema } from '@swathline/domain';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { inviteMember, removeMember } from '../../server/src/services/members';
import { executeSql } from '../support/localPostgres';
import { generateEmail, generatePassword } from '../support/startTestServer';
import { ApiClient } from './support/ApiClient';
import { connectSocket } from './support/connectSocket';
import { startServerFixture } from './support/startServerFixture';
import { waitUntil } from './support/waitUntil';

const { server, anonymous, logLines, createCaller, captureLinkToken } =
  await startServerFixture();
const { id: operationId } = await server.createOperation({ name: 'B&B <Air>' });
const secondInstance = new ApiClient((await server.startInstance()).url);
const selectInstance = (index: number) =>
  index % 2 ? anonymous : secondInstance;

const signIn = (email: string, password: string) =>
  anonymous.post('/auth/login', { email, password });

async function sendInvitation(email = generateEmail()) {
  const token = await captureLinkToken(email, () =>
    inviteMember(server.context, {
      operationId,
      email,
      name: 'Zoë',
      role: 'driver',
    }),
  );
  return { email, token, password: generatePassword() };
}

async function sendResetLink(memberEmail?: string) {
  const email = memberEmail ?? (await createCaller(operationId)).email;
  const token = await captureLinkToken(email, () =>
    anonymous.post('/auth/request-reset', { email }),
  );
  return { email, token, password: generatePassword() };
}

function subtractInterval(table: string, column: string, interval: string) {
  return executeSql(
    server.database.url,
    `update ${table} set ${column} = ${column} - $1::interval`,
    [interval],
  );
}

describe.each([
  {
    route: '/auth/accept-invite',
    page: '/invite',
    sendLink: sendInvitation,
    validAge: '167 hours 55 minutes',
  },
  {
    route: '/auth/reset-password',
    page: '/reset',
    sendLink: sendResetLink,
    validAge: '55 minutes',
  },
])('$page link', ({ route, page, sendLink, validAge }) => {
  test('survives a mail scanner, then succeeds for exactly one of 6 concurrent requests', async () => {
    const { email, token } = await sendLink();
    await anonymous.request('HEAD', `${page}/${token}`);
    const { content, headers } = await anonymous.get(`${page}/${token}`);
    expect(`${content}`).toContain(`href="swathline:/${page}/${token}"`);
    expect(headers.get('referrer-policy')).toBe('no-referrer');

    const passwords = range(6).map(generatePassword);
    const responses = await Promise.all(
      passwords.map((password, index) =>
        selectInstance(index).post(route, { token, password }),
      ),
    );

    const statuses = responses.map(response => response.status);
    expect(statuses.toSorted()).toEqual([200, 410, 410, 410, 410, 410]);
    expect(
      (await signIn(email, passwords[statuses.indexOf(200)] ?? '')).status,
    ).toBe(200);
  });

  test('sets the password from its page, after refusing a short one', async () => {
    const { email, token, password } = await sendLink();
    const submitForm = (value: string) =>
      anonymous.request('POST', `${page}/${token}`, {
        body: new URLSearchParams({ password: value }),
      });

    expect(`${(await submitForm('short')).content}`).toContain(
      'Not saved. Use at least 10 characters.',
    );
    expect(`${(await submitForm(`${password} é&`)).content}`).toContain(
      'Password saved',
    );
    expect(`${(await submitForm(password)).content}`).toContain(
      'This link no longer works',
    );
    expect((await signIn(email, `${password} é&`)).status).toBe(200);
  });

  test(`is valid at ${validAge} and expired 5 minutes later`, async () => {
    const link = await sendLink();
    await subtractInterval('auth_links', 'expires_at', validAge);
    expect((await anonymous.get(`${page}/${link.token}`)).status).toBe(200);
    await subtractInterval('auth_links', 'expires_at', '5 minutes');
    expect((await anonymous.post(route, link)).outcome).toBe('link_expired');
  });
});

test('the invitation mail and page show the operation name as text', async () => {
  const { token } = await sendInvitation();
  const mail = await server.mail.waitForMessage(({ text }) =>
    text.includes(token),
  );
  expect(mail.subject).toBe('B&B <Air> invited you to Swathline');
  for (const html of [
    mail.html,
    `${(await anonymous.get(`/invite/${token}`)).content}`,
  ]) {
    expect(html).toContain('B&amp;B &lt;Air&gt;');
    expect(html).not.toContain('<Air>');
  }
});

test('sign-in distinguishes uninvited, invited and wrong-password attempts', async () => {
  const invitation = await sendInvitation();
  const { email, password } = invitation;
  expect(await signIn(generateEmail(), password)).toMatchObject({
    status: 403,
    json: { message: 'Ask your office for an invitation.' },
  });
  expect((await signIn(email, password)).outcome).toBe('invitation_pending');
  await anonymous.post('/auth/accept-invite', invitation);
  expect((await signIn(email, generatePassword())).outcome).toBe(
    'invalid_credentials',
  );
  expect(
    (await signIn(` ${email.toUpperCase()} `, password)).json,
  ).toMatchObject({
    email,
    member: { name: 'Zoë', role: 'driver' },
    operation: { id: operationId },
  });
});

test('a new invitation ends the earlier link, and a reset request before acceptance sends another', async () => {
  const first = await sendInvitation();
  await sendInvitation(first.email);
  const third = await sendResetLink(first.email);
  expect((await anonymous.post('/auth/accept-invite', first)).status).toBe(410);
  expect((await anonymous.post('/auth/reset-password', third)).status).toBe(
    410,
  );
  expect((await anonymous.post('/auth/accept-invite', third)).status).toBe(200);
});

test('a reset ends the old password, other sessions and their sockets', async () => {
  const member = await createCaller(operationId);
  const socket = await connectSocket(secondInstance.baseUrl, member.token);
  const link = await sendResetLink(member.email);
  expect((await member.api.get('/me')).status).toBe(200);

  await anonymous.post('/auth/reset-password', link);

  expect((await member.api.get('/me')).outcome).toBe('session_invalid');
  expect((await signIn(member.email, member.password)).status).toBe(401);
  expect(await waitUntil(() => socket.disconnectReasons[0])).toBe(
    'io server disconnect',
  );
});

test('sign-out ends only its own session', async () => {
  const member = await createCaller(operationId);
  const { token } = sessionResponseSchema.parse(
    (await signIn(member.email, member.password)).json,
  );
  await member.api.post('/auth/logout');
  expect((await member.api.get('/me')).outcome).toBe('session_invalid');
  expect((await new ApiClient(server.url, token).get('/me')).status).toBe(200);
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'sign-out accepts an empty body of type %s',
  async contentType => {
    const { api } = await createCaller(operationId);
    const headers = { 'content-type': contentType };
    expect(
      (await api.request('POST', '/auth/logout', { headers })).status,
    ).toBe(200);
  },
);

test('a session expires after 90 days without use', async () => {
  const member = await createCaller(operationId);
  const statuses = [];
  for (const idleInterval of ['89 days', '89 days', '91 days']) {
    await subtractInterval('sessions', 'last_used_at', idleInterval);
    statuses.push((await member.api.get('/me')).status);
  }
  expect(statuses).toEqual([200, 200, 401]);
});

test('removal closes the socket and ends links, and re-invitation keeps only the member id', async () => {
  const member = await createCaller(operationId);
  const socket = await connectSocket(secondInstance.baseUrl, member.token);
  const resetLink = await sendResetLink(member.email);

  await removeMember(server.context, member.member);

  expect(await waitUntil(() => socket.disconnectReasons[0])).toBe(
    'io server disconnect',
  );
  expect((await signIn(member.email, member.password)).outcome).toBe(
    'member_removed',
  );
  expect((await anonymous.post('/auth/reset-password', resetLink)).status).toBe(
    410,
  );
  const invitation = await sendInvitation(member.email);
  expect(
    (await anonymous.post('/auth/accept-invite', invitation)).json,
  ).toMatchObject({
    member: { id: member.id, isRemoved: false },
  });
  expect((await member.api.get('/me')).outcome).toBe('session_invalid');
});

test('sign-in allows 10 failures per member and address across instances, and locks out nobody else', async () => {
  const member = await createCaller(operationId);
  const otherMember = await createCaller(operationId);
  const { email, password } = member;

  const failures = await Promise.all(
    range(12).map(index =>
      selectInstance(index).post('/auth/login', {
        email,
        password: 'mistyped',
      }),
    ),
  );

  expect(failures.map(response => response.status).sort()).toEqual([
    ...Array(10).fill(401),
    429,
    429,
  ]);
  expect((await signIn(email, password)).outcome).toBe('rate_limited');
  expect((await signIn(otherMember.email, otherMember.password)).status).toBe(
    200,
  );
  const fromOtherAddress = await anonymous.request('POST', '/auth/login', {
    json: { email, password },
    headers: { 'x-forwarded-for': '192.0.2.7' },
  });
  expect(fromOtherAddress.status).toBe(200);
  await executeSql(
    server.database.url,
    'update rate_limits set expire = expire - 300000',
  );
  expect((await signIn(email, password)).status).toBe(200);
});

test('no token or password reaches the log or any table in clear text', async () => {
  const invitation = await sendInvitation();
  for (const suffix of ['', '/', '/x', '%', '?a=1', 'x'.repeat(200)]) {
    await anonymous.get(`/invite/${invitation.token}${suffix}`);
  }
  await anonymous.request('POST', '/auth/accept-invite', {
    body: JSON.stringify(invitation).slice(0, -1),
    headers: { 'content-type': 'application/json' },
  });
  const session = sessionResponseSchema.parse(
    (await anonymous.post('/auth/accept-invite', invitation)).json,
  );
  await new ApiClient(server.url, session.token).get('/me');
  await connectSocket(server.url, session.token);

  const tableContents = JSON.stringify(
    await executeSql(
      server.database.url,
      "select database_to_xml(false, false, '')",
    ),
  );
  expect(tableContents).toContain('$argon2id$');
  expect(logLines.map(line => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      method: 'GET',
      route: '/me',
      statusCode: 200,
      memberId: session.member.id,
    }),
  );
  const storedText = tableContents + logLines.join('');
  const secrets = [invitation.token, invitation.password, session.token];
  expect(secrets.filter(secret => storedText.includes(secret))).toEqual([]);
});
