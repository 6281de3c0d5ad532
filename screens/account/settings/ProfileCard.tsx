import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Artwork } from '../../../components/artwork/Artwork';
import { FilledButton } from '../../../components/controls/buttons';
import { IconButton } from '../../../components/controls/IconButton';
import { FormTextField } from '../../../components/inputs/TextField';
import { Sheet } from '../../../components/sheets/Sheet';
import { displayNameSchema } from '../../../domain/memberForms';
import { useAppDispatch } from '../../../hooks/useStore';
import type { User } from '../../../services/api/types';
import { enqueueWrite } from '../../../store/writeQueue/writeQueueSlice';
import { AppText } from '../../../theme/AppText';
import { Card, Column, Fill, Inset, Row } from '../../../theme/primitives';

function NameForm({
  displayName,
  onSaved,
}: {
  displayName: string;
  onSaved: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(displayNameSchema),
    defaultValues: { displayName },
  });
  const saveName = handleSubmit(changes => {
    dispatch(enqueueWrite({ kind: 'updateAccount', changes }));
    onSaved();
  });

  return (
    <Column $gap={16}>
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={() => void saveName()}
      />
      <FilledButton label="Save name" onPress={() => void saveName()} />
    </Column>
  );
}

export function ProfileCard({ user }: { user: User }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Inset>
      <Card>
        <Row $gap={12}>
          <Artwork id={user.id} name={user.displayName} imageUrl={null} width={56} shape="circle" />
          <Fill>
            <AppText variant="heading" numberOfLines={2}>
              {user.displayName}
            </AppText>
            {user.email ? (
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                ellipsizeMode="middle"
              >
                {user.email}
              </AppText>
            ) : null}
          </Fill>
          <IconButton
            icon="pencil-outline"
            label="Change your name"
            color="textSecondary"
            onPress={() => setIsEditing(true)}
          />
        </Row>
      </Card>
      <Sheet isVisible={isEditing} title="Change your name" onClose={() => setIsEditing(false)}>
        <NameForm displayName={user.displayName} onSaved={() => setIsEditing(false)} />
      </Sheet>
    </Inset>
  );
}
