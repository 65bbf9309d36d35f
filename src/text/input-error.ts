export type InputProblem =
  | 'required'
  | 'tooLong'
  | 'notADate'
  | 'inTheFuture'
  | 'beforeBirth'
  | 'beforeAdmission'
  | 'notAnAge'
  | 'ageDisagrees'
  | 'mrnTaken'
  | 'areaNameTaken'
  | 'changedSince';

/** Refused input, named by field and cause so that a form can put the message beside it. Holds no typed text. */
export class InputError extends Error {
  constructor(readonly problems: Partial<Record<string, InputProblem>>) {
    super(`Refused input: ${JSON.stringify(problems)}`);
  }
}
