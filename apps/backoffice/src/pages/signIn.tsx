import { type Credentials, PASSWORD_LENGTH, signUpSchema } from '@city-guide/core/wire';
import { Alert, Button, Card, Stack, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import {
  Form,
  LocalesMenuButton,
  PasswordInput,
  required,
  TextInput,
  useLogin,
  useTranslate,
} from 'react-admin';
import { useSearchParams } from 'react-router-dom';
import { authProvider } from '../api/authProvider';
import { callAdmin } from '../api/http';
import { useErrorText } from '../hooks/useErrorText';

interface Props {
  /** Names the page's texts. */
  purpose: 'signIn' | 'setup';
  submit: (credentials: Credentials) => Promise<unknown>;
}

const follows = (field: keyof Credentials) => (value: unknown) =>
  signUpSchema.shape[field].safeParse(value).success
    ? undefined
    : { message: `rules.${field}`, args: { min: PASSWORD_LENGTH.min } };

function CredentialsPage({ purpose, submit }: Props): ReactElement {
  const [translate, errorText] = [useTranslate(), useErrorText()];
  const { mutate, isPending, error } = useMutation({ mutationFn: submit });
  const isNew = purpose === 'setup';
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
        <Typography component="h1" variant="h6" sx={{ fontWeight: 700 }}>
          {translate(`${purpose}.title`)}
        </Typography>
        <Typography variant="body2" color="text.secondary" sx={{ mb: 2 }}>
          {translate(`${purpose}.hint`, { min: PASSWORD_LENGTH.min })}
        </Typography>
        <Form onSubmit={(values: object) => mutate(values as Credentials)} noValidate>
          <TextInput
            source="email"
            label="fields.email"
            type="email"
            autoComplete="username"
            autoFocus
            validate={[required(), follows('email')]}
          />
          <PasswordInput
            source="password"
            label="fields.password"
            autoComplete={isNew ? 'new-password' : 'current-password'}
            validate={isNew ? [required(), follows('password')] : required()}
          />
          {error && (
            <Alert severity="error" sx={{ mb: 2 }}>
              {errorText(error)}
            </Alert>
          )}
          <Button type="submit" variant="contained" size="large" fullWidth loading={isPending}>
            {translate(`${purpose}.action`)}
          </Button>
        </Form>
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
    await callAdmin('setup', { body: { ...credentials, token: query.get('token') ?? '' } });
    await authProvider.login(credentials);
    // A fresh page, since this one has been found signed out, and holds the token in its address.
    location.replace(location.pathname);
  };
  return <CredentialsPage purpose="setup" submit={submit} />;
}
