import closeWithGrace from 'close-with-grace';
import { startDevServer } from './dev-server';

const server = await startDevServer();
if (server) {
  console.log(
    `API: ${server.url}, also on this computer's network address. Sign-in codes appear here.`,
  );
  closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    await server.close();
  });
}
