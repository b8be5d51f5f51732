import type { Credentials } from '@city-guide/core/wire';
import { Button, Dialog, DialogContent } from '@mui/material';
import { type ReactElement, useEffect, useState } from 'react';
import { useGetIdentity, useLogout, useTranslate } from 'react-admin';
import { authProvider } from '../api/authProvider';
import { renewal, savedSession } from '../api/session';
import { CredentialsForm } from './CredentialsForm';

/** Asks for the password over the page when a session has ended, so that nothing typed is lost. */
export function RenewalDialog(): ReactElement {
  const [translate, logout, identity] = [useTranslate(), useLogout(), useGetIdentity()];
  const [isOpen, setOpen] = useState(false);
  useEffect(() => renewal.listen(setOpen), []);
  const submit = async (credentials: Credentials): Promise<void> => {
    await authProvider.login(credentials);
    renewal.answer(true);
    await identity.refetch();
  };
  return (
    <Dialog open={isOpen} maxWidth="xs" fullWidth aria-labelledby="renew-title">
      <DialogContent>
        <CredentialsForm
          purpose="renew"
          email={savedSession.read()?.user.email ?? undefined}
          submit={submit}
        />
        <Button fullWidth sx={{ mt: 1 }} onClick={() => logout()}>
          {translate('renew.giveUp')}
        </Button>
      </DialogContent>
    </Dialog>
  );
}
