import { memoize } from 'es-toolkit';
import { createAppServices } from '../services/createAppServices';

/**
 * One set of services per set of adapters. Android can destroy the activity, and with it the React
 * tree, while a recording keeps the process alive; the next mount must find the same services.
 */
export const getAppServices = memoize(createAppServices);
