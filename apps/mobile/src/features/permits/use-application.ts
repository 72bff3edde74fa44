import type { Permit, PermitOffer, StoredFile } from '@city/contract';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useLinkParam } from '../../ui/index.ts';
import { useUploads } from '../files/index.ts';
import { useVehicleChoice } from '../vehicles/index.ts';
import { useZoneQuery } from '../zones/index.ts';
import { useAutosave } from './use-autosave.ts';

/** The form's answers, which start from the draft and are saved to it as they change. */
export function useApplication(draft: Permit | null, offers: PermitOffer[]) {
  const offerOf = (wanted?: string) =>
    offers.find(({ type, isEligible }) => isEligible && type === wanted);
  const [id] = useState(() => draft?.id ?? randomUUID());
  const [type, setType] = useLinkParam('type');
  const [zoneId, setZoneId] = useState(draft?.zone?.id ?? null);
  const [documents, setDocuments] = useState(draft?.documents ?? []);
  const vehicleChoice = useVehicleChoice(draft?.vehicleId);
  const zone = useZoneQuery(zoneId ? { params: { id: zoneId } } : skipToken).currentData;
  const uploads = useUploads((file) => setDocuments((others) => [...others, file]));

  const offer = offerOf(type) ?? offerOf(draft?.type);
  const vehicleId = vehicleChoice.vehicle?.id ?? null;
  const documentIds = documents.map((document) => document.id);
  const autosave = useAutosave(
    id,
    offer && vehicleChoice.query.data && { type: offer.type, vehicleId, zoneId, documentIds },
  );

  function findMissing() {
    if (!offer) return 'type';
    if (!vehicleId) return 'vehicle';
    if (!zoneId) return 'zone';
    if (uploads.pending.length > 0) return 'uploads';
    return documents.length === 0 ? 'documents' : undefined;
  }

  return {
    id,
    offer,
    setType,
    vehicleChoice,
    zone,
    setZoneId,
    documents,
    uploads,
    removeDocument: (file: StoredFile) =>
      setDocuments((all) => all.filter((other) => other !== file)),
    autosave,
    missing: findMissing(),
  } as const;
}

export type Application = ReturnType<typeof useApplication>;
