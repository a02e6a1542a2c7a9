/** One defect of the catalogue, located by entry and field. */
export interface Problem {
  section: string;
  entryId: string;
  field: string;
  message: string;
}

export function formatProblem({ section, entryId, field, message }: Problem): string {
  return `${section} "${entryId}", field ${field}: ${message}`;
}
