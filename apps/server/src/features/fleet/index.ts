export { driversMatching, lookUpDrivers } from './drivers.ts';
export { latestPosting, queuePosting, retryPosting, withdrawPosting, type PostingOwner } from './postings.ts';
export { knownDriver, readingOf } from './refresh.ts';
export { fleetFeature } from './routes.ts';
