import {
  formatNumber,
  formatRate,
  joinDetails,
  type Product,
} from '@swathline/domain';
import { capitalize } from 'es-toolkit';
import {
  normalizeSearchText,
  splitSearchWords,
} from '../../repositories/searchKeys';

/** "12 fl oz/ac · Liquid · 9.1 lb/gal" */
export function describeProduct({
  rate,
  rateUnit,
  form,
  density,
}: Product): string {
  return joinDetails([
    formatRate(rate, rateUnit),
    capitalize(form),
    density && `${formatNumber(density, 3, 0)} lb/gal`,
  ]);
}

/** "EPA 100-1098 · REI 4 h" */
export function describeProductLabel({
  epaRegistrationNo,
  reiHours,
}: Product): string {
  return joinDetails([
    epaRegistrationNo && `EPA ${epaRegistrationNo}`,
    reiHours === null ? 'REI not set' : `REI ${formatNumber(reiHours, 2, 0)} h`,
  ]);
}

/** The products whose name or EPA number holds every word of `searchText`. */
export function filterProducts(
  products: readonly Product[],
  searchText: string,
): Product[] {
  const words = splitSearchWords(searchText);
  return products.filter(({ name, epaRegistrationNo }) => {
    const text = normalizeSearchText(`${name} ${epaRegistrationNo}`);
    return words.every(word => text.includes(word));
  });
}
