import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {parseOrRefuse, Refusal} from './refusal';

const DEFAULT_PORT = 5173;

const USAGE = `Usage: violin-intonation web [--port N]

Builds the app and serves it to a browser on this computer, until Ctrl+C.

  --port N    the port (default ${DEFAULT_PORT}); a browser keeps one history for each
  -h, --help  this text`;

/** Builds the app into a temporary folder and serves it on loopback. Port 0 takes any free one. */
export async function startServer(port: number) {
  const {build, preview} = await import('vite');
  const outDir = mkdtempSync(join(tmpdir(), 'violin-intonation-'));
  process.once('exit', () => rmSync(outDir, {recursive: true, force: true}));
  const config = {
    configFile: join(__dirname, '../web/vite.config.mts'),
    logLevel: 'warn',
    build: {outDir},
  } as const;

  await build(config);
  // A browser keeps its data by port, so moving to a free one would hide the player's history.
  const server = await preview({
    ...config,
    preview: {host: '127.0.0.1', port, strictPort: true},
  }).catch((error: Error) => {
    throw new Refusal(`${error.message}; choose another port with --port`);
  });
  return {address: String(server.resolvedUrls?.local[0]), close: () => server.close()};
}

export async function serve(args: string[]): Promise<void> {
  const {values} = parseOrRefuse({
    args,
    options: {
      port: {type: 'string', default: String(DEFAULT_PORT)},
      help: {type: 'boolean', short: 'h'},
    },
  });
  if (values.help) {
    return console.log(USAGE);
  }
  const port = Number(values.port);
  if (!/^\d+$/.test(values.port) || port > 65535) {
    throw new Refusal(`--port takes a whole number up to 65535, not '${values.port}'`);
  }
  const {address} = await startServer(port);
  process.once('SIGINT', () => process.exit());
  console.log(`Violin Intonation: ${address}`);
}
