export function systemLanguageTags(): string[] {
  return [...navigator.languages];
}
