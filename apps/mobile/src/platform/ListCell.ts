/** What holds a row of a FlashList. On phones that is the list's own view. */
export const ListCell = undefined;
