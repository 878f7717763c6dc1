import { v4 as createId } from 'uuid';
import { describe, expect, it } from 'vitest';
import {
  buildBoundary,
  buildDelete,
  buildHazard,
  buildJobScenario,
  buildMember,
  buildMutation,
  buildProduct,
  buildUpsert,
  createMemoryStore,
} from '../../../test/builders';
import type { Payload } from '../model';
import { isVersionedMutation, replayMutation } from '.';

const product = buildProduct();
const { job, field, member: pilot } = buildJobScenario({ products: [product] });
const dispatcher = buildMember({ role: 'dispatcher' });
const hazard = buildHazard({ fieldId: field.id });
const createStore = () =>
  createMemoryStore({
    member: [pilot],
    job: [job],
    field: [field],
    product: [product],
    hazard: [hazard],
  });
const buildFieldEdit = (payload: Payload<'field'>) =>
  buildUpsert('field', payload, field.id);

describe('version checks', () => {
  it.each([
    ['field', field, 'name', 'customer'],
    ['product', product, 'name', 'epaRegistrationNo'],
    ['job', job, 'notes', 'crop'],
    ['hazard', hazard, 'note', 'note'],
  ] as const)(
    'keeps the first of two concurrent edits of a %s',
    async (entity, row, firstProperty, secondProperty) => {
      const store = createStore();
      const editRow = (payload: Record<string, string>) =>
        store.executeInput(dispatcher, buildUpsert(entity, {}, row.id), {
          payload,
          baseVersion: 1,
        });
      expect(await editRow({ [firstProperty]: 'first' })).toBe('applied');
      expect(await editRow({ [secondProperty]: 'second' })).toBe('conflict');
      expect(await editRow({ [firstProperty]: 'first' })).toBe('applied');
      expect(store.getRow(entity, row.id)).toEqual({
        ...row,
        [firstProperty]: 'first',
        ...(entity === 'job' && { noticeVersion: 2 }),
        version: 2,
        versionItemId: expect.any(String),
      });
    },
  );

  it.each([
    ['last', 2, ['applied', 'applied']],
    ['between them', 1, ['applied', 'conflict']],
    ['first', 0, ['conflict', 'conflict']],
  ])(
    'resolves two chained edits when another edit arrives %s',
    async (_title, position, expected) => {
      const store = createStore();
      const id = createId();
      const outcomes = [];
      for (const [index, base] of [
        { id, baseVersion: 1 },
        { baseItemId: id, baseVersion: 2 },
      ].entries()) {
        if (index === position) {
          await store.executeInput(
            dispatcher,
            buildFieldEdit({ customer: 'Other' }),
            { baseVersion: base.baseVersion },
          );
        }
        outcomes.push(
          await store.executeInput(
            dispatcher,
            buildFieldEdit({ name: `Edit ${index}` }),
            base,
          ),
        );
      }
      expect(outcomes).toEqual(expected);
    },
  );

  it.each([{ baseVersion: 1 }, { baseItemId: createId() }])(
    'creates no blank job from an edit of a missing one',
    async base => {
      expect(
        await createStore().executeInput(
          dispatcher,
          buildUpsert('job', { date: '2026-07-15' }),
          base,
        ),
      ).toBe('entity_missing');
    },
  );

  it.each([5, 999_999_999])(
    'stays editable after an edit with baseVersion=%d above the stored version',
    async baseVersion => {
      const store = createStore();
      await store.executeInput(dispatcher, buildFieldEdit({ name: 'A' }), {
        baseVersion,
      });
      const edit = buildFieldEdit({ name: 'B' });
      expect(
        await store.executeInput(dispatcher, edit, { baseVersion: 5 }),
      ).toBe('conflict');
      expect(
        await store.executeInput(dispatcher, edit, {
          baseVersion: store.getRow('field', field.id)?.version,
        }),
      ).toBe('applied');
    },
  );

  it('treats only plan edits of a job as versioned', () => {
    const payloads: Payload<'job'>[] = [
      { sequence: 2 },
      { status: 'sent' },
      { status: 'cancelled' },
      { status: 'paused' },
      { seenNoticeVersion: 1 },
    ];
    expect(
      payloads.map(payload =>
        isVersionedMutation(buildMutation(buildUpsert('job', payload))),
      ),
    ).toEqual([true, true, false, false, false]);
  });

  it('replays a pending edit without version or permission checks', () => {
    const mutation = buildMutation(buildFieldEdit({ name: 'Pending' }), {
      baseVersion: 1,
    });
    const context = { actor: pilot, relatedEntities: {} };
    expect(
      replayMutation(
        { ...field, version: 7, customer: 'Newer' },
        mutation,
        context,
      ),
    ).toMatchObject({ name: 'Pending', customer: 'Newer' });
    expect(replayMutation(undefined, mutation, context)).toBeUndefined();
  });
});

describe('deletes', () => {
  it.each([
    ['field', field.id],
    ['product', product.id],
  ] as const)(
    'deletes a %s only once no open job uses it, and restores it by upsert',
    async (entity, id) => {
      const store = createStore();
      const deleteRow = () =>
        store.executeInput(dispatcher, buildDelete(entity, id), {
          baseVersion: 1,
        });
      const restoreRow = (baseVersion: number) =>
        store.executeInput(dispatcher, buildUpsert(entity, {}, id), {
          baseVersion,
        });
      expect(await deleteRow()).toBe('in_use');
      await store.executeInput(
        dispatcher,
        buildUpsert('job', { status: 'cancelled' }, job.id),
      );
      expect(await deleteRow()).toBe('applied');
      expect(await restoreRow(1)).toBe('conflict');
      expect(store.getRow(entity, id)?.deleted).toBe(true);
      expect(store.getRow('hazard', hazard.id)).toBe(hazard);
      await restoreRow(2);
      expect(store.getRow(entity, id)?.deleted).toBe(false);
    },
  );

  it.each(['record', 'track', 'load', 'member', 'job'] as const)(
    'refuses to delete a %s',
    async entity => {
      expect(
        await createStore().executeInput(
          dispatcher,
          buildDelete(entity, job.id),
          { baseVersion: 1 },
        ),
      ).toBe('not_deletable');
    },
  );
});

describe('field values', () => {
  it('recomputes acres and stores only text that PostgreSQL accepts', async () => {
    const store = createStore();
    await store.executeInput(
      dispatcher,
      buildFieldEdit({
        name: ' A\0B \uD800 🌽 \uDC00',
        boundary: buildBoundary(4321.09),
      }),
      { baseVersion: 1 },
    );
    expect(store.getRow('field', field.id)).toMatchObject({
      name: 'AB \uFFFD 🌽 \uFFFD',
      acres: 4321.09,
    });
  });

  it.each([
    ['a name of 200 characters', 'applied', { name: 'x'.repeat(200) }],
    ['a name of 201 characters', 'invalid_payload', { name: 'x'.repeat(201) }],
    ['a name of only NUL', 'invalid_payload', { name: '\0' }],
    ['an undefined name', 'applied', { name: undefined }],
    [
      'a boundary of 5,001 ac',
      'invalid_boundary',
      { boundary: buildBoundary(5001) },
    ],
  ])('answers %s with %s', async (_title, expected, payload) => {
    expect(
      await createStore().executeInput(dispatcher, buildFieldEdit(payload), {
        baseVersion: 1,
      }),
    ).toBe(expected);
  });
});
