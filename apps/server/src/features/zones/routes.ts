import type { Context } from '../../platform/context.ts';
import { revisedJson } from '../../platform/http/raw-replies.ts';
import type { Routes } from '../../platform/http/routes.ts';
import { assignTariff, retireZone, setOwnRate } from './edit-zones.ts';
import { removeException, saveException } from './exceptions/edit-exceptions.ts';
import {
  listComingExceptions,
  listExceptions,
  listSpecialHours,
} from './exceptions/read-exceptions.ts';
import { exceptionImport, tariffImport, zoneImport } from './imports.ts';
import { printSign } from './print-sign.ts';
import { listZones, readRevisions, readZone } from './read-zones.ts';
import { callOffVersion, saveVersion } from './tariffs/edit-versions.ts';
import { listVersions } from './tariffs/versions.ts';

export function routes(context: Context): Partial<Routes> {
  const { db, clock } = context;
  const zonesAt = revisedJson(() => listZones(db, clock.now()));
  const specialHoursAt = revisedJson(() => listSpecialHours(db, clock.now()));
  const tariffsAt = revisedJson(async () => ({
    versions: await listVersions(db),
    exceptions: await listComingExceptions(db, clock.now()),
  }));
  const revisions = () => readRevisions(db, clock.now());

  return {
    'GET /v1/zones': async () => zonesAt((await revisions()).zones),
    'GET /v1/zones/:id': ({ params }) => readZone(db, params.id, clock.now()),
    'GET /v1/tariffs': async () => tariffsAt((await revisions()).tariffs),
    'GET /v1/tariff-exceptions': async () =>
      specialHoursAt(Object.values(await revisions()).join('.')),

    'POST /v1/staff/zones/import': (request) => zoneImport.upload(context, request),
    'GET /v1/staff/zones/:id/sign': ({ params }) => printSign(context, params.id),
    'PUT /v1/staff/zones/:id/tariff': (request) => setOwnRate(context, request),
    'DELETE /v1/staff/zones/:id': (request) => retireZone(context, request),

    'POST /v1/staff/tariffs/import': (request) => tariffImport.upload(context, request),
    'PUT /v1/staff/tariffs/:id/versions/:firstDay': (request) => saveVersion(context, request),
    'DELETE /v1/staff/tariffs/:id/versions/:firstDay': (request) =>
      callOffVersion(context, request),
    'POST /v1/staff/tariffs/:id/zones': (request) => assignTariff(context, request),

    'GET /v1/staff/tariff-exceptions': () => listExceptions(db),
    'POST /v1/staff/tariff-exceptions/import': (request) =>
      exceptionImport.upload(context, request),
    'PUT /v1/staff/tariff-exceptions/:id': (request) => saveException(context, request),
    'DELETE /v1/staff/tariff-exceptions/:id': (request) => removeException(context, request),
  };
}
