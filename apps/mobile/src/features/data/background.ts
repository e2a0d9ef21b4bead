export function registerExportBackground(): void {}
