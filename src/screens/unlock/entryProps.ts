/** What the PIN pad, the password field and the pattern grid have in common. */
export interface EntryProps {
  submitLabel: string;
  disabled: boolean;
  onSubmit(entry: string): void;
}
