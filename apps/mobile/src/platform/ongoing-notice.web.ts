// A browser shows the running timer in the tab's title instead.
export async function showOngoingNotice(): Promise<void> {}

export async function hideOngoingNotice(): Promise<void> {}
