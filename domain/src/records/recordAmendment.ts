import { mapValues, pick } from 'es-toolkit';
import { z } from 'zod';
import { createTypedNumberSchema, formatTypedNumber } from '../format';
import {
  productTotalSchema,
  recordContentSchema,
  type RecordContent,
} from '../model';
import { computeAppliedMix } from './computeAppliedMix';
import {
  createAmendmentPrefill,
  listTypedTotals,
} from './createAmendmentPrefill';
import {
  createRecordFormSchema,
  type RecordFormOptions,
  type RecordFormOutput,
} from './createRecordFormSchema';
import { parseProductCorrections } from './parseProductCorrections';
import {
  recordFormValuesSchema,
  type RecordFormValues,
} from './recordFormValues';
import { formatRecordTimes } from './recordTimes';

/** The copied texts that an amendment can correct or supply. */
export const AMENDABLE_TEXTS = [
  'customer',
  'customerAddress',
  'crop',
  'targetPest',
  'pilotCertificateNo',
  'operationAddress',
  'operationLicenceNo',
] as const;

export function getAmendmentDefaults(
  record: RecordContent,
  locale: string,
): RecordFormValues {
  const formatValue = (value: number | null) =>
    value === null ? '' : formatTypedNumber(value, locale);
  return {
    ...formatRecordTimes(record, record.timezone),
    ...pick(record, ['isPartial', 'rigId', 'licenceNo', 'notes']),
    ...mapValues(
      pick(record, ['acresApplied', 'windMph', 'windDir', 'tempF']),
      formatValue,
    ),
    productCorrections: Object.fromEntries(
      listTypedTotals(record).map(({ productId, amount }) => [
        productId,
        { amountText: formatValue(amount) },
      ]),
    ),
    // Only the id of a saved photo is read again.
    photos: record.photoIds.map(id => ({
      id,
      contentType: '',
      takenAt: record.endAt,
      lat: null,
      lon: null,
    })),
    details: {
      texts: pick(record, AMENDABLE_TEXTS),
      sprayGalPerAc: formatValue(record.sprayGalPerAc),
      labels: Object.fromEntries(
        record.productTotals.map(total => [
          total.productId,
          {
            epaRegistrationNo: total.epaRegistrationNo,
            reiHours: formatValue(total.reiHours),
          },
        ]),
      ),
    },
  };
}

/** The spray volume that `text` states. Unedited or invalid text keeps the record's unrounded value. */
export function resolveSprayVolume(
  { sprayGalPerAc }: RecordContent,
  text: string | undefined,
  locale: string,
): number | null {
  const parsed =
    createDetailsSchema(locale).shape.sprayGalPerAc.safeParse(text);
  const isEdited =
    sprayGalPerAc === null || text !== formatTypedNumber(sprayGalPerAc, locale);
  return parsed.success && isEdited ? parsed.data : sprayGalPerAc;
}

function createDetailsSchema(locale: string) {
  const { shape } = recordContentSchema;
  return z.object({
    texts: z.object(pick(shape, AMENDABLE_TEXTS)),
    sprayGalPerAc: createTypedNumberSchema(shape.sprayGalPerAc, locale),
    labels: z.record(
      z.string(),
      productTotalSchema.pick({ epaRegistrationNo: true }).extend({
        reiHours: createTypedNumberSchema(
          productTotalSchema.shape.reiHours,
          locale,
        ),
      }),
    ),
  });
}

function computeAmendedTotals(
  amended: RecordContent,
  { productCorrections }: RecordFormValues,
  locale: string,
) {
  const prefill = createAmendmentPrefill(amended);
  const { edits } = parseProductCorrections(
    productCorrections,
    prefill.products,
    locale,
  );
  const { productTotals } = computeAppliedMix(
    prefill,
    amended.acresApplied,
    edits,
  );
  // A rate that is derived again can differ from the saved one in its last binary digit.
  return productTotals.map(total => {
    const saved = prefill.products.find(
      product => product.productId === total.productId,
    );
    return saved && !edits[total.productId]?.rate
      ? { ...total, rate: saved.rate }
      : total;
  });
}

/** Reads the record form with its `details`. Unedited values yield the content of `record`. */
export function createAmendmentFormSchema(
  record: RecordContent,
  { locale, getNowMs }: Pick<RecordFormOptions, 'locale' | 'getNowMs'>,
) {
  const detailsSchema = z.object({ details: createDetailsSchema(locale) });
  const formSchema = createRecordFormSchema({
    prefill: createAmendmentPrefill(record),
    initialTimes: record,
    locale,
    getNowMs,
  });
  return recordFormValuesSchema.transform(
    (values, context): RecordFormOutput => {
      const form = formSchema.safeParse(values);
      const details = detailsSchema.safeParse(values);
      for (const { path, message } of [form, details].flatMap(
        result => result.error?.issues ?? [],
      )) {
        context.addIssue({ code: 'custom', path, message });
      }
      if (!form.success || !details.success) {
        return z.NEVER;
      }
      const { texts, labels } = details.data.details;
      const sprayText = values.details?.sprayGalPerAc;
      const content = {
        ...form.data.content,
        ...texts,
        sprayGalPerAc: resolveSprayVolume(record, sprayText, locale),
      };
      const productTotals = computeAmendedTotals(
        { ...record, ...pick(content, ['acresApplied', 'sprayGalPerAc']) },
        values,
        locale,
      ).map(total => ({ ...total, ...labels[total.productId] }));
      return { ...form.data, content: { ...content, productTotals } };
    },
  );
}
