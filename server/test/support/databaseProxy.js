import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import pg from "pg";

/** A loopback TCP proxy to `databaseUrl` that simulates a network outage. It closes after `t`. */
export async function startDatabaseProxy(t, databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let isAvailable = true;

  const proxy = createServer({ noDelay: true }, (socket) => {
    if (!isAvailable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect({ ...target, noDelay: true }), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  function startOutage() {
    isAvailable = false;
    for (const socket of sockets) socket.destroy();
  }

  function endOutage() {
    isAvailable = true;
  }

  t.after(() => {
    startOutage();
    proxy.close();
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxy.address().port}`;
  proxyUrl.searchParams.delete("host");
  return { endOutage, startOutage, url: proxyUrl.href };
}
