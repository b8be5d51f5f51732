export const MAX_IMPORT_MEGABYTES = 40;

interface ReportedRow {
  row: number;
  name: string;
}

/** What an import will do, or has done. Rows are numbered as a spreadsheet shows them. */
export interface ImportReport {
  added: ReportedRow[];
  changed: (ReportedRow & { fields: string[] })[];
  unchanged: number;
  skipped: (ReportedRow & { reason: string })[];
  /** Rows that are imported, but that an editor should look at. */
  warnings: (ReportedRow & { reason: string })[];
  /** Published spots that are no longer in the file. */
  left: { id: string; name: string; address: string }[];
  notes: string[];
  unusedHeadings: string[];
  /** Stands for this preview. Applying is refused if the import would now do anything else. */
  digest: string;
}
