/**
 * Long work awaits this between its pieces, with how far it has come from 0 to 1. That lets the screen redraw, and
 * rejects once the user has cancelled, which unwinds the work like any other failure.
 */
export type ReportProgress = (fraction: number) => void | Promise<void>;
