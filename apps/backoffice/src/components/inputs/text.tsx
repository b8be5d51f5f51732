import { createMarkdown } from '@city-guide/core/markdown';
import { toCityIso } from '@city-guide/core/time';
import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import {
  AutocompleteArrayInput,
  ReferenceArrayInput,
  TextInput,
  type TextInputProps,
  useTranslate,
} from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { useCity } from '../../hooks/useCity';
import { SideBySide } from '../layout';
import { AddPhotos } from './AddPhotos';

const markdown = createMarkdown();

/** A text field labelled by its name. */
export function Text(props: TextInputProps): ReactElement {
  return <TextInput label={`fields.${props.source}`} {...props} />;
}

/** A text beside its English version. */
export function BilingualText({ source, isRequired, ...props }: TextInputProps): ReactElement {
  return (
    <SideBySide>
      <Text source={source} isRequired={isRequired} {...props} />
      <Text source={`${source}En`} {...props} />
    </SideBySide>
  );
}

/** Formatted text beside a preview in the app's own dialect, which lets no HTML through. */
export function FormattedText({ source }: { source: string }): ReactElement {
  const [text, translate] = [useWatch({ name: source }) as string | null, useTranslate()];
  const { getValues, setValue } = useFormContext();
  const addPhoto = (path: string): void =>
    setValue(source, [getValues(source), `![](${path})`].filter(Boolean).join('\n\n'), { shouldDirty: true });
  const label = translate('form.preview', { field: translate(`fields.${source}`) });
  return (
    <SideBySide>
      <Stack sx={{ alignItems: 'flex-start', mb: 2 }}>
        <Text source={source} multiline minRows={5} helperText="hints.formatting" />
        <AddPhotos size="small" onAdd={addPhoto} />
      </Stack>
      <Box
        role="group"
        aria-label={label}
        sx={{ mt: 1, mb: 3, px: 2, py: 1, borderRadius: 1, bgcolor: 'action.hover', overflow: 'auto' }}
      >
        <Typography variant="caption" color="text.secondary">
          {label}
        </Typography>
        <Box
          sx={{
            overflowWrap: 'anywhere',
            '& img': { maxWidth: '100%', maxHeight: 200 },
            '& a': { color: 'primary.main' },
            '& h1, & h2, & h3': { fontSize: '1.1rem' },
          }}
          onClick={(event) => event.preventDefault()}
          dangerouslySetInnerHTML={{ __html: markdown.render(text ?? '') }}
        />
      </Box>
    </SideBySide>
  );
}

/** A time on the city's clock, whatever the browser's zone. */
export function CityTimeInput(props: TextInputProps): ReactNode {
  const utcOffset = useCity()?.utcOffset;
  if (!utcOffset) return null;
  return (
    <Text
      {...props}
      type="datetime-local"
      slotProps={{ inputLabel: { shrink: true }, htmlInput: { max: '9999-12-31T23:59' } }}
      format={(instant?: string) => (instant ? toCityIso(Date.parse(instant), utcOffset).slice(0, 16) : '')}
      parse={(typed: string) => (typed ? `${typed.slice(0, 16)}:00${utcOffset}` : null)}
    />
  );
}

export function SpotsInput({ source, category }: { source: string; category?: string }): ReactElement {
  return (
    <ReferenceArrayInput
      source={source}
      reference="spots"
      filter={{ category }}
      sort={{ field: 'name', order: 'ASC' }}
    >
      <AutocompleteArrayInput
        label={`fields.${source}`}
        helperText={`hints.${source}`}
        filterToQuery={(q) => ({ q })}
      />
    </ReferenceArrayInput>
  );
}
