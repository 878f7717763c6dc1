import { describe, expect, it } from '@jest/globals';
import { randomUUID } from 'node:crypto';
import {
  act,
  createScenario,
  enterText,
  expectNoText,
  expectTexts,
  pressBack,
  pressControl,
  renderApp,
  renderSignedInApp,
  screen,
} from '../support';

const SIGN_IN_TEXT = 'Jobs, loads and records, with or without signal';
const findTabs = () => screen.findByRole('tab', { name: 'Settings' });

describe('authentication', () => {
  it('names each sign-in problem, then accepts an address typed with capitals and spaces', async () => {
    const { server, device } = createScenario();
    const account = server.addMember();
    await renderApp(device);

    await pressControl('Sign in');
    await expectTexts(/Enter an e-mail address/, 'Enter your password.');

    await enterText('E-mail', 'uninvited@example.com');
    await enterText('Password', account.password);
    await pressControl('Sign in');
    await expectTexts('Ask your office for an invitation.');

    device.network.setOnline(false);
    await enterText('E-mail', ` ${account.email.toUpperCase()} `);
    await pressControl('Sign in');
    await expectTexts(/Could not reach the server/);

    device.network.setOnline(true);
    await pressControl('Sign in');
    await findTabs();
  });

  it('opens the invitation that launched the app, and goes back to sign-in', async () => {
    const { server, device } = createScenario();
    const token = server.inviteMember('new@example.com');
    device.interactions.initialUrl = `swathline://invite/${token}`;
    await renderApp(device);
    await expectTexts('Join your crew');
    expect(screen.queryByLabelText('Invitation link')).toBeNull();

    await pressBack();
    await pressControl('I have an invitation');
    await enterText(
      'Invitation link',
      ` <https://example.com/invite/${token}>`,
    );
    await enterText('New password', randomUUID());
    await pressControl('Accept invitation');
    await findTabs();
    expect(device.member.email).toBe('new@example.com');
  });

  it('resets a password from a link opened while the app runs', async () => {
    const { server, device } = createScenario();
    const { email } = server.addMember();
    await renderApp(device);
    await enterText('E-mail', email);
    await pressControl('Forgot password?');
    await pressControl('Send reset link');
    await expectTexts('Check your e-mail');

    const url = `swathline://reset/${server.findLinkToken(email, 'passwordReset')}`;
    await act(() => device.interactions.incomingUrls.emit(url));
    await expectTexts('Choose a new password');
    await enterText('New password', 'short');
    await pressControl('Save and sign in');
    await expectTexts('Use at least 10 characters.');
    await enterText('New password', randomUUID());
    await pressControl('Save and sign in');
    await findTabs();
  });

  it('asks a signed-in member to sign out before it opens an invitation', async () => {
    const { server, device } = await renderSignedInApp();
    const url = `swathline://invite/${server.inviteMember('new@example.com')}`;

    await act(() => device.interactions.incomingUrls.emit(url));
    await expectTexts('Open this invitation?');
    await pressBack('Stay signed in');
    await expectNoText('Open this invitation?');
    expect(device.session.status).toBe('signedIn');

    await act(() => device.interactions.incomingUrls.emit(url));
    await pressControl('Sign out');
    await expectTexts('Join your crew');
  });

  it('returns to sign-in with the reason and the address when the session is revoked', async () => {
    const { server, device, account } = await renderSignedInApp();
    server.revokeSessions(account.email);
    await device.syncNow();
    await expectTexts(SIGN_IN_TEXT, /Your work is saved on this device/);
    expect(screen.getByLabelText('E-mail').props.value).toBe(account.email);
  });
});
