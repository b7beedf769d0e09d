/** One line of at most `length` characters and an ellipsis, never ending in half an emoji. */
export function clip(text: string, length: number): string {
  const line = text.replace(/\s+/g, ' ').trim();
  return line.length <= length
    ? line
    : line.slice(0, length).replace(/[\ud800-\udbff]$/, '') + '…';
}
