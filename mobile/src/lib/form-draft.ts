/** The stored state of the report form or the action form. */
export interface FormDraft<Values = unknown> {
  hazardId: string;
  values: Values;
  /** True until the user leaves the form, so at launch it means that the app was killed. */
  isOpen: boolean;
}
