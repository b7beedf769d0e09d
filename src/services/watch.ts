export type Stop = () => void;

/** Starts listening and returns the way to stop. */
export type Watch<Value = void> = (listener: (value: Value) => void) => Stop;

/** Something small that the phone owns and announces changes to. */
export interface Watchable<State> {
  read(): Promise<State>;
  onChange: Watch;
}

/** A long list that the phone owns. */
export interface ListSource<Item> {
  /** Changes whenever the list may have, so that an unchanged one is not read again. */
  revision(): Promise<number>;
  read(): Promise<Item[]>;
}
