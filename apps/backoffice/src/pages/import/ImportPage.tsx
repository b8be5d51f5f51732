import { type ImportReport, MAX_IMPORT_MEGABYTES } from '@city-guide/core/admin';
import UploadFile from '@mui/icons-material/UploadFileOutlined';
import {
  Alert,
  AlertTitle,
  Box,
  Button,
  Card,
  LinearProgress,
  MenuItem,
  Stack,
  TextField,
  Typography,
} from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useRef, useState } from 'react';
import { type HttpError, Title, useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';
import { type ImportRequest, sendImport } from '../../api/uploads';
import { Section } from '../../components/layout';
import { useLanguage } from '../../hooks/useCity';
import { useErrorText } from '../../hooks/useErrorText';
import { CATEGORY_CHOICES } from '../spots';
import { countsOf, ImportPreview } from './ImportPreview';

function Done({ report, kept }: { report: ImportReport; kept: number }): ReactElement {
  const translate = useTranslate();
  return (
    <Alert
      severity="success"
      action={
        <Button component={Link} to="/spots">
          {translate('import.seeSpots')}
        </Button>
      }
    >
      <AlertTitle>{translate('import.done')}</AlertTitle>
      {translate('import.doneCounts', countsOf(report, kept))}
    </Alert>
  );
}

export function ImportPage(): ReactElement {
  const [translate, language, errorText] = [useTranslate(), useLanguage(), useErrorText()];
  const [category, setCategory] = useState('');
  const [file, setFile] = useState<File>();
  const chooser = useRef<HTMLInputElement>(null);
  const preview = useMutation({ mutationFn: sendImport });
  const apply = useMutation({ mutationFn: sendImport });
  const isBusy = preview.isPending || apply.isPending;
  const error = preview.error ?? apply.error;
  const problem = error && (
    <Alert severity="error" sx={{ overflowWrap: 'anywhere' }}>
      {(error as HttpError).status === 409 ? translate('import.stale') : errorText(error)}
    </Alert>
  );

  const choose = (choice: Partial<ImportRequest>): void => {
    const next = { file, category, language, ...choice };
    setFile(next.file);
    setCategory(next.category);
    apply.reset();
    if (next.file && next.category) preview.mutate({ ...next, file: next.file });
  };

  return (
    <Card sx={{ maxWidth: 960, mt: 2, mb: 4, overflow: 'visible' }}>
      <Title title="import.title" />
      <Box sx={{ p: 2 }}>
        <Section title="import.choose">
          <Typography variant="body2" color="text.secondary" sx={{ mb: 1 }}>
            {translate('import.hint', { limit: MAX_IMPORT_MEGABYTES })}
          </Typography>
          <Stack direction="row" sx={{ gap: 2, alignItems: 'center', flexWrap: 'wrap' }}>
            <TextField
              select
              label={translate('import.category')}
              value={category}
              disabled={isBusy}
              onChange={({ target }) => choose({ category: target.value })}
              sx={{ maxWidth: 280 }}
            >
              {CATEGORY_CHOICES.map(({ id, name }) => (
                <MenuItem key={id} value={id}>
                  {translate(name)}
                </MenuItem>
              ))}
            </TextField>
            <Button
              variant="outlined"
              startIcon={<UploadFile />}
              disabled={isBusy}
              onClick={() => chooser.current?.click()}
            >
              {translate('import.file')}
            </Button>
            <Typography sx={{ overflowWrap: 'anywhere' }}>{file?.name}</Typography>
          </Stack>
          <input
            ref={chooser}
            hidden
            type="file"
            accept=".csv,.tsv,.txt,.xlsx,.geojson,.json"
            onChange={({ target }) => {
              if (target.files?.[0]) choose({ file: target.files[0] });
              target.value = '';
            }}
          />
        </Section>
        {file && !category && <Alert severity="info">{translate('import.needsCategory')}</Alert>}
        {apply.data && <Done report={apply.data} kept={apply.variables.apply?.keep.length ?? 0} />}
        {preview.isPending && <LinearProgress aria-label={translate('ra.page.loading')} />}
        {preview.error && problem}
      </Box>
      {preview.data && !apply.data && (
        <ImportPreview
          report={preview.data}
          isBusy={isBusy}
          problem={problem}
          onApply={(keep) =>
            apply.mutate({ ...preview.variables, apply: { digest: preview.data.digest, keep } })
          }
        />
      )}
    </Card>
  );
}
