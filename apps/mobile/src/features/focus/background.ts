export function registerFocusBackground(): void {}
