import { COMMANDS, decodeFrame, encodeFrame, STATUS } from './chip-protocol.ts';

export interface ChipMemory {
  creditedFils: number;
  lastWriteNumber: number;
}

const BLANK: ChipMemory = { creditedFils: 0, lastWriteNumber: 0 };

/** Changes are staged until the commit, and lost when another session begins. It deduplicates nothing. */
export function createSimulatedCard(tagId: string, memory = BLANK) {
  let openSession: number | undefined;
  let staged = memory;

  return {
    memory: () => memory,
    transceive: async (command: string): Promise<string> => {
      const { code, session = 0, value } = decodeFrame(command);
      if (code === COMMANDS.authenticate) {
        [openSession, staged] = [session, memory];
        return encodeFrame(STATUS.ok, session, Number(tagId));
      }
      if (session !== openSession) return STATUS.refused;

      if (code === COMMANDS.credit)
        staged = { ...staged, creditedFils: staged.creditedFils + value };
      if (code === COMMANDS.writeNumber) staged = { ...staged, lastWriteNumber: value };
      if (code === COMMANDS.commit) memory = staged;
      return encodeFrame(STATUS.ok, session, memory.lastWriteNumber);
    },
  };
}

export type PullAway = 'beforeCommit' | 'afterCommit';

/** The card as a reader meets it when a hand takes it away too soon. */
export const pulledAway =
  (card: ReturnType<typeof createSimulatedCard>, when: PullAway) => async (command: string) => {
    if (!command.startsWith(COMMANDS.commit)) return card.transceive(command);
    if (when === 'afterCommit') await card.transceive(command);
    throw new Error('The card was pulled away');
  };
