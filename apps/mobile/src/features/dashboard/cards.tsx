import type { Dashboard } from '@city/contract';
import {
  isConcession,
  isLowBalance,
  isRenewable,
  isSamePlate,
  needsRenewing,
  type Persona,
} from '@city/domain';
import { Fragment } from 'react';
import { serverNow } from '../../api/index.ts';
import { BalanceTiles, LinkPrompt, LinkRows, LoadAlert } from '../accounts/index.ts';
import { ExpiryAlert, RenewalAlert } from '../licence/index.ts';
import { ParkPrompt, SessionCard } from '../parking/index.ts';
import { PurchaseAlert } from '../payments/index.ts';
import { NoPermits, PermitCard } from '../permits/index.ts';
import { UnsentAlert } from '../reports/index.ts';
import { PointsRow } from '../rewards/index.ts';
import { BookingCard, RegistrationAlert } from '../vehicle-tests/index.ts';
import { NoVehicles } from '../vehicles/index.ts';
import { arrange, LAYOUTS, type HomeCard } from './arrange.ts';

export function Cards({ dashboard, persona }: { dashboard: Dashboard; persona: Persona }) {
  const cards = [paymentCards, parkingCards, permitCards, drivingCards, accountCards].flatMap(
    (cardsOf) => cardsOf(dashboard, persona),
  );
  cards.push({ key: 'reports', place: 'attention', content: <UnsentAlert /> });
  return arrange(cards, persona).map(({ key, content }) => (
    <Fragment key={key}>{content}</Fragment>
  ));
}

function paymentCards({ openPurchases }: Dashboard): HomeCard[] {
  const content = openPurchases.map((purchase) => (
    <PurchaseAlert key={purchase.id} purchase={purchase} />
  ));
  return [{ key: 'purchases', place: 'payment', content }];
}

/** Someone whose every vehicle parks free in every zone is not prompted to pay. */
const neverPays = ({ vehicles, permits }: Dashboard) =>
  vehicles.every((vehicle) =>
    permits.some(
      ({ type, status, plate }) =>
        status === 'active' && isConcession(type) && plate && isSamePlate(plate, vehicle.plate),
    ),
  );

function parkingCards(dashboard: Dashboard, persona: Persona): HomeCard[] {
  const { activeSessions, openPurchases, vehicles } = dashboard;
  const isPaying = openPurchases.some(
    ({ stage, item }) => stage === 'waiting' && item.product === 'parking',
  );
  const prompt =
    vehicles.length > 0
      ? !neverPays(dashboard) && <ParkPrompt />
      : persona !== 'rider' && <NoVehicles />;
  const sessions = activeSessions.map((session) => (
    <SessionCard key={session.id} session={session} />
  ));
  return [
    { key: 'sessions', place: 'running', content: sessions },
    { key: 'park', place: 'parking', content: sessions.length === 0 && !isPaying && prompt },
  ];
}

function permitCards({ permits }: Dashboard, persona: Persona): HomeCard[] {
  if (permits.length === 0)
    return [{ key: 'apply', place: 'permits', content: persona === 'permit' && <NoPermits /> }];
  return permits.map((permit) => ({
    key: permit.id,
    place: isRenewable(permit, serverNow()) ? 'attention' : 'permits',
    content: <PermitCard permit={permit} />,
  }));
}

function drivingCards({
  licenceExpiry,
  openRenewalId,
  comingTests,
  vehicles,
}: Dashboard): HomeCard[] {
  const expiry = licenceExpiry && needsRenewing(licenceExpiry, serverNow()) && (
    <ExpiryAlert expiry={licenceExpiry} />
  );
  const licence = openRenewalId ? <RenewalAlert id={openRenewalId} /> : expiry;
  const tests = comingTests.map((booking) => <BookingCard key={booking.id} booking={booking} />);
  const registrations = vehicles
    .filter(({ id }) => !comingTests.some(({ vehicleId }) => vehicleId === id))
    .map((vehicle) => <RegistrationAlert key={vehicle.id} vehicle={vehicle} />);
  return [
    { key: 'licence', place: 'attention', content: licence },
    { key: 'tests', place: 'attention', content: tests },
    { key: 'registrations', place: 'attention', content: registrations },
  ];
}

function accountCards(
  { accounts, openLoads, rewardPoints }: Dashboard,
  persona: Persona,
): HomeCard[] {
  const isShort = accounts.some(
    (account) => isLowBalance(account) && !openLoads.some(({ kind }) => kind === account.kind),
  );
  const unlinked = LAYOUTS[persona].accounts.filter(
    (kind) => !accounts.some((account) => account.kind === kind),
  );
  const prompts =
    persona === 'rider' ? (
      unlinked.map((kind) => <LinkPrompt key={kind} kind={kind} />)
    ) : (
      <LinkRows kinds={unlinked} />
    );
  const loads = openLoads.map((load) => <LoadAlert key={load.id} load={load} />);
  const balances = accounts.length > 0 && <BalanceTiles accounts={accounts} />;
  const points = rewardPoints > 0 && <PointsRow points={rewardPoints} />;
  return [
    { key: 'loads', place: 'attention', content: loads },
    { key: 'balances', place: isShort ? 'attention' : 'accounts', content: balances },
    { key: 'points', place: 'accounts', content: points },
    { key: 'link', place: 'accounts', content: prompts },
  ];
}
