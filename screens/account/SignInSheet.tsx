import { useState, type ComponentType, type ReactElement } from 'react';
import { Sheet, type SheetProps } from '../../components/sheets/Sheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectUser } from '../../store/member/memberSelectors';
import { resumePendingAction } from '../../store/session/sessionThunks';
import { dismissSignInPrompt, selectSignInPrompt } from '../../store/session/signInPromptSlice';
import { LoginForm } from './signIn/LoginForm';
import { PasswordResetForm } from './signIn/PasswordResetForm';
import { RegistrationForm } from './signIn/RegistrationForm';
import { ResetRequestForm } from './signIn/ResetRequestForm';
import type { StepName, StepProps } from './signIn/steps';

const FIRST_STEP: { name: StepName; email?: string } = { name: 'login' };

const STEP_FORMS: Record<StepName, ComponentType<StepProps>> = {
  login: LoginForm,
  registration: RegistrationForm,
  resetRequest: ResetRequestForm,
  passwordReset: PasswordResetForm,
};

const ACCOUNT_BENEFIT = 'Keep favorites and tickets on any phone.';

function getHeading(
  stepName: StepName,
  promptTitle: string,
  email: string,
): Pick<SheetProps, 'title' | 'subtitle'> {
  switch (stepName) {
    case 'login':
      return { title: promptTitle, subtitle: ACCOUNT_BENEFIT };
    case 'registration':
      return { title: 'Create your account', subtitle: ACCOUNT_BENEFIT };
    case 'resetRequest':
      return {
        title: 'Forgot your password?',
        subtitle: 'We’ll e-mail you a code to set a new one.',
      };
    case 'passwordReset':
      return {
        title: 'Check your e-mail',
        subtitle: `If ${email} has an account, a code is on its way.`,
      };
  }
}

/** A password lives only in its step's form, which unmounts when the sheet is hidden. */
export function SignInSheet(): ReactElement {
  const dispatch = useAppDispatch();
  const { isOpen, title } = useAppSelector(selectSignInPrompt);
  const memberEmail = useAppSelector(state => selectUser(state)?.email);
  const [step, setStep] = useState(FIRST_STEP);
  const email = step.email ?? memberEmail ?? '';
  const StepForm = STEP_FORMS[step.name];

  return (
    <Sheet
      {...getHeading(step.name, title, email)}
      isVisible={isOpen}
      onClose={() => {
        // A tap on the backdrop while the sheet closes must not discard the pending action.
        if (isOpen) {
          dispatch(dismissSignInPrompt());
        }
      }}
      onHidden={() => {
        setStep(FIRST_STEP);
        dispatch(resumePendingAction());
      }}
    >
      <StepForm
        email={email}
        onChangeStep={(name, typedEmail) => setStep({ name, email: typedEmail })}
      />
    </Sheet>
  );
}
