export type StepName = 'login' | 'registration' | 'resetRequest' | 'passwordReset';

export interface StepProps {
  /** The address from the previous step, or that of the expired session. */
  email: string;
  onChangeStep: (stepName: StepName, email: string) => void;
}
