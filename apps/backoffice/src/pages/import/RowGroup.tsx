import ExpandMore from '@mui/icons-material/ExpandMore';
import WarningAmber from '@mui/icons-material/WarningAmber';
import {
  Accordion,
  AccordionDetails,
  AccordionSummary,
  Pagination,
  Table,
  TableBody,
  TableCell,
  TableHead,
  TableRow,
  Typography,
} from '@mui/material';
import { type ReactNode, useId, useState } from 'react';
import { useTranslate } from 'react-admin';

const PAGE_ROWS = 20;

interface Props<Row> {
  title: string;
  hint?: string;
  /** Starts open, with a warning sign. */
  needsLook?: boolean;
  rows: Row[];
  columns: string[];
  cells: (row: Row) => ReactNode[];
  children?: ReactNode;
}

/** One of a preview's lists, a page at a time. An empty one is not shown. */
export function RowGroup<Row>({
  title,
  hint,
  needsLook,
  rows,
  columns,
  cells,
  children,
}: Props<Row>): ReactNode {
  const [translate, id] = [useTranslate(), useId()];
  const [page, setPage] = useState(1);
  if (rows.length === 0) return null;
  return (
    <Accordion
      variant="outlined"
      disableGutters
      defaultExpanded={needsLook}
      sx={{ borderRadius: 1, '&::before': { display: 'none' } }}
    >
      <AccordionSummary id={id} expandIcon={<ExpandMore />}>
        {needsLook && <WarningAmber color="warning" sx={{ mr: 1 }} />}
        <Typography component="span" sx={{ fontWeight: 600 }}>
          {translate(title, { count: rows.length })}
        </Typography>
      </AccordionSummary>
      <AccordionDetails sx={{ pt: 0 }}>
        {hint && (
          <Typography variant="body2" color="text.secondary">
            {translate(hint)}
          </Typography>
        )}
        {children}
        <Table size="small">
          <TableHead>
            <TableRow>
              {columns.map((column) => (
                <TableCell key={column} sx={{ whiteSpace: 'nowrap' }}>
                  {translate(column)}
                </TableCell>
              ))}
            </TableRow>
          </TableHead>
          <TableBody>
            {rows.slice((page - 1) * PAGE_ROWS, page * PAGE_ROWS).map((row, index) => (
              <TableRow key={index}>
                {cells(row).map((cell, column) => (
                  <TableCell key={column} sx={{ width: typeof cell === 'number' ? 0 : '50%' }}>
                    {cell}
                  </TableCell>
                ))}
              </TableRow>
            ))}
          </TableBody>
        </Table>
        {rows.length > PAGE_ROWS && (
          <Pagination
            count={Math.ceil(rows.length / PAGE_ROWS)}
            page={page}
            onChange={(_, next) => setPage(next)}
            sx={{ mt: 1 }}
          />
        )}
      </AccordionDetails>
    </Accordion>
  );
}
