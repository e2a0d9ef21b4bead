/** Between the records of a segment. They have no line break of their own, and with these they are the inside of an array. */
export const SEPARATOR = ',\n';
