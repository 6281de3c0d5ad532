import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import styled from 'styled-components/native';
import type { z } from 'zod';
import { FilledButton } from '../../components/controls/buttons';
import { OptionChips } from '../../components/controls/Chip';
import { createOptions } from '../../components/controls/choices';
import { Field } from '../../components/inputs/Field';
import { FormTextField } from '../../components/inputs/TextField';
import { BottomBar } from '../../components/layout/BottomBar';
import { FormContent } from '../../components/layout/FormContent';
import { FormScrollView } from '../../components/layout/FormScrollView';
import { DiscardEditsGuard } from '../../components/sheets/DiscardEditsGuard';
import { feedbackSchema } from '../../domain/memberForms';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { INPUT_LIMITS } from '../../services/api/inputLimits.generated';
import type { ApiSchemas } from '../../services/api/types';
import { selectUser } from '../../store/member/memberSelectors';
import { enqueueWrite } from '../../store/writeQueue/writeQueueSlice';
import { AppText } from '../../theme/AppText';
import { Column, WrappingRow } from '../../theme/primitives';
import { ToggleRow } from './ToggleRow';

type Category = ApiSchemas['FeedbackInput']['category'];

const TEXT_LIMITS = INPUT_LIMITS.FeedbackInput.text;

const CATEGORY_OPTIONS = createOptions<Category>({
  bug: 'Bug',
  dataError: 'Data error',
  idea: 'Idea',
});

const PLACEHOLDERS: Record<Category, string> = {
  bug: 'What happened, and what did you expect?',
  dataError: 'Which show, artist, venue or album is wrong, and what should it say?',
  idea: 'What would make Sidestage better for you?',
};

export function FeedbackForm({ onSent }: { onSent: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { appVersion, generateId } = useServices();
  const email = useAppSelector(state => selectUser(state)?.email);
  // One id for the form, so that a double tap stores one message.
  const [id] = useState(generateId);
  const { control, handleSubmit } = useForm<z.infer<typeof feedbackSchema>>({
    resolver: zodResolver(feedbackSchema),
    defaultValues: { category: 'bug', text: '', contactOk: false },
  });
  const { field: category } = useController({ control, name: 'category' });
  const { field: contactOk } = useController({ control, name: 'contactOk' });
  const textLength = useWatch({ control, name: 'text' }).trim().length;

  const sendFeedback = handleSubmit(values => {
    dispatch(enqueueWrite({ kind: 'sendFeedback', feedback: { ...values, id, appVersion } }));
    onSent();
  });

  return (
    <>
      <FormScrollView>
        <FormContent $gap={16}>
          <Field label="Category">
            <WrappingRow role="radiogroup" aria-label="Category" $gap={8}>
              <OptionChips
                options={CATEGORY_OPTIONS}
                value={category.value}
                onChange={category.onChange}
              />
            </WrappingRow>
          </Field>
          <Column>
            <FormTextField
              multiline
              control={control}
              name="text"
              label="Message"
              placeholder={PLACEHOLDERS[category.value]}
              hint={`${TEXT_LIMITS.minLength} to ${TEXT_LIMITS.maxLength} characters`}
            />
            <Counter
              variant="badge"
              color={textLength > TEXT_LIMITS.maxLength ? 'error' : 'textSecondary'}
            >
              {`${textLength} / ${TEXT_LIMITS.maxLength}`}
            </Counter>
          </Column>
          {email ? (
            <ToggleRow
              icon="email-outline"
              title="You can e-mail me about this"
              subtitle={email}
              isOn={contactOk.value}
              onChange={contactOk.onChange}
            />
          ) : null}
          <AppText variant="caption" color="textSecondary">
            {`Your app version, ${appVersion}, is sent with your message.`}
          </AppText>
        </FormContent>
      </FormScrollView>
      <BottomBar>
        <FilledButton label="Send feedback" onPress={() => void sendFeedback()} />
      </BottomBar>
      <DiscardEditsGuard hasEdits={textLength > 0} />
    </>
  );
}

const Counter = styled(AppText)`
  position: absolute;
  top: 0;
  right: 0;
`;
