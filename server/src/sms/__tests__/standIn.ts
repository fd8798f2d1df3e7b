import { once } from 'node:events';
import { createServer } from 'node:http';

export const GATEWAY_PASSWORD = 'gateway-secret';

/** Answers `sendsms` as Kannel's guide says. Set `answer` to a status, 'queue', 'never' or 'hang up'. */
export async function startGateway() {
  const server = createServer((request, response) => {
    const query = Object.fromEntries(new URL(request.url, gateway.url).searchParams);
    gateway.tries.push(query);
    const { answer, barred } = gateway;
    if (answer === 'never') return;
    if (answer === 'hang up') return request.socket.destroy();
    if (answer === 'queue') return response.writeHead(202).end('3: Queued for later delivery');
    const allowed = query.password === GATEWAY_PASSWORD && query.to !== barred;
    const status = allowed ? answer : 403;
    if (status === 202) gateway.taken.push(query);
    response.writeHead(status, { location: '/elsewhere' }).end(request.url);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const gateway = {
    url: `http://127.0.0.1:${server.address().port}/cgi-bin/sendsms?username=shop&password=${GATEWAY_PASSWORD}`,
    answer: 202,
    barred: undefined,
    tries: [],
    taken: [],
    textsTo: (phone) => gateway.taken.filter(({ to }) => to === phone).map(({ text }) => text),
    codeFor: (phone) => /\d{6}/.exec(gateway.textsTo(phone).at(-1))[0],
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  return gateway;
}
