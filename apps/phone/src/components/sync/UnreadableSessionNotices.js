export { default } from './SyncNotices.js'; // eslint-disable-line no-restricted-exports
