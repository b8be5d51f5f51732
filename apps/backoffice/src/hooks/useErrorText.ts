import { MAX_IMPORT_MEGABYTES, MAX_PHOTO_MEGABYTES } from '@city-guide/core/admin';
import { useTranslate } from 'react-admin';

/** Words for a failed call, in the editor's language where we have them. */
export function useErrorText(): (error: Error) => string {
  const translate = useTranslate();
  return ({ message }) =>
    message.startsWith('errors.')
      ? translate(message, { photoLimit: MAX_PHOTO_MEGABYTES, fileLimit: MAX_IMPORT_MEGABYTES })
      : message;
}
