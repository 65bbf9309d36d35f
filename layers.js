/** The folders of `src/`, from the top down. A folder may import only from the rows below its own. */
module.exports = [
  ['shell', 'native'],
  ['home', 'settings', 'recovery'],
  ['present', 'search', 'setup'],
  ['round'],
  ['admission', 'backup', 'list-import'],
  ['handover', 'merge', 'templates'],
  ['backup-file', 'documents', 'finding'],
  ['follow-ups', 'notes', 'results'],
  ['areas', 'earlier-versions', 'lock'],
  ['patients'],
  ['autosave', 'preferences', 'secrets', 'tables'],
  ['db', 'time', 'ui'],
  ['i18n'],
  ['ports'],
  ['text'],
];
