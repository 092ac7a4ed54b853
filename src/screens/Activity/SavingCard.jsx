import { ListCard, ListRow } from '../../components';

/** `saving` is the result of `describeSaving`, with a `message` that gives both amounts. */
export function SavingCard({ saving: { icon, tone, title, message } }) {
  return (
    <ListCard>
      <ListRow icon={icon} tone={tone} title={title} subtitle={message} />
    </ListCard>
  );
}
