import { startDevServer } from './startDevServer.js';

const DEV_SERVER_PORT = 3000;

try {
  const { serverUrl } = await startDevServer({ port: DEV_SERVER_PORT, databaseName: 'tinless_dev' });
  console.log(`Entitlement server with fake purchases: ${serverUrl}`);
} catch (error) {
  console.error(`${error.message} The preview works without the server.`);
  process.exitCode = 1;
}
