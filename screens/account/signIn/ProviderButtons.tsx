import { useState, type ReactElement } from 'react';
import {
  FilledButton,
  OutlineButton,
  type ButtonProps,
} from '../../../components/controls/buttons';
import { showErrorToast } from '../../../components/states/toasts';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch } from '../../../hooks/useStore';
import { getApiFailure } from '../../../services/api/apiError';
import type { ProviderName } from '../../../services/identityProviders';
import { accountApi } from '../../../store/account/accountApi';
import { IdentityProviderError, signInWithProvider } from '../../../store/account/accountThunks';
import styled from 'styled-components/native';
import { Column } from '../../../theme/primitives';
import { RefusalMessage } from '../RefusalMessage';

const PROVIDER_LABELS: Record<ProviderName, string> = { apple: 'Apple', google: 'Google' };

/** A button for each provider that both this build and the server support. */
export function ProviderButtons(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { identityProviders } = useServices();
  const { data: authOptions } = accountApi.useGetAuthOptionsQuery(undefined);
  const [busyProvider, setBusyProvider] = useState<ProviderName | null>(null);
  const [refusalMessage, setRefusalMessage] = useState('');
  const providers = authOptions?.identityProviders.filter(name => identityProviders[name]) ?? [];

  function showFailure(provider: ProviderName, error: unknown): void {
    if (error instanceof IdentityProviderError) {
      setRefusalMessage(
        `Signing in with ${PROVIDER_LABELS[provider]} didn’t work. Try again, or use your e-mail.`,
      );
      return;
    }
    const { status, message } = getApiFailure(error);
    if (status === null) {
      showErrorToast(message);
    } else {
      setRefusalMessage(message);
    }
  }

  async function startSignIn(provider: ProviderName): Promise<void> {
    setRefusalMessage('');
    setBusyProvider(provider);
    await dispatch(signInWithProvider(provider)).catch((error: unknown) =>
      showFailure(provider, error),
    );
    setBusyProvider(null);
  }

  function getButtonProps(provider: ProviderName): ButtonProps {
    return {
      label: `Continue with ${PROVIDER_LABELS[provider]}`,
      icon: provider,
      isBusy: busyProvider === provider,
      disabled: busyProvider !== null && busyProvider !== provider,
      onPress: () => void startSignIn(provider),
    };
  }

  if (providers.length === 0) {
    return null;
  }
  return (
    <Container $gap={8}>
      {providers.includes('apple') && (
        <FilledButton color="textPrimary" {...getButtonProps('apple')} />
      )}
      {providers.includes('google') && (
        <OutlineButton color="outline" {...getButtonProps('google')} />
      )}
      <RefusalMessage message={refusalMessage} />
    </Container>
  );
}

const Container = styled(Column)`
  margin-bottom: 8px;
`;
