import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './data-table.module.css';

const LEAST_COLUMN_WIDTH = 100;

interface Props {
  hint?: string;
  head?: ReactNode[];
  body: ReactNode[][];
  /** Needed where rows hold controls, so that focus and dialogs follow a record that moves. */
  rowIds?: string[];
  /** Shown in place of a table with no rows. */
  empty?: ReactNode;
  maxHeight?: number;
}

/**
 * In a narrow window it scrolls sideways, by keyboard too, so that the page need not. Its cells are
 * plain elements, since hundreds of Mantine's are slow to draw.
 */
export function DataTable({ hint, head, body, rowIds, empty, maxHeight }: Props) {
  if (body.length === 0) return empty;
  const minWidth = Math.min(520, LEAST_COLUMN_WIDTH * (body[0]?.length ?? 0));
  return (
    <>
      {hint && (
        <Text c="dimmed" mb="xs">
          {hint}
        </Text>
      )}
      <div className={classes.scroller} style={{ maxHeight }} tabIndex={0}>
        <table className={classes.table} style={{ minWidth }}>
          {head && (
            <thead>
              <tr>
                {head.map((cell, column) => (
                  <th key={column}>{cell}</th>
                ))}
              </tr>
            </thead>
          )}
          <tbody>
            {body.map((cells, row) => (
              <tr key={rowIds?.[row] ?? row}>
                {cells.map((cell, column) => (
                  <td key={column}>{cell}</td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
    </>
  );
}
