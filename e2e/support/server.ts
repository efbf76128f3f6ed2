import {startServer} from '../../cli/serve';

/** Serves one build of the app to all the tests. */
export default async function serveApp() {
  const {address, close} = await startServer(0);
  process.env.APP_ADDRESS = address;
  return close;
}
