/** Resolves once Skia may be imported. On a phone it is part of the app. */
export const prepareGraphics = async (): Promise<void> => undefined;
