import { ProportionBar } from '../../components';

/** `counts` is a property or a portfolio summary. */
export function OccupancyBar({ counts }) {
  return (
    <ProportionBar value={counts.occupied_unit_count} total={counts.unit_count} color="success" />
  );
}
