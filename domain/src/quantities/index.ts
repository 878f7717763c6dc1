export * from './amount';
export * from './computeMixAmounts';
export * from './createMixRecipe';
export * from './describeMix';
export * from './findExcessiveRates';
export * from './formatMeasure';
export * from './isSameMix';
export * from './rateUnits';
