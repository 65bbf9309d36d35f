import { DATE_ORDERS, listedCells, listLayout, type ListedCells, type ListLayout } from '@/db/schema';
import type { TableDeclaration } from './declaration';

// What importing lists has taught this notebook. A restore brings it back, and a merge leaves it alone.

export const listLayoutTable: TableDeclaration<ListLayout> = {
  stored: listLayout,
  row: ({ z, id, text, orNull }) => ({
    id,
    roles: z.record(text, orNull(text)),
    dateOrder: orNull(z.enum(DATE_ORDERS)),
    wards: z.record(text, id),
  }),
  shared: false,
};

export const listedCellsTable: TableDeclaration<ListedCells> = {
  stored: listedCells,
  row: ({ z, id, text, byField }) => ({ id, patientId: id, cells: byField(z.array(text)) }),
  shared: false,
};
