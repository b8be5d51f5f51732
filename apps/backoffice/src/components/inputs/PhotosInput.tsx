import { Alert, Box, Button, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { InputHelperText, useInput, useTranslate } from 'react-admin';
import { useFormContext } from 'react-hook-form';
import { AddPhotos } from './AddPhotos';

export function PhotosInput(): ReactElement {
  const { field, fieldState } = useInput({ source: 'photos' });
  const photos: string[] = field.value || [];
  const [translate, { getValues }] = [useTranslate(), useFormContext()];
  const add = (path: string): void => field.onChange([...new Set([...(getValues('photos') ?? []), path])]);
  const without = (photo: string): string[] => photos.filter((other) => other !== photo);
  return (
    <Stack sx={{ gap: 1, alignItems: 'flex-start' }}>
      <Stack direction="row" sx={{ gap: 2, flexWrap: 'wrap' }}>
        {photos.map((photo, index) => (
          <Box key={photo}>
            <Box
              component="img"
              src={photo}
              alt={translate('photos.number', { number: index + 1 })}
              sx={{ display: 'block', width: 200, height: 150, objectFit: 'cover', borderRadius: 1 }}
            />
            <Button size="small" onClick={() => field.onChange(without(photo))}>
              {translate('photos.remove')}
            </Button>
            {index > 0 && (
              <Button size="small" onClick={() => field.onChange([photo, ...without(photo)])}>
                {translate('photos.makeFirst')}
              </Button>
            )}
          </Box>
        ))}
      </Stack>
      <AddPhotos variant="outlined" onAdd={add} />
      {fieldState.error && (
        <Alert severity="error">
          <InputHelperText error={fieldState.error.message ?? 'rules.invalid'} />
        </Alert>
      )}
    </Stack>
  );
}
