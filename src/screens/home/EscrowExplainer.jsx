import { ListRow, RowGroup, Section } from '../../components';

const STEPS = [
  {
    icon: 'scale-balance',
    title: 'Compare quotes',
    subtitle: 'Labour and materials, line by line',
  },
  {
    icon: 'shield-lock-outline',
    title: 'Pay into escrow',
    subtitle: 'We hold the money, not the artisan',
  },
  {
    icon: 'check-decagram-outline',
    title: 'Confirm the work',
    subtitle: 'Then the artisan gets the balance',
  },
];

export function EscrowExplainer() {
  return (
    <Section title="How your money stays safe">
      <RowGroup>
        {STEPS.map(step => (
          <ListRow key={step.title} tone="escrow" {...step} />
        ))}
      </RowGroup>
    </Section>
  );
}
