import { type Credentials, PASSWORD_LENGTH, signUpSchema } from '@city-guide/core/wire';
import { Alert, Button, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Form, PasswordInput, required, TextInput, useTranslate } from 'react-admin';
import { useErrorText } from '../hooks/useErrorText';

export interface CredentialsProps {
  /** Names the form's texts. */
  purpose: 'signIn' | 'setup' | 'renew';
  email?: string;
  submit: (credentials: Credentials) => Promise<unknown>;
}

const follows = (field: keyof Credentials) => (value: unknown) =>
  signUpSchema.shape[field].safeParse(value).success
    ? undefined
    : { message: `rules.${field}`, args: { min: PASSWORD_LENGTH.min } };

export function CredentialsForm({ purpose, email, submit }: CredentialsProps): ReactElement {
  const [translate, errorText] = [useTranslate(), useErrorText()];
  const { mutate, isPending, error } = useMutation({ mutationFn: submit });
  const isNew = purpose === 'setup';
  return (
    <>
      <Typography id={`${purpose}-title`} component="h1" variant="h6" sx={{ fontWeight: 700 }}>
        {translate(`${purpose}.title`)}
      </Typography>
      <Typography variant="body2" color="text.secondary" sx={{ mb: 2 }}>
        {translate(`${purpose}.hint`, { min: PASSWORD_LENGTH.min })}
      </Typography>
      <Form defaultValues={{ email }} onSubmit={(values: object) => mutate(values as Credentials)} noValidate>
        <TextInput
          source="email"
          label="fields.email"
          type="email"
          autoComplete="username"
          autoFocus={!email}
          validate={[required(), follows('email')]}
        />
        <PasswordInput
          source="password"
          label="fields.password"
          autoComplete={isNew ? 'new-password' : 'current-password'}
          autoFocus={!!email}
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
    </>
  );
}
