import { SearchX } from 'lucide-react';

import { formatDate, formatTime } from '../../../src/utils/dates';
import { formatNaira } from '../../../src/utils/money';
import { Button } from './Button';
import { EmptyState, QueryView } from './StateViews';

const NO_MATCHES = { icon: SearchX, title: 'No matches', message: 'Try a shorter search.' };

/** A column is `{ header, renderCell(row), renderDetail?(row), className? }`. */
export function Table({ label, columns, rows, getKey = row => row.id }) {
  return (
    <div className="table-scroll" role="group" aria-label={label} tabIndex={0}>
      <table aria-label={label}>
        <thead>
          <tr>
            {columns.map(({ header, className }) => (
              <th key={header} scope="col" className={className}>
                {header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, index) => (
            <tr key={getKey(row, index)}>
              {columns.map(({ header, className, renderCell, renderDetail }) => (
                <td key={header} className={className}>
                  {renderCell(row)}
                  {renderDetail && <small>{renderDetail(row)}</small>}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

/** A `Table` of a paged query. `empty` holds the props of its `EmptyState`. */
export function PagedTable({ query, search, empty, ...tableProps }) {
  return (
    <QueryView query={query}>
      {rows =>
        rows.length === 0 ? (
          <EmptyState {...(search ? NO_MATCHES : empty)} />
        ) : (
          <>
            <Table rows={rows} {...tableProps} />
            <NextPageButton query={query} label="Show more" />
          </>
        )
      }
    </QueryView>
  );
}

export function NextPageButton({ query, label }) {
  return (
    query.hasNextPage && (
      <div className="pagination">
        <Button label={label} isPending={query.isFetchingNextPage} onClick={query.fetchNextPage} />
      </div>
    )
  );
}

export function createAmountColumn(header, getKobo) {
  return { header, className: 'numeric', renderCell: row => formatNaira(getKobo(row)) };
}

export function createTimeColumn(header, getInstant) {
  return {
    header,
    className: 'nowrap',
    renderCell: row => formatDate(getInstant(row)),
    renderDetail: row => formatTime(getInstant(row)),
  };
}

export function createActionsColumn(renderActions) {
  return {
    header: 'Actions',
    className: 'actions-column',
    renderCell: row => <div className="button-row">{renderActions(row)}</div>,
  };
}
