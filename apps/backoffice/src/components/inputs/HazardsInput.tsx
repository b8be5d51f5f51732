import { type Hazard, HAZARD_KINDS, type HazardKind } from '@city-guide/core/wire';
import { Box, Checkbox, FormControlLabel, Radio, RadioGroup, TextField } from '@mui/material';
import { Fragment, type ReactElement } from 'react';
import { useInput, useTranslate } from 'react-admin';

const LONGEST_NOTE = 200;

/** "Not known" and "designated for none" are different answers, and the app shows them differently. */
export function HazardsInput(): ReactElement {
  const { field } = useInput({ source: 'hazards' });
  const hazards: Hazard[] | undefined = field.value || undefined;
  const translate = useTranslate();
  const find = (kind: HazardKind): Hazard | undefined => hazards?.find((hazard) => hazard.kind === kind);
  const change = (kind: HazardKind, hazard?: Hazard): void =>
    field.onChange(HAZARD_KINDS.flatMap((other) => (other === kind ? hazard : find(other)) ?? []));
  return (
    <>
      <RadioGroup
        row
        aria-label={translate('sections.hazards')}
        value={hazards ? 'known' : 'unknown'}
        onChange={(_, answer) => field.onChange(answer === 'known' ? [] : null)}
      >
        {['unknown', 'known'].map((answer) => (
          <FormControlLabel
            key={answer}
            value={answer}
            control={<Radio />}
            label={translate(`hazards.${answer}`)}
          />
        ))}
      </RadioGroup>
      <Box sx={{ display: 'grid', gridTemplateColumns: 'auto 1fr', alignItems: 'center', maxWidth: 640 }}>
        {hazards &&
          HAZARD_KINDS.map((kind) => (
            <Fragment key={kind}>
              <FormControlLabel
                sx={{ gridColumn: 1, minHeight: 52 }}
                label={translate(`hazards.${kind}`)}
                control={
                  <Checkbox
                    checked={!!find(kind)}
                    onChange={(_, on) => change(kind, on ? { kind } : undefined)}
                  />
                }
              />
              {find(kind) && (
                <TextField
                  label={translate('hazards.note')}
                  value={find(kind)?.note ?? ''}
                  slotProps={{ htmlInput: { maxLength: LONGEST_NOTE } }}
                  onChange={({ target }) => change(kind, { kind, note: target.value })}
                />
              )}
            </Fragment>
          ))}
      </Box>
    </>
  );
}
