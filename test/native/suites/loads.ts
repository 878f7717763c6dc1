import { describe, it } from '@jest/globals';
import type { Job, Role } from '@swathline/domain';
import { buildJobScenario, buildProduct } from '../../builders';
import {
  expectNoText,
  expectTexts,
  pressBack,
  pressControl,
  renderSignedInApp,
  screen,
} from '../support';

function renderJob(
  role: Role,
  fieldAcres: [number, ...number[]],
  plan: Partial<Job> = {},
) {
  return renderSignedInApp({
    member: { name: 'Luis Ortega', role },
    buildRows(memberId) {
      const { job, member, fields, products } = buildJobScenario({
        ...plan,
        ...(role !== 'driver' && { assigneeId: memberId }),
        fieldAcres,
        products: [
          buildProduct({ rate: 12, rateUnit: 'fl oz/ac', density: null }),
        ],
        carrierBasis: 'totalSpray',
        carrierGalPerAc: 3,
        capacity: 500,
      });
      return { job: [job], member: [member], field: fields, product: products };
    },
  });
}

describe('mix and loads', () => {
  it("marks, delivers and undoes a load, and takes it off the day's remaining totals", async () => {
    await renderJob('driver', [412.5]);
    await pressControl(/Load 1/);
    await expectTexts(
      '1,237.5',
      '137.5',
      '12 gal 114 fl oz',
      'Fill to 412.5 gal',
      /set density/,
    );

    await pressControl('Mark load 1 mixed');
    await pressControl('Mark delivered: load 1');
    await expectTexts(/^Delivered .* by Luis Ortega$/);
    await pressControl('Undo delivered');
    await expectNoText(/^Delivered/);
    await expectTexts(/^Mixed .* by Luis Ortega$/);

    await pressBack();
    await pressControl('Day totals');
    await expectTexts('25 gal 100 fl oz');
    await pressControl('Whole day', 'radio');
    await expectTexts('38 gal 86 fl oz');
  });

  it("leaves a flown field out of a pilot's day totals, and warns against mixing its load", async () => {
    await renderSignedInApp({
      member: { role: 'pilot' },
      buildRows(memberId) {
        const { job, fields, products, buildJobTrack } = buildJobScenario({
          assigneeId: memberId,
          fieldAcres: [20, 30],
          products: [buildProduct()],
        });
        return {
          job: [job],
          field: fields,
          product: products,
          track: [buildJobTrack({ createdBy: memberId })],
        };
      },
    });
    await pressControl('Day totals');
    await expectTexts('To put on the truck', '30 gal');
    await pressControl(/Field 1 \+ 1/);
    await expectTexts(
      'Not needed: nothing is left to spray here.',
      'Mark Field 2 load 1 mixed',
    );
  });

  it('shows combined fields as one load, and links a dispatcher to the missing density', async () => {
    await renderJob('dispatcher', [40, 80], { combinesFields: true });
    await pressControl(/Field 1 \+ 1/);
    await pressControl(/Mix & loads/);
    await expectTexts('Fill to 360.0 gal', '11 gal 32 fl oz');
    await pressControl('Each field', 'radio');
    await expectTexts('Whole job', '3 gal 96 fl oz', '7 gal 64 fl oz');

    await pressControl(/3 gal 96 fl oz/);
    await screen.findByLabelText(/^Density/);
  });
});
