/** Pages that are not ours: the UAE PASS sign-in and the bank's pay page. */
export interface ExternalPages {
  /** Where the server sends such a page when it is finished. */
  returnUrl: string;
  /** Whether such a page can still know whoever used it last. */
  keepsCookies: boolean;
  /** Call it during the tap, before any `await`. A browser blocks a window opened later. */
  reserve(): {
    /** Resolves when the page is gone, after any return has been announced. Rejects if it cannot open. */
    show(url: string): Promise<void>;
    /** Gives up a page that was never shown. */
    discard(): void;
  };
  /** A return can come after its page was reported gone, twice, or as the link that starts the app. */
  onReturn(listener: (url: string) => void): () => void;
}
