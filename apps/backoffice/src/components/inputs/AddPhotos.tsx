import AddPhoto from '@mui/icons-material/AddPhotoAlternateOutlined';
import { Alert, Button, type ButtonProps } from '@mui/material';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { type ReactElement, useRef } from 'react';
import { useTranslate } from 'react-admin';
import { uploadPhoto } from '../../api/uploads';
import { useErrorText } from '../../hooks/useErrorText';

const mutationKey = ['photos'];

export const useIsUploading = (): boolean => useIsMutating({ mutationKey }) > 0;

interface Props extends Pick<ButtonProps, 'variant' | 'size'> {
  onAdd: (path: string) => void;
}

/** Uploads the chosen pictures in order. One that fails is named, and does not stop the rest. */
export function AddPhotos({ onAdd, ...look }: Props): ReactElement {
  const [translate, errorText] = [useTranslate(), useErrorText()];
  const chooser = useRef<HTMLInputElement>(null);
  const upload = useMutation({
    mutationKey,
    async mutationFn(files: File[]) {
      const failures: string[] = [];
      for (const file of files)
        await uploadPhoto(file).then(onAdd, (error) => failures.push(`${file.name}: ${errorText(error)}`));
      return failures;
    },
  });
  return (
    <>
      <Button
        {...look}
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
      {upload.data?.map((failure, index) => (
        <Alert key={index} severity="error" sx={{ overflowWrap: 'anywhere' }}>
          {failure}
        </Alert>
      ))}
    </>
  );
}
