/** server/src when the server runs from source, server/dist when it is built. */
export const MODULE_DIRECTORY: string;
