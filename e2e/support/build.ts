export { buildWeb as default } from '../../scripts/browser/expoExport';
