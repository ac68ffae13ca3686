import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

type DatabaseProxy = {
  databaseUrl: string;
  /** A test replaces this. A connection is cut when it returns true for the bytes that a client sent. */
  shouldDisconnect: (bytes: Buffer) => boolean;
  disconnectAll(): void;
  close(): void;
};

/** Starts a loopback TCP proxy to the test database at `targetUrl`. */
export async function startDatabaseProxy(
  targetUrl: string,
): Promise<DatabaseProxy> {
  const target = new URL(targetUrl);
  const clients = new Set<Socket>();

  const server = createServer({ noDelay: true }, client => {
    const upstream = connect({
      host: target.hostname,
      port: Number(target.port || 5432),
      noDelay: true,
    });
    clients.add(client);
    client.on("data", bytes => {
      // The bytes still reach PostgreSQL, so only the response is lost.
      upstream.write(bytes);
      if (proxy.shouldDisconnect(bytes)) client.destroy();
    });
    client.on("close", () => {
      clients.delete(client);
      upstream.unpipe(client).resume().end();
    });
    client.on("error", () => upstream.destroy());
    upstream.on("error", () => client.destroy()).pipe(client);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");

  const proxyUrl = new URL(targetUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  const proxy: DatabaseProxy = {
    databaseUrl: proxyUrl.href,
    shouldDisconnect: () => false,
    disconnectAll() {
      for (const client of clients) client.destroy();
    },
    close() {
      server.close();
      proxy.disconnectAll();
    },
  };
  return proxy;
}
