/** A phone holds the whole app already. */
export async function keepAppOffline() {}
