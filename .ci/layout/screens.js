/**
 * The screens of each sample: a route, any testIDs to tap there, and last one that shows when the screen is ready.
 * AREA and PATIENT stand for the sample's first.
 */
module.exports = {
  demo: [
    ['/', 'area-row'],
    ['/follow-ups', 'follow-up'],
    ['/search', 'global-search'],
    ['/area/AREA', 'patient-row'],
    ['/area/AREA/patient/PATIENT', 'results-table'],
    ['/area/AREA', 'list-detail', 'row-detail'],
    ['/', 'all-patients', 'patient-row'],
    ['/patient/PATIENT', 'results-add', 'results-text'],
    ['/area/AREA/pre-round', 'pre-round-next'],
    ['/area/AREA/handover', 'handover-name'],
    ['/area/AREA/present', 'slide'],
    ['/area/AREA/import', 'list-import-text'],
    ['/patient/PATIENT', 'note-new', 'note-body'],
    ['/patient/PATIENT/export', 'template-preview'],
    ['/backup', 'backup-full'],
    ['/backup/share', 'share-make'],
    ['/backup/import', 'import-pick'],
    // A sheet stays open, so it comes last.
    ['/patient/PATIENT', 'follow-up-new', 'follow-up-text'],
  ],
  usual: [['/area/AREA/patient/PATIENT', 'field-problems']],
};
