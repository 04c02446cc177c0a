/** A problem that the person at the terminal can mend. It is printed as its message alone, with no stack. */
export class Failure extends Error {}
