import type { JobPlan } from '@swathline/domain';
import type { SqlExecutor } from '../database/types';
import { findRowById } from './entityRepository';
import { normalizeSearchText, splitSearchWords } from './searchKeys';

export interface KnownCustomer {
  name: string;
  /** From the customer's latest job that has one; otherwise empty. */
  address: string;
}

async function findCustomerAddress(
  executor: SqlExecutor,
  customer: string,
): Promise<string> {
  const [row] = await executor.execute<{ address: string }>(
    `SELECT json_extract(data, '$.customerAddress') AS address FROM jobs
     WHERE customer = ? AND customer <> '' AND NOT deleted AND address <> ''
     ORDER BY date DESC LIMIT 1`,
    [customer],
  );
  return row?.address ?? '';
}

/** The customers of fields and jobs whose name contains every word of `searchText`, shortest name first. */
export async function searchKnownCustomers(
  executor: SqlExecutor,
  searchText: string,
  limit: number,
): Promise<KnownCustomer[]> {
  const words = splitSearchWords(searchText);
  const rows = await executor.execute<{ name: string }>(
    `SELECT customer AS name FROM (
       SELECT * FROM (SELECT DISTINCT customer FROM fields)
       UNION SELECT * FROM (SELECT DISTINCT customer FROM jobs)
     ) WHERE customer <> '' ORDER BY length(customer), customer`,
  );
  const customers: KnownCustomer[] = [];
  for (const { name } of rows) {
    if (customers.length === limit) {
      break;
    }
    const text = normalizeSearchText(name);
    if (words.every(word => text.includes(word))) {
      customers.push({
        name,
        address: await findCustomerAddress(executor, name),
      });
    }
  }
  return customers;
}

/** Crops rotate, so the crop comes only from a job on this field in the year of `date`. */
export async function findKnownFieldValues(
  executor: SqlExecutor,
  fieldId: string,
  date: string,
): Promise<Pick<JobPlan, 'customer' | 'customerAddress' | 'crop'>> {
  const customer =
    (await findRowById(executor, 'field', fieldId))?.customer ?? '';
  const year = date.slice(0, 4);
  const [row] = await executor.execute<{ crop: string }>(
    `SELECT json_extract(data, '$.crop') AS crop FROM jobs
     WHERE customer = ? AND date BETWEEN ? AND ? AND NOT deleted AND instr(data, ?) AND crop <> ''
     ORDER BY date DESC LIMIT 1`,
    [customer, `${year}-01-01`, `${year}-12-31`, fieldId],
  );
  return {
    customer,
    customerAddress: await findCustomerAddress(executor, customer),
    crop: row?.crop ?? '',
  };
}
