import { fileURLToPath } from 'node:url';
import { buildApp } from './app';
import { openDatabase } from './database/database';
import { readSettings, StartupError } from './settings';

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const { HOST: host, PORT: port } = settings;
  const app = await buildApp(
    { db: await openDatabase(settings), now: Date.now, settings, env: process.env },
    { webRoot: fileURLToPath(new URL('../web', import.meta.url)) },
  );
  const address = await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new StartupError(`Port ${port} is in use. Stop what uses it, or set PORT to another.`);
  });
  console.log(`Focus Timer Habit is running at ${address}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
}

serve().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
