import { identitySchema } from '@swathline/domain';
import { expect, test } from 'vitest';
import {
  postAcceptInvite,
  postSignIn,
  postSignOut,
  postRequestReset,
  postResetPassword,
} from '../../src/api/authRoutes';
import type { HttpClient } from '../../src/api/types';
import { generateEmail, generatePassword } from '../support/startTestServer';
import type { ContractFixture } from './createContractFixture';

const getIdentity = (api: HttpClient) =>
  api.requestJson({
    method: 'GET',
    route: '/me',
    responseSchema: identitySchema,
  });

export function defineAuthContract({
  getServer,
  createClient,
  addMember,
}: ContractFixture): void {
  test('sign-in needs an accepted invitation, whose token works once', async () => {
    const api = createClient();
    const login = { email: generateEmail(), password: generatePassword() };
    await expect(postSignIn(api, login)).rejects.toMatchObject({
      httpStatus: 403,
      message: 'Ask your office for an invitation.',
    });

    const acceptance = {
      token: await getServer().inviteMember(login.email, 'driver'),
      password: login.password,
    };
    await expect(postSignIn(api, login)).rejects.toMatchObject({
      code: 'invitation_pending',
    });
    await postAcceptInvite(api, acceptance);
    await expect(postAcceptInvite(api, acceptance)).rejects.toMatchObject({
      code: 'link_expired',
    });
    await expect(
      postSignIn(api, { ...login, password: generatePassword() }),
    ).rejects.toMatchObject({ code: 'invalid_credentials' });

    const { token } = await postSignIn(api, login);
    expect(await getIdentity(createClient(token))).toMatchObject({
      member: { role: 'driver' },
      operation: { name: 'Prairie Air Service' },
    });
  });

  test('a password reset ends earlier sessions, and sign-out ends the new one', async () => {
    const { email, api } = await addMember('pilot');
    const token = await getServer().captureResetToken(email, () =>
      postRequestReset(createClient(), email),
    );
    const session = await postResetPassword(createClient(), {
      token,
      password: generatePassword(),
    });
    await expect(getIdentity(api)).rejects.toMatchObject({
      httpStatus: 401,
      code: 'session_invalid',
    });

    await postSignOut(createClient(session.token));
    await expect(
      getIdentity(createClient(session.token)),
    ).rejects.toMatchObject({ code: 'session_invalid' });
  });

  test('a removed member gets 403, and keeps their id on re-invitation', async () => {
    const pilot = await addMember('pilot');
    await getServer().removeMember(pilot);
    await expect(getIdentity(pilot.api)).rejects.toMatchObject({
      httpStatus: 403,
      code: 'member_removed',
    });

    expect((await addMember('pilot', pilot.email)).member.id).toBe(
      pilot.member.id,
    );
  });
}
