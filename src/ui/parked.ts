import { createContext, use } from 'react';

/** True around content that is kept mounted out of sight, because showing it is quicker than drawing it anew. */
export const ParkedContext = createContext(false);

/** A `testID` stands for something that the user can find, so parked content has none. */
export function useFindableId(testID: string | undefined): string | undefined {
  return testID && use(ParkedContext) ? undefined : testID;
}
