import type { Credentials } from '@city-guide/core/wire';
import { Card, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { LocalesMenuButton, useLogin } from 'react-admin';
import { useSearchParams } from 'react-router-dom';
import { authProvider } from '../api/authProvider';
import { send } from '../api/http';
import { CredentialsForm, type CredentialsProps } from '../components/CredentialsForm';

function CredentialsPage(props: CredentialsProps): ReactElement {
  return (
    <Stack
      component="main"
      sx={{
        minHeight: '100vh',
        alignItems: 'center',
        justifyContent: 'center',
        p: 2,
        gap: 2,
        bgcolor: 'background.default',
        color: 'text.primary',
      }}
    >
      <Card sx={{ width: '100%', maxWidth: 400, p: 3, boxSizing: 'border-box' }}>
        <CredentialsForm {...props} />
      </Card>
      <LocalesMenuButton />
    </Stack>
  );
}

export function SignInPage(): ReactElement {
  const login = useLogin();
  return <CredentialsPage purpose="signIn" submit={(credentials) => login(credentials)} />;
}

export function SetupPage(): ReactElement {
  const [query] = useSearchParams();
  const submit = async (credentials: Credentials): Promise<void> => {
    await send('/admin/api/setup', { body: { ...credentials, token: query.get('token') ?? '' } });
    await authProvider.login(credentials);
    // A fresh page, since this one has been found signed out, and holds the token in its address.
    location.replace(location.pathname);
  };
  return <CredentialsPage purpose="setup" submit={submit} />;
}
