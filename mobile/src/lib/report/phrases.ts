/** Adds `phrase` as a new sentence, so that text the user has typed is never replaced. */
export function appendPhrase(description: string, phrase: string): string {
  const text = description.trimEnd();
  if (text === "") return phrase;
  return /[.!?।]$/.test(text) ? `${text} ${phrase}` : `${text}. ${phrase}`;
}

export function removePhrase(description: string, phrase: string): string {
  return description.replace(` ${phrase}`, "").replace(phrase, "").trimStart();
}
