/** A phone moves a screen reader's focus to each new screen by itself. */
export function useScreenFocus() {}
