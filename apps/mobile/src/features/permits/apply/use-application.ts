import type { OutputOf, Permit, StoredFile, ZoneSummary } from '@city/contract';
import { isConcession, isSamePlate, permitDocuments, whyNeedless } from '@city/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useLinkParam } from '../../../ui/index.ts';
import { useHome } from '../../dashboard/index.ts';
import { useUploads } from '../../files/index.ts';
import { useVehicleChoice } from '../../vehicles/index.ts';
import { useZonesQuery } from '../../zones/index.ts';
import { useAutosave } from './use-autosave.ts';

export type ApplicantFacts = OutputOf<'GET /v1/permits/offers'>;

/** The form's answers, which start from the draft and are saved to it as they change. */
export function useApplication(
  draft: Permit | null,
  { offers, ownPlates, usualZone }: ApplicantFacts,
) {
  const offerOf = (wanted?: string) =>
    offers.find(({ type, isEligible }) => isEligible && type === wanted);
  const [id] = useState(() => draft?.id ?? randomUUID());
  const [type, setType] = useLinkParam('type');
  // The zone itself and not its id, so that none can be saved that is not on screen.
  const [chosenZone, setChosenZone] = useState<ZoneSummary | null | undefined>(draft?.zone);
  const [documents, setDocuments] = useState(draft?.documents ?? []);
  const vehicleChoice = useVehicleChoice(draft?.vehicleId);
  const zones = useZonesQuery(undefined, { refetchOnMountOrArgChange: false }).data;
  const uploads = useUploads((file) => setDocuments((others) => [...others, file]));
  const held = (useHome()?.permits ?? [])
    .filter((permit) => permit.id !== id && !permit.extendedTo)
    .map((permit) => ({
      type: permit.type,
      vehicleId: permit.vehicleId,
      zoneId: permit.zone?.id ?? null,
    }));

  const offer = offerOf(type) ?? offerOf(draft?.type);
  const { vehicle } = vehicleChoice;
  const zone = chosenZone ?? (offer && isConcession(offer.type) ? usualZone : null);
  const scope = offer && {
    type: offer.type,
    vehicleId: vehicle?.id ?? null,
    zoneId: zone?.id ?? null,
  };
  const ownsVehicle = vehicle && ownPlates.some((plate) => isSamePlate(plate, vehicle.plate));
  const documentsNeeded = offer ? permitDocuments(offer.type, ownsVehicle) : [];
  const documentIds = documents.map((document) => document.id);
  const autosave = useAutosave(id, scope && vehicleChoice.query.data && { ...scope, documentIds });

  function findMissing() {
    if (!offer) return 'type';
    if (!vehicle) return 'vehicle';
    if (!zone) return 'zone';
    if (uploads.pending.length > 0) return 'uploads';
    return documents.length === 0 && documentsNeeded.length > 0 ? 'documents' : undefined;
  }

  return {
    id,
    offer,
    scope,
    setType,
    vehicleChoice,
    zone: zone ?? undefined,
    chooseZone: (zoneId: string) => setChosenZone(zones?.find((each) => each.id === zoneId)),
    documents,
    documentsNeeded,
    uploads,
    removeDocument: (file: StoredFile) =>
      setDocuments((all) => all.filter((other) => other !== file)),
    autosave,
    missing: findMissing(),
    /** Known before the user gathers any document. The server has the last word. */
    needless: scope && !draft?.renewalStartsOn ? whyNeedless(scope, held) : undefined,
  } as const;
}

export type Application = ReturnType<typeof useApplication>;
