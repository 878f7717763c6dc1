import { expect, it } from 'vitest';
import { parseAppLink } from './parseAppLink';

const JOB_ID = '3f2b8c1e-7a54-4d09-9b6f-0c1d2e3f4a5b';

it.each([
  'swathline://invite/Ab3_x-9',
  'https://office.example.com/swathline/invite/Ab3_x-9/',
  'Join us: <https://office.example.com/invite/Ab3_x-9>.\n',
  'https://office.example.com/invite/Ab3_x-9?utm_source=mail',
  'https://scanner.example.com/?url=https%3A%2F%2Foffice.example.com%2Finvite%2FAb3_x-9&data=1',
])('parseAppLink reads the invitation token from %j', text => {
  expect(parseAppLink(text)).toEqual({
    screen: 'Invitation',
    token: 'Ab3_x-9',
  });
});

it('parseAppLink reads reset and job links', () => {
  expect(parseAppLink('swathline://reset/t0ken')).toEqual({
    screen: 'ResetPassword',
    token: 't0ken',
  });
  expect(parseAppLink(`swathline://jobs/${JOB_ID}`)).toEqual({
    screen: 'JobDetail',
    jobId: JOB_ID,
  });
});

it.each(['', 'swathline://', 'swathline://invite/', 'swathline://job/7'])(
  'parseAppLink returns null for %j',
  text => expect(parseAppLink(text)).toBeNull(),
);
