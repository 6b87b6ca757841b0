import { startPostgres } from './postgres.js';

/**
 * Gives Vitest's "postgres" project a database server of its own.
 * @param {import('vitest/node').TestProject} project
 */
export default async function setup(project) {
  const postgres = await startPostgres();
  project.config.env = { ...project.config.env, TEST_POSTGRES_URL: postgres.url };
  return () => postgres.stop();
}
