/** A browser has no background tasks: it collects alerts while the page is open. */
export const setBackgroundSync = async (_on: boolean): Promise<void> => {};
