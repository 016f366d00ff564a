export { buildWebApp as default } from '../../dev/web/expo';
