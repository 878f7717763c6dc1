import {
  getCalendarDate,
  toWallClock,
  type Entity,
  type EntityName,
  type FieldInput,
  type JobPlan,
  type MemberProfile,
  type Operation,
  type ProductInput,
  type Role,
} from '@swathline/domain';
import { once } from 'es-toolkit';
import { findAppLink } from '../../../dev/environment/harnessApi';
import { findEntities } from '../../../server/src/repositories/entities';
import {
  inviteMember,
  removeMember,
} from '../../../server/src/services/members';
import {
  buildFieldInput,
  buildJobPlan,
  buildMixLine,
  buildProductInput,
  TEST_TIME_ZONE,
} from '../../builders';
import { MemberClient } from '../../support/MemberClient';
import { generateEmail, type TestServer } from '../../support/startTestServer';

export interface CrewMember extends Entity<'member'> {
  email: string;
  password: string;
  api: MemberClient;
}

interface JobSeed extends Partial<JobPlan> {
  /** One field of 150 ac at TEST_CENTER by default. */
  fields?: Partial<FieldInput>[];
  /** Each is mixed at its own rate; none by default. */
  products?: Partial<ProductInput>[];
  status?: 'draft' | 'sent';
}

const DEFAULT_NAMES: Record<Role, string> = {
  pilot: 'Sam Reyes',
  applicator: 'Kayla Brandt',
  driver: 'Luis Ortega',
  dispatcher: 'Dana Whitlock',
};

export class TestOperation {
  /** The member who writes the seeded rows; added on first use. */
  readonly getDispatcher = once(() => this.addMember('dispatcher'));
  readonly id: string;
  readonly timezone: string;
  /** YYYY-MM-DD in `timezone`. */
  readonly today: string;

  private constructor(
    private readonly server: TestServer,
    { id, timezone }: Operation,
  ) {
    this.id = id;
    this.timezone = timezone;
    this.today = getCalendarDate(Date.now(), timezone);
  }

  static async create(server: TestServer): Promise<TestOperation> {
    // The date must not change during a test, even when a trip advances the device clock.
    const isNearMidnight = toWallClock(Date.now(), TEST_TIME_ZONE).hour >= 22;
    const timezone = isNearMidnight ? 'America/Los_Angeles' : TEST_TIME_ZONE;
    return new TestOperation(
      server,
      await server.createOperation({ timezone }),
    );
  }

  /** Invites a member and accepts the invitation with a random password. */
  async addMember(
    role: Role,
    {
      canDispatch,
      ...profile
    }: Partial<MemberProfile> & { canDispatch?: boolean } = {},
  ): Promise<CrewMember> {
    const { member, email, password, token } = await this.server.createMember(
      this.id,
      { role, canDispatch, name: DEFAULT_NAMES[role] },
    );
    const api = new MemberClient(this.server.url, token);
    return {
      ...(await api.upsertRow('member', profile, { entityId: member.id })),
      email,
      password,
      api,
    };
  }

  /** Mails an invitation, and returns the address. */
  async inviteMember(role: Role, email = generateEmail()): Promise<string> {
    await inviteMember(this.server.context, {
      operationId: this.id,
      email,
      role,
      name: DEFAULT_NAMES[role],
    });
    return email;
  }

  removeMember(member: CrewMember): Promise<void> {
    return removeMember(this.server.context, member);
  }

  /** The message to `email` at `messageIndex` in order of arrival, with its swathline:// link. */
  async waitForMail(email: string, messageIndex = 0) {
    const { mail } = this.server;
    const message = await mail.waitForMessage(
      candidate =>
        candidate ===
        mail.messages.filter(({ to }) => to === email)[messageIndex],
    );
    return { ...message, appLink: findAppLink(message) ?? '' };
  }

  /** A job for today, sent by default: water at 2 gal/ac in a 100 gal hopper. */
  async seedJob(
    assignee: CrewMember | null,
    {
      fields: fieldInputs = [{}],
      products: productInputs = [],
      status = 'sent',
      ...plan
    }: JobSeed = {},
  ) {
    const { api } = await this.getDispatcher();
    const fields = await Promise.all(
      fieldInputs.map(input => api.upsertRow('field', buildFieldInput(input))),
    );
    const products = await Promise.all(
      productInputs.map(input =>
        api.upsertRow('product', buildProductInput(input)),
      ),
    );
    const job = await api.upsertRow('job', {
      status,
      ...buildJobPlan({
        date: this.today,
        assigneeId: assignee?.id ?? null,
        fieldIds: fields.map(({ id }) => id),
        mix: products.map(product => buildMixLine(product)),
        ...plan,
      }),
    });
    return { job, fields, products };
  }

  /** The server's rows, read from PostgreSQL. */
  listRows<Name extends EntityName>(entity: Name): Promise<Entity<Name>[]> {
    return findEntities(this.server.context.database, this.id, entity);
  }
}
