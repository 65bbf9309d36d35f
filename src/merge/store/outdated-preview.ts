/** The notebook has changed since the preview, so the user's answers may not mean what they meant. */
export class OutdatedPreview extends Error {}
