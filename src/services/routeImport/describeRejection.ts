import { strings } from '../../i18n';
import type { RouteRejection } from '../../types/routeImport';

/** The two lines that tell the user why no route was created. */
export function describeRejection(rejection: RouteRejection): { title: string; cause: string } {
  const { readFailed, saveFailed, causes } = strings.routes.rejection;
  if (rejection.cause === 'damaged') {
    return { title: readFailed, cause: causes.damaged(rejection.lineNumber) };
  }
  const title = rejection.cause === 'saveFailed' ? saveFailed : readFailed;
  return { title, cause: causes[rejection.cause] };
}
