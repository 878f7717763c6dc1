import { AUTH_LINK_PATHS } from '@swathline/domain';
import { createTransport } from 'nodemailer';
import type { ServerContext } from '../context';
import { lockAccount } from '../repositories/accounts';
import { createAuthLink } from '../services/authLinks';
import { getIdentity } from '../services/sessions';
import type { MailJob } from './MailQueue';
import { renderAuthMail } from './renderAuthMail';

const POLL_INTERVAL_MS = 1000;
const SMTP_TIMEOUT_MS = 15_000;

/** Returns null when the member was removed, or accepted their invitation, while `job` was queued. */
function prepareMail(
  { database, config }: ServerContext,
  { kind, memberId }: MailJob,
) {
  return database.transaction().execute(async transaction => {
    const account = await lockAccount(transaction, memberId);
    const isInvited = account.passwordHash === null;
    if (account.member.isRemoved || isInvited !== (kind === 'invitation')) {
      return null;
    }
    const token = await createAuthLink(
      { database: transaction },
      kind,
      memberId,
    );
    return renderAuthMail(
      kind,
      await getIdentity(transaction, account),
      `${config.publicUrl}/${AUTH_LINK_PATHS[kind]}/${token}`,
    );
  });
}

/** Returns the function that stops it after the message in progress. */
export function startMailWorker(context: ServerContext): () => Promise<void> {
  const { config, mailQueue, logger } = context;
  const transport = createTransport({
    url: config.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  let isStopping = false;

  async function sendMail(job: MailJob): Promise<void> {
    const mail = await prepareMail(context, job);
    if (mail) {
      await transport.sendMail({ ...mail, from: config.mailFrom });
      logger.info(job, 'mail sent');
    }
  }

  async function processJobs(): Promise<void> {
    while (!isStopping) {
      const hadJob = await mailQueue
        .processNextJob(sendMail)
        .catch(err => logger.error({ err }, 'mail queue failed'));
      if (!hadJob) {
        await mailQueue.waitForJob(POLL_INTERVAL_MS);
      }
    }
    transport.close();
  }

  const completion = processJobs();
  return () => {
    isStopping = true;
    mailQueue.notifyWorker();
    return completion;
  };
}
