import { PassCard } from '../../components';

/** The litres of a transfer, drawn as the full pass that its recipient gets. */
export function TransferCard({ transfer: { grade, litres, passExpiresAt }, statusLabel }) {
  const pass = {
    grade,
    status: 'active',
    originalLitres: litres,
    remainingLitres: litres,
    expiresAt: passExpiresAt,
  };
  return <PassCard pass={pass} statusLabel={statusLabel} />;
}
