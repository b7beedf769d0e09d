export type Stop = () => void;

/** Starts listening and returns the way to stop. */
export type Watch<Value = void> = (listener: (value: Value) => void) => Stop;
