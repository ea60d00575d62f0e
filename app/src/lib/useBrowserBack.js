/** A phone's Back reaches a sheet through its Modal. */
export function useBrowserBack() {}
