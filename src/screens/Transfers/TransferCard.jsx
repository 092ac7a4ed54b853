import { PassCard } from '../../components';

const RETURNED_STATUSES = ['cancelled', 'declined', 'expired'];

/** The litres of a transfer, drawn as the pass that its recipient gets, or as closed if returned. */
export function TransferCard({
  transfer: { grade, litres, status, passExpiresAt, createdAt },
  statusLabel,
}) {
  const pass = {
    grade,
    status: RETURNED_STATUSES.includes(status) ? 'void' : 'active',
    originalLitres: litres,
    remainingLitres: litres,
    expiresAt: passExpiresAt,
    createdAt,
  };
  return <PassCard pass={pass} statusLabel={statusLabel} />;
}
