import type { ImportReport } from '@city-guide/core/admin';
import { Alert, Box, Button, Checkbox, FormControlLabel, Stack, Typography } from '@mui/material';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslate } from 'react-admin';
import { Section, StickyFooter } from '../../components/layout';
import { RowGroup } from './RowGroup';

interface Props {
  report: ImportReport;
  isBusy: boolean;
  /** Why applying it failed. */
  problem?: ReactNode;
  onApply: (keep: string[]) => void;
}

export function countsOf(
  { added, changed, skipped, left }: ImportReport,
  kept: number,
): Record<string, number> {
  return { added: added.length, changed: changed.length, skipped: skipped.length, left: left.length - kept };
}

export function ImportPreview({ report, isBusy, problem, onApply }: Props): ReactElement {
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
    <>
      <Box sx={{ px: 2 }}>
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
          </Stack>
        </Section>
      </Box>
      <StickyFooter above={problem}>
        <Button variant="contained" disabled={!isUsable} loading={isBusy} onClick={() => onApply([...kept])}>
          {translate('import.apply')}
        </Button>
        <Typography
          variant="body2"
          color={isUsable ? 'textPrimary' : 'error'}
          sx={{ flex: 1, minWidth: 160 }}
        >
          {isUsable
            ? translate('import.plannedCounts', countsOf(report, kept.size))
            : translate('import.nothing')}
        </Typography>
      </StickyFooter>
    </>
  );
}
