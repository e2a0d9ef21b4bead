/** Replaces a browser tab's title; null puts the usual one back. A phone has none. */
export function setWindowTitle(_title: string | null): void {}
