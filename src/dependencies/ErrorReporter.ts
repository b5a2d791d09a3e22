export interface ErrorReporter {
  /** Records an error that the learner cannot act on. It needs no `this`, so it can be passed to `catch`. */
  captureError: (error: unknown) => void;
}
