import formBody from '@fastify/formbody';
import fastify from 'fastify';
import { createAcquirer } from './acquirer/acquirer.ts';
import { createAvailability } from './availability.ts';
import { registerControlPage } from './control-page.ts';
import { createMail } from './mail.ts';
import { createFareCardIssuer } from './operators/fare-card-issuer.ts';
import { createTollOperator } from './operators/toll-operator.ts';
import { createPeople } from './people.ts';
import { createPermitOffice } from './permit-office.ts';
import { createPush } from './push.ts';
import { createRegistry } from './registry/registry.ts';
import { createStaffProvider } from './staff-provider/staff-provider.ts';
import type { StandIn, StandInContext } from './stand-in.ts';
import { createUaePass } from './uae-pass/uae-pass.ts';

interface Options extends StandInContext {
  listenHost: string;
  hostname: string;
  port: number;
}

export async function startStandIns({ listenHost, hostname, port, ...context }: Options) {
  const availability = createAvailability();
  const people = createPeople(context.store);
  const services = {
    uaePass: createUaePass(context, people),
    staffProvider: createStaffProvider(context),
    permitOffice: createPermitOffice(context),
    acquirer: createAcquirer(context),
    registry: createRegistry(context, people),
    fareCardIssuer: createFareCardIssuer(context),
    tollOperator: createTollOperator(context),
    push: createPush(context),
    mail: createMail(context, availability),
  };
  const standIns: StandIn[] = Object.values(services);

  const http = fastify({ forceCloseConnections: true });
  await http.register(formBody);
  registerControlPage(http, context.clock, standIns, availability);
  for (const { path, routes, controls } of standIns) {
    await http.register(async (scope) => controls?.(scope), { prefix: `/control/${path}` });
    await http.register(
      async (scope) => routes(scope.addHook('onRequest', availability.gate(path))),
      { prefix: `/${path}` },
    );
  }

  const url = `http://${hostname}:${new URL(await http.listen({ host: listenHost, port })).port}`;
  const environment = Object.fromEntries(
    standIns.flatMap((standIn) => Object.entries(standIn.environment(`${url}/${standIn.path}`))),
  );
  return { ...services, people, availability, url, environment, stop: () => http.close() };
}
