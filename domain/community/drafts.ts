/** Appends `prefill` to `draft` as a new paragraph, unless `draft` already contains it. */
export function appendPrefill(draft: string, prefill: string): string {
  if (draft.includes(prefill.trim())) return draft;
  return draft.trim() === '' ? prefill : `${draft.trimEnd()}\n\n${prefill}`;
}
