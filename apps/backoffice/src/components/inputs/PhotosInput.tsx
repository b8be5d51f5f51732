import AddPhoto from '@mui/icons-material/AddPhotoAlternateOutlined';
import { Alert, Box, Button, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useRef } from 'react';
import { InputHelperText, useInput, useTranslate } from 'react-admin';
import { useFormContext } from 'react-hook-form';
import { uploadPhoto } from '../../api/uploads';
import { useErrorText } from '../../hooks/useErrorText';

export function PhotosInput(): ReactElement {
  const { field, fieldState } = useInput({ source: 'photos' });
  const photos: string[] = field.value || [];
  const [translate, errorText, { getValues }] = [useTranslate(), useErrorText(), useFormContext()];
  const chooser = useRef<HTMLInputElement>(null);
  const upload = useMutation({
    async mutationFn(files: File[]) {
      for (const file of files) {
        const path = await uploadPhoto(file);
        field.onChange([...new Set([...(getValues('photos') ?? []), path])]);
      }
    },
  });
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
              {translate('ra.action.remove')}
            </Button>
            {index > 0 && (
              <Button size="small" onClick={() => field.onChange([photo, ...without(photo)])}>
                {translate('photos.makeFirst')}
              </Button>
            )}
          </Box>
        ))}
      </Stack>
      <Button
        variant="outlined"
        startIcon={<AddPhoto />}
        loading={upload.isPending}
        onClick={() => chooser.current?.click()}
      >
        {translate('photos.add')}
      </Button>
      <input
        ref={chooser}
        hidden
        multiple
        type="file"
        accept="image/jpeg,image/png,image/webp"
        onChange={({ target }) => {
          upload.mutate([...(target.files ?? [])]);
          target.value = '';
        }}
      />
      {upload.error && <Alert severity="error">{errorText(upload.error)}</Alert>}
      {fieldState.error && (
        <Alert severity="error">
          <InputHelperText error={fieldState.error.message ?? 'rules.invalid'} />
        </Alert>
      )}
    </Stack>
  );
}
