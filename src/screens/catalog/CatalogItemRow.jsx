import { AppText, ListRow, Thumbnail } from '../../components';
import { formatInteger } from '../../utils/decimal';
import { formatNaira } from '../../utils/money';

/** The photo, name, price and stock of a `CatalogItem`. Other props go to `RowComponent`. */
export function CatalogItemRow({ item, RowComponent = ListRow, ...rowProps }) {
  return (
    <RowComponent
      leading={<Thumbnail uri={item.photo?.thumbnail_url} icon="package-variant-closed" />}
      title={item.name}
      {...rowProps}
    >
      <AppText variant="caption">
        <AppText variant="label">{formatNaira(item.price_kobo)}</AppText>
        {` per ${item.unit}`}
      </AppText>
      <AppText variant="label" color={item.stock === 0 ? 'danger' : 'success'}>
        {item.stock === 0 ? 'Out of stock' : `${formatInteger(item.stock)} in stock`}
      </AppText>
    </RowComponent>
  );
}
