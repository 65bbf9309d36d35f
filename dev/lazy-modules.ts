// The dev server can split off only what lies under dev/, so it bundles these with the rest. A build still loads each
// when it is first needed.
import '@/backup/create/one-time-passphrase';
import '@/list-import/screen/Importer';
import 'hucre/xlsx';
