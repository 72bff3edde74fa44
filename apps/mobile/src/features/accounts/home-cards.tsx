import { isLowBalance, type AccountKind, type Persona } from '@city/domain';
import type { HomeCards } from '../dashboard/index.ts';
import { PointsRow } from '../rewards/index.ts';
import { BalanceTiles } from './balances.tsx';
import { LinkPrompt, LinkRows } from './link-prompts.tsx';
import { LoadAlert } from './load-alert.tsx';

/** The accounts that each persona is prompted to link. */
const PROMPTED: Record<Persona, AccountKind[]> = {
  driver: ['toll', 'fareCard'],
  rider: ['fareCard'],
  permit: ['fareCard', 'toll'],
};

export const accountCards: HomeCards = (home, { persona }) => {
  const { accounts, openLoads, rewardPoints } = home;
  const isShort = accounts.some(
    (account) => isLowBalance(account) && !openLoads.some(({ kind }) => kind === account.kind),
  );
  const unlinked = PROMPTED[persona].filter(
    (kind) => !accounts.some((account) => account.kind === kind),
  );
  const prompts =
    persona === 'rider' ? (
      unlinked.map((kind) => <LinkPrompt key={kind} kind={kind} />)
    ) : (
      <LinkRows kinds={unlinked} />
    );
  const loads = openLoads.map((load) => <LoadAlert key={load.id} load={load} />);
  const balances = accounts.length > 0 && <BalanceTiles shown={home} />;
  const points = rewardPoints > 0 && <PointsRow points={rewardPoints} />;

  return [
    { key: 'loads', place: 'attention', content: loads },
    { key: 'balances', place: isShort ? 'attention' : 'rider', content: balances },
    { key: 'points', place: 'rider', content: points },
    { key: 'link', place: 'rider', content: prompts },
  ];
};
