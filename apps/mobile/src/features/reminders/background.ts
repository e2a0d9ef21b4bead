export function registerReminderBackground(): void {}
