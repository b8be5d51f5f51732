import type { ImportReport } from '@city-guide/core/admin';
import { Alert, Button, Checkbox, FormControlLabel, Stack, Typography } from '@mui/material';
import { type ReactElement, useState } from 'react';
import { useTranslate } from 'react-admin';
import { Section } from '../../components/RecordPage';
import { RowGroup } from './RowGroup';

interface Props {
  report: ImportReport;
  isBusy: boolean;
  onApply: (keep: string[]) => void;
}

export function ImportPreview({ report, isBusy, onApply }: Props): ReactElement {
  const { added, changed, unchanged, skipped, warnings, left, notes, unusedHeadings } = report;
  const translate = useTranslate();
  const [kept, setKept] = useState(new Set<string>());
  const toggle = (id: string): void => {
    const next = new Set(kept);
    if (!next.delete(id)) next.add(id);
    setKept(next);
  };
  const isUsable = added.length + changed.length + unchanged > 0;
  const listed = (names: string[]): string => names.join(translate('import.comma'));
  const remarkColumns = ['import.row', 'fields.name', 'import.reason'];
  const remarkCells = ({ row, name, reason }: ImportReport['skipped'][number]) => [row, name, reason];

  return (
    <Section title="import.check" hint="import.checkHint">
      <Stack sx={{ gap: 1 }}>
        {notes.map((note) => (
          <Alert key={note} severity="warning">
            {note}
          </Alert>
        ))}
        <RowGroup
          title="import.skipped"
          hint="import.skippedHint"
          needsLook
          rows={skipped}
          columns={remarkColumns}
          cells={remarkCells}
        />
        <RowGroup
          title="import.warnings"
          needsLook
          rows={warnings}
          columns={remarkColumns}
          cells={remarkCells}
        />
        <RowGroup
          title="import.left"
          hint="import.leftHint"
          needsLook
          rows={isUsable ? left : []}
          columns={['fields.name', 'fields.address']}
          cells={({ id, name, address }) => [
            <FormControlLabel
              key={id}
              label={name}
              control={<Checkbox checked={!kept.has(id)} onChange={() => toggle(id)} />}
            />,
            address,
          ]}
        >
          <Button onClick={() => setKept(new Set(kept.size > 0 ? [] : left.map(({ id }) => id)))}>
            {translate(kept.size > 0 ? 'import.unpublishAll' : 'import.keepAll')}
          </Button>
        </RowGroup>
        <RowGroup
          title="import.added"
          rows={added}
          columns={['import.row', 'fields.name']}
          cells={({ row, name }) => [row, name]}
        />
        <RowGroup
          title="import.changed"
          rows={changed}
          columns={['import.row', 'fields.name', 'import.changes']}
          cells={({ row, name, fields }) => [
            row,
            name,
            listed(fields.map((field) => translate(`fields.${field}`))),
          ]}
        />
        {unchanged > 0 && <Typography>{translate('import.unchanged', { count: unchanged })}</Typography>}
        {unusedHeadings.length > 0 && (
          <Typography variant="body2" color="text.secondary">
            {translate('import.unused', { headings: listed(unusedHeadings) })}
          </Typography>
        )}
        {isUsable ? (
          <Button
            variant="contained"
            size="large"
            loading={isBusy}
            onClick={() => onApply([...kept])}
            sx={{ alignSelf: 'flex-start', mt: 1 }}
          >
            {translate('import.apply')}
          </Button>
        ) : (
          <Alert severity="error">{translate('import.nothing')}</Alert>
        )}
      </Stack>
    </Section>
  );
}
