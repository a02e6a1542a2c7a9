import { applyActions } from '@/domain/actions/applyAction';
import { listRequiredDates, listRequiredYears } from '@/domain/actions/documentLoading';

const documentsByGuard = new WeakMap();

function mapDocuments(documents, mapDocument) {
  return Object.fromEntries(
    Object.entries(documents).map(([id, document]) => [id, mapDocument(document, id)]),
  );
}

/** Replaces each document outside `declaredIds` with a proxy that throws when any of its fields is read. */
function guardDocuments(documents, declaredIds, actions) {
  return mapDocuments(documents, (document, id) => {
    if (declaredIds.includes(id)) return document;
    const guard = new Proxy(document, {
      get() {
        throw new Error(`Document ${id} is read but not declared by: ${actions.map(({ type }) => type)}`);
      },
    });
    documentsByGuard.set(guard, document);
    return guard;
  });
}

function unwrapDocuments(documents) {
  return mapDocuments(documents, (document) => documentsByGuard.get(document) ?? document);
}

/** Like `applyActions`, but throws on reading a stored day or progress year that the server would not load. */
export function applyWithDeclaredReads(member, actions, environment, applyEachAction) {
  if (!member) return applyActions(null, actions, environment, applyEachAction);
  const dates = listRequiredDates(member.summary, actions, environment.catalog.version);
  const guardedMember = {
    ...member,
    days: guardDocuments(member.days, dates, actions),
    progress: guardDocuments(member.progress, listRequiredYears(actions), actions),
  };
  const result = applyActions(guardedMember, actions, environment, applyEachAction);
  const { summary, days, progress } = result.member;
  return { ...result, member: { summary, days: unwrapDocuments(days), progress: unwrapDocuments(progress) } };
}
