/** Sends bytes to the card and gives its answer, both in hexadecimal. It rejects once the card is gone. */
export type Transceive = (command: string) => Promise<string>;

export interface Nfc {
  /** Says whether NFC is there and switched on: at first, and at each change until it is stopped. */
  watch: (watcher: (isOn: boolean) => void) => () => void;
  /** Waits for a card. Undefined when the scan is closed first, by us, the user or the system. */
  connect: (prompt: string) => Promise<Transceive | undefined>;
  /** Ends the scan, and never rejects. */
  close: () => Promise<void>;
}
