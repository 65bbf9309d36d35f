/** Undoes iOS's Smart Punctuation, which acts on a passphrase that is shown and not on one that is hidden. */
export function plainPunctuation(passphrase: string): string {
  return passphrase
    .replace(/[‘’‚‹›]/g, "'")
    .replace(/[“”„«»]/g, '"')
    .replaceAll('—', '--')
    .replaceAll('–', '-')
    .replaceAll('…', '...');
}
