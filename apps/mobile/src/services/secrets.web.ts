// A browser has no keychain, so the site's own storage is the safest place there is.
export { disk as secrets } from './disk';
