import { describe, expect, it } from 'vitest';
import { buildMixRecipe, buildProduct } from '../../../test/builders';
import type { Product, RateUnit } from '../model';
import {
  computeMixAmounts,
  describeMixRates,
  describeProductAmount,
  describeTotal,
  findExcessiveRates,
  formatMeasure,
  formatProductSummary,
  type Amount,
  type MixAmounts,
} from '.';

const buildRatedProduct = (
  rate: number,
  rateUnit: RateUnit,
  overrides: Partial<Product> = {},
) => buildProduct({ rate, rateUnit, density: null, ...overrides });
const buildTotalSprayRecipe = (carrierGalPerAc: number, products: Product[]) =>
  buildMixRecipe(products, { carrierGalPerAc, carrierBasis: 'totalSpray' });
const toNumbers = ({ gal, lb }: Amount) => [
  gal && gal.valueOf(),
  lb && lb.valueOf(),
];
const getProductNumbers = (mix: MixAmounts) =>
  mix.products.map(({ amount }) => toNumbers(amount));

describe('computeMixAmounts', () => {
  it.each<[RateUnit, number, number]>([
    ['gal/ac', 200, 2000],
    ['qt/ac', 50, 500],
    ['pt/ac', 25, 250],
    ['fl oz/ac', 1.5625, 15.625],
    ['lb/ac', 20, 200],
    ['oz/ac', 1.25, 12.5],
    ['qt/100 gal', 2.5, 25],
    ['lb/100 gal', 1, 10],
    ['% v/v', 10, 100],
  ])(
    'converts rate=2 %s for acres=100, total spray 5 gal/ac, density=10',
    (rateUnit, gal, lb) => {
      const mix = computeMixAmounts(
        buildTotalSprayRecipe(5, [
          buildRatedProduct(2, rateUnit, { density: 10 }),
        ]),
        100,
      );
      expect(getProductNumbers(mix)).toEqual([[gal, lb]]);
      expect(mix.water.gal?.valueOf()).toBe(500 - gal);
      expect(mix.total.lb?.valueOf()).toBeCloseTo((500 - gal) * 8.34 + lb, 9);
    },
  );

  it('takes % v/v of the finished spray when the carrier is water', () => {
    const mix = computeMixAmounts(
      buildMixRecipe([
        buildRatedProduct(1, 'gal/ac'),
        buildRatedProduct(1, '% v/v'),
      ]),
      150,
    );
    expect(describeTotal(mix.total, 'gal')).toEqual(['454.5 gal', null]);
    expect(
      mix.products.map(
        product => describeProductAmount(product, 'gal').amountTexts[0],
      ),
    ).toEqual(['150.00 gal', '4.55 gal']);
  });

  it('computes per-acre and per-100-gal rates for 625 ac at a total of 10 gal/ac', () => {
    const mix = computeMixAmounts(
      buildTotalSprayRecipe(10, [
        buildRatedProduct(3, 'qt/ac'),
        buildRatedProduct(1, 'qt/ac'),
        buildRatedProduct(1, 'qt/100 gal'),
        buildRatedProduct(17, 'lb/100 gal'),
      ]),
      625,
    );
    expect(toNumbers(mix.total)).toEqual([6250, null]);
    expect(getProductNumbers(mix)).toEqual([
      [468.75, null],
      [156.25, null],
      [15.625, null],
      [null, 1062.5],
    ]);
    expect(toNumbers(mix.water)).toEqual([null, null]);
  });

  it('gives water as the remainder of the total spray', () => {
    expect(
      describeMixRates(
        buildTotalSprayRecipe(10, [
          buildRatedProduct(15, 'fl oz/ac'),
          buildRatedProduct(20, 'fl oz/ac'),
        ]),
      ),
    ).toEqual({ waterRateText: '9.727 gal/ac', totalRateText: '10 gal/ac' });
  });

  it('leaves null only the values that need a missing density', () => {
    const mix = computeMixAmounts(
      buildMixRecipe([
        buildRatedProduct(2, 'lb/ac'),
        buildRatedProduct(1, 'qt/ac', { density: 9 }),
        buildRatedProduct(1, '% v/v'),
      ]),
      100,
    );
    expect(getProductNumbers(mix)).toEqual([
      [null, 200],
      [25, 225],
      [null, null],
    ]);
    expect(toNumbers(mix.water)).toEqual([200, 1668]);
    expect(toNumbers(mix.total)).toEqual([null, null]);
  });

  it('sets exceedsTotal only when the products do not fit in the spray', () => {
    const twoGallons = buildRatedProduct(2, 'gal/ac');
    const recipes = [
      buildTotalSprayRecipe(2, [twoGallons]),
      buildTotalSprayRecipe(1.99, [twoGallons]),
      buildTotalSprayRecipe(2, [twoGallons, buildRatedProduct(1, 'oz/ac')]),
      buildMixRecipe([buildRatedProduct(100, '% v/v')]),
    ];
    expect(
      recipes.map(recipe => computeMixAmounts(recipe).exceedsTotal),
    ).toEqual([false, true, true, true]);
  });
});

describe('mix descriptions', () => {
  it.each([
    [12.890625, 'gal', '12 gal 114 fl oz'],
    [0.859375, 'gal', '110 fl oz'],
    [1.9995, 'gal', '2 gal'],
    [0.01, 'gal', '1.28 fl oz'],
    [0, 'gal', '0 gal'],
    [1.28125, 'lb', '1 lb 4.5 oz'],
    [1062.5, 'lb', '1,062 lb 8 oz'],
  ] as const)('formatMeasure writes %d %s as %s', (amount, unit, expected) => {
    expect(formatMeasure(amount, unit)).toBe(expected);
  });

  it('measures a dry product by weight whichever unit leads', () => {
    const recipe = buildMixRecipe(
      [buildRatedProduct(150, 'lb/ac', { form: 'dry', density: 6 })],
      { carrierGalPerAc: 0 },
    );
    const product = computeMixAmounts(recipe, 10).products[0]!;
    expect(describeProductAmount(product, 'gal')).toMatchObject({
      measureText: '1,500 lb',
      amountTexts: ['250.00 gal', '1,500.0 lb'],
    });
    expect(describeProductAmount(product, 'lb').amountTexts).toEqual([
      '1,500.0 lb',
      '250.00 gal',
    ]);
    expect(describeMixRates(recipe).totalRateText).toBe('150 lb/ac');
  });

  it('summarizes a mix by its first product', () => {
    expect(
      [0, 1, 3].map(length =>
        formatProductSummary(Array.from({ length }, () => buildProduct())),
      ),
    ).toEqual(['Water only', 'Azoxy 2SC', 'Azoxy 2SC + 2']);
  });
});

describe('findExcessiveRates', () => {
  it.each<[number, RateUnit, number, RateUnit, number[]]>([
    [12, 'gal/ac', 12, 'fl oz/ac', [128]],
    [1, 'qt/ac', 1, 'pt/ac', []],
    [33, 'fl oz/ac', 1, 'pt/ac', [2.0625]],
    [1, 'gal/ac', 1, 'oz/ac', [133.44]],
    [1, '% v/v', 1, 'qt/100 gal', [4]],
    [1, 'qt/ac', 1, 'qt/100 gal', [20]],
    [1, 'qt/100 gal', 1, 'qt/ac', []],
  ])(
    'compares %d %s with a default of %d %s at 5 gal/ac',
    (rate, rateUnit, defaultRate, defaultUnit, ratios) => {
      const product = buildRatedProduct(defaultRate, defaultUnit);
      const recipe = buildTotalSprayRecipe(5, [{ ...product, rate, rateUnit }]);
      expect(
        findExcessiveRates(recipe, [product]).map(({ ratio }) => ratio),
      ).toEqual(ratios);
    },
  );

  it('names the product and both rates', () => {
    const product = buildRatedProduct(12, 'fl oz/ac');
    expect(
      findExcessiveRates(buildMixRecipe([{ ...product, rateUnit: 'gal/ac' }]), [
        product,
      ]),
    ).toMatchObject([
      { message: 'Azoxy 2SC at 12 gal/ac is 128 times its usual 12 fl oz/ac.' },
    ]);
  });
});
