import { calculateLineTotal, parseAmount } from '../../utils/money';
import { parseQuantity } from '../../utils/quantity';

/**
 * Prices the form's lines as the server will: lines of one catalogue item share its stock in order,
 * a part of a unit uses a whole one, and a line that is out of stock is not charged.
 * @returns {{ isInStock: boolean, totalKobo: number }[]}
 */
function priceLines(lines) {
  const usedStockByItemId = new Map();
  return lines.map(({ catalogItem, qty, unit_kobo }) => {
    const thousandths = parseQuantity(qty) ?? 0;
    const usedStock = (usedStockByItemId.get(catalogItem?.id) ?? 0) + Math.ceil(thousandths / 1000);
    if (!catalogItem || usedStock > catalogItem.stock) {
      return { isInStock: false, totalKobo: 0 };
    }
    usedStockByItemId.set(catalogItem.id, usedStock);
    return {
      isInStock: true,
      totalKobo: calculateLineTotal(thousandths, parseAmount(unit_kobo) ?? 0),
    };
  });
}

/** Returns `priceLines(lines)[index]` without pricing the lines of other catalogue items. */
export function priceLine(lines, index) {
  const itemId = lines[index].catalogItem?.id;
  return priceLines(
    lines.slice(0, index + 1).filter(line => line.catalogItem?.id === itemId),
  ).pop();
}

export function calculateQuoteTotal(lines, deliveryText) {
  return priceLines(lines).reduce(
    (sum, line) => sum + line.totalKobo,
    parseAmount(deliveryText) ?? 0,
  );
}
